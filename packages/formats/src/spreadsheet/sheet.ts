/** A number stays a number in the file, and text stays text even when it looks like a formula. */
export type SpreadsheetCell = string | number | null;

export interface Sheet<Cell = SpreadsheetCell> {
  name: string;
  rows: Cell[][];
}

export function isBlankRow(row: readonly string[]): boolean {
  return row.every((cell) => cell === '');
}

export function countSheetColumns(rows: readonly (readonly unknown[])[]): number {
  return rows.reduce((count, row) => Math.max(count, row.length), 0);
}

/** 0 → "A", 26 → "AA". */
export function getColumnLetters(columnIndex: number): string {
  const prefix = columnIndex < 26 ? '' : getColumnLetters(Math.floor(columnIndex / 26) - 1);
  return prefix + String.fromCharCode(65 + (columnIndex % 26));
}
