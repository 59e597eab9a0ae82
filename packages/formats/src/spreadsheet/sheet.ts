/** A number stays a number in the file, and text stays text even when it looks like a formula. */
export type SpreadsheetCell = string | number | null;

export interface Sheet<Cell = SpreadsheetCell> {
  name: string;
  rows: Cell[][];
}

export function isBlankRow(row: readonly string[]): boolean {
  return row.every((cell) => cell === '');
}
