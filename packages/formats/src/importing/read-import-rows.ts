import { processInChunks, type ImportProblem, type ImportRow, type ProgressOptions } from '@pos/domain';
import { isBlankRow } from '../spreadsheet/sheet.ts';
import type { ImportFormat, ImportTable, TableRow } from './import-format.ts';
import { createRowReader } from './row-reader.ts';

const MAX_FOOTER_ROW_COUNT = 5;

/** A footer, such as "Generated on 9 Jan", is a few single cells below a blank row at the end of a wider table. */
function findFooterRowNumber(rows: TableRow[]): number {
  const lastWideIndex = rows.findLastIndex(({ cells }) => cells.filter(Boolean).length > 1);
  if (lastWideIndex === -1) return Infinity;
  const lastRows = rows.slice(Math.max(lastWideIndex, rows.length - MAX_FOOTER_ROW_COUNT - 1));
  const firstRowNumber = lastRows[0]?.rowNumber ?? 0;
  return lastRows.find((row, index) => row.rowNumber > firstRowNumber + index)?.rowNumber ?? Infinity;
}

/** Reads every row of `table` through its column mapping. */
export async function readImportRows<Field extends string, Row extends ImportRow>(
  table: ImportTable<Field>,
  format: ImportFormat<Field, Row>,
  progress: ProgressOptions = {},
): Promise<{ rows: Row[]; problems: ImportProblem<Field | 'name'>[] }> {
  const parseRow = format.createRowParser();
  const footerRowNumber = findFooterRowNumber(table.rows);
  const rows: Row[] = [];
  const problems: ImportProblem<Field | 'name'>[] = [];

  function readRow(tableRow: TableRow): Row | null | undefined {
    const reader = createRowReader<Field>(table, tableRow, problems);
    if (tableRow.rowNumber >= footerRowNumber) return reader.reportProblem('name', 'footerRow');
    // An unquoted comma moves every later value into the wrong column.
    if (!isBlankRow(tableRow.cells.slice(table.headings.length))) return reader.reportProblem('name', 'extraCells');
    return parseRow(reader);
  }

  await processInChunks(table.rows, progress, (chunk) => {
    rows.push(...chunk.flatMap((tableRow) => readRow(tableRow) ?? []));
  });
  return { rows, problems };
}
