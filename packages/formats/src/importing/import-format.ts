import type { ImportRow } from '@pos/domain';
import type { RowReader } from './row-reader.ts';

/** The index of the column that each field is read from. */
export type ColumnMapping<Field extends string> = Partial<Record<Field | 'name', number>>;

export interface TableRow {
  rowNumber: number;
  cells: string[];
}

export interface ImportTable<Field extends string> {
  sheetName: string;
  /** One for each column. A heading can be empty. */
  headings: string[];
  /** Without blank rows, totals and repeated headings. */
  rows: TableRow[];
  columns: ColumnMapping<Field>;
}

/** How one kind of record is read from a table. */
export interface ImportFormat<Field extends string, Row extends ImportRow> {
  /** The headings that mean each field, separated by commas, the most specific first. */
  headingsByField: Record<Field | 'name', string>;
  /** Corrects a mapping that the headings alone cannot decide. */
  refineColumns?: (table: ImportTable<Field>) => ColumnMapping<Field>;
  /** Returns a function that reads the rows of one table in order, and returns null for a row to skip. */
  createRowParser: () => (reader: RowReader<Field>) => Row | null;
}
