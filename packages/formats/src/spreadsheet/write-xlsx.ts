import writeXlsxFile, { type Row } from 'write-excel-file/universal';
import type { Sheet, SpreadsheetCell } from './sheet.ts';

const MEASURED_ROW_COUNT = 200;
const MAX_COLUMN_WIDTH = 48;
const TEXT_FORMAT = '@';

function createRow(cells: SpreadsheetCell[], rowIndex: number): Row {
  const style = rowIndex === 0 ? ({ fontWeight: 'bold' } as const) : {};
  return cells.map((value) => {
    if (value === null) return null;
    // The text format keeps a barcode from turning into a number when its cell is edited.
    return typeof value === 'number' ? { value, ...style } : { value, type: String, format: TEXT_FORMAT, ...style };
  });
}

function measureColumns(rows: SpreadsheetCell[][]): { width: number }[] {
  const measuredRows = rows.slice(0, MEASURED_ROW_COUNT);
  const columnCount = Math.max(0, ...measuredRows.map((row) => row.length));
  return Array.from({ length: columnCount }, (_, index) => {
    const characterCount = Math.max(...measuredRows.map((row) => String(row[index] ?? '').length));
    return { width: Math.min(MAX_COLUMN_WIDTH, characterCount + 3) };
  });
}

/** Returns an XLSX file. The first row of each sheet is bold. */
export async function createWorkbook(sheets: Sheet[]): Promise<Uint8Array> {
  const workbook = writeXlsxFile(
    sheets.map(({ name, rows }) => ({ sheet: name, data: rows.map(createRow), columns: measureColumns(rows) })),
    // Hermes has no Worker.
    { worker: false },
  );
  return new Uint8Array(await workbook.toArrayBuffer());
}
