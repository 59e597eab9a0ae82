import { assertCellCount, assertRowCount, MAX_SURROUNDING_ROW_COUNT } from './limits.ts';
import { getColumnIndex } from './sheet.ts';

const ROW_END_PATTERN = /<\/(?:\w+:)?row>/;
const CELL_REFERENCE_PATTERN = /^ r="([A-Z]+)(\d+)"/;

/** Returns the position of the row's last cell with a value (`v`) or an inline string (`is`). */
function findLastFilledCell(rowXml: string) {
  const valueIndex = Math.max(rowXml.lastIndexOf('v>'), rowXml.lastIndexOf('is>'));
  if (valueIndex === -1) return null;
  const cellXml = rowXml.slice(rowXml.lastIndexOf(' r="', valueIndex));
  const [, columnLetters, rowNumber] = CELL_REFERENCE_PATTERN.exec(cellXml) ?? [];
  return columnLetters ? { rowNumber: Number(rowNumber), columnIndex: getColumnIndex(columnLetters) } : null;
}

/** Checks a worksheet's XML against the limits, in a fraction of the time and memory that parsing it takes. */
export function assertSheetSize(sheetXml: string): void {
  let filledRowCount = 0;
  let columnCount = 0;
  for (const rowXml of sheetXml.split(ROW_END_PATTERN)) {
    const cell = findLastFilledCell(rowXml);
    if (!cell) continue;
    assertRowCount(++filledRowCount - MAX_SURROUNDING_ROW_COUNT);
    columnCount = Math.max(columnCount, cell.columnIndex + 1);
    assertCellCount(cell.rowNumber, columnCount);
  }
}
