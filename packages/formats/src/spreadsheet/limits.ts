import { DomainError } from '@pos/domain';
import { getColumnLetters } from './sheet.ts';

const BYTES_PER_MEGABYTE = 1024 * 1024;
const MAX_SPREADSHEET_MEGABYTE_COUNT = 20;
const MAX_SPREADSHEET_ROW_COUNT = 50_000;
const MAX_CELL_COUNT = 5_000_000;
/** The rows that a title, the headings and totals can add to a sheet's data. */
export const MAX_SURROUNDING_ROW_COUNT = 50;

/** Throws `importFileTooLarge`. */
export function assertSpreadsheetSize(byteCount: number, maxMegabyteCount = MAX_SPREADSHEET_MEGABYTE_COUNT): void {
  if (byteCount > maxMegabyteCount * BYTES_PER_MEGABYTE) {
    throw new DomainError({ code: 'importFileTooLarge', maxMegabyteCount });
  }
}

/** Throws `importTooManyRows`. */
export function assertRowCount(dataRowCount: number): void {
  if (dataRowCount <= MAX_SPREADSHEET_ROW_COUNT) return;
  throw new DomainError({ code: 'importTooManyRows', maxRowCount: MAX_SPREADSHEET_ROW_COUNT });
}

/** Throws `importSheetTooLarge`. Empty cells count, so one stray value far from the data can exceed the limit. */
export function assertCellCount(rowCount: number, columnCount: number): void {
  if (rowCount * columnCount <= MAX_CELL_COUNT) return;
  throw new DomainError({
    code: 'importSheetTooLarge',
    lastRowNumber: rowCount,
    lastColumnLetters: getColumnLetters(columnCount - 1),
  });
}
