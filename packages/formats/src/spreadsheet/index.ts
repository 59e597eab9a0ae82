export { assertSpreadsheetSize } from './limits.ts';
export * from './read-spreadsheet.ts';
export type { Sheet, SpreadsheetCell } from './sheet.ts';
export * from './write-csv.ts';
export * from './write-xlsx.ts';
