export { assertSpreadsheetSize } from './limits.ts';
export * from './read-spreadsheet.ts';
export { getColumnLetters, type Sheet, type SpreadsheetCell } from './sheet.ts';
export * from './write-csv.ts';
export * from './write-xlsx.ts';
