import { DomainError, parseDecimal, yieldProgress, type ImportRow, type ProgressOptions } from '@pos/domain';
import { assertRowCount, MAX_SURROUNDING_ROW_COUNT } from '../spreadsheet/limits.ts';
import { readSpreadsheet } from '../spreadsheet/read-spreadsheet.ts';
import { countSheetColumns, type Sheet } from '../spreadsheet/sheet.ts';
import type { ColumnMapping, ImportFormat, ImportTable, TableRow } from './import-format.ts';
import { listFilledRows } from './list-filled-rows.ts';
import { createColumnMapper } from './map-columns.ts';

const TOTAL_LABEL_PATTERN =
  /^((grand|sub)\W?)?(totals?|कुल|योग|कुल योग)( (items?|products?|qty|quantity|stock|value|amount|balance))?\s*([:(].*)?$/i;

function countFields(columns: ColumnMapping<string>): number {
  return Object.keys(columns).length;
}

/** A product can be called "Total", so a row with a barcode is never a total. */
function isTotalRow(cells: string[], columns: ColumnMapping<string>): boolean {
  const label = cells.find((cell) => cell !== '') ?? '';
  return TOTAL_LABEL_PATTERN.test(label) && !/^\d{8,14}$/.test(cells[columns.barcode ?? -1] ?? '');
}

/** Returns the row with the most known headings, else the first wide row when it holds no number. */
function findHeadingRow(rows: TableRow[], mapColumns: (cells: string[]) => ColumnMapping<string>) {
  const firstRows = rows.slice(0, MAX_SURROUNDING_ROW_COUNT);
  const wideRows = firstRows.filter(({ cells }) => cells.filter(Boolean).length > 1);
  const candidates = wideRows.length > 0 ? wideRows : firstRows;
  const fieldCounts = candidates.map(({ cells }) => countFields(mapColumns(cells)));
  const knownRow = candidates[fieldCounts.indexOf(Math.max(1, ...fieldCounts))];
  const [firstRow] = wideRows;
  return knownRow ?? (firstRow?.cells.some((cell) => parseDecimal(cell, 3).isValid) ? undefined : firstRow);
}

function findTable<Field extends string>(
  sheet: Sheet<string>,
  format: ImportFormat<Field, ImportRow>,
): ImportTable<Field> {
  const mapColumns = createColumnMapper<Field>(format.headingsByField);
  const filledRows = listFilledRows(sheet.rows);
  const headingRow = findHeadingRow(filledRows, mapColumns);
  const columnCount = countSheetColumns(filledRows.map((row) => row.cells));
  const headings = headingRow?.cells ?? new Array<string>(columnCount).fill('');
  const columns = mapColumns(headings);

  const rows = filledRows.filter(({ rowNumber, cells }) => {
    const isRepeatedHeading = cells.every((cell, index) => cell === headings[index]);
    return rowNumber > (headingRow?.rowNumber ?? 0) && !isRepeatedHeading && !isTotalRow(cells, columns);
  });
  assertRowCount(rows.length);
  const table = { sheetName: sheet.name, headings, rows, columns };
  return { ...table, columns: format.refineColumns?.(table) ?? columns };
}

/** Returns the table of each sheet that has rows, the best recognized first. Throws a `DomainError` for a bad file. */
export async function readImportTables<Field extends string>(
  bytes: Uint8Array,
  format: ImportFormat<Field, ImportRow>,
  progress: ProgressOptions = {},
): Promise<[ImportTable<Field>, ...ImportTable<Field>[]]> {
  const sheets = await readSpreadsheet(bytes, progress);
  await yieldProgress(progress, 1);
  const [bestTable, ...otherTables] = sheets
    .map((sheet) => findTable(sheet, format))
    .filter((table) => table.rows.length > 0)
    .sort((a, b) => countFields(b.columns) - countFields(a.columns));
  if (!bestTable) throw new DomainError({ code: 'importFileEmpty' });
  return [bestTable, ...otherTables];
}
