import { DomainError } from '@pos/domain';
import { getColumnLetters } from './sheet.ts';

const BYTES_PER_MEGABYTE = 1024 * 1024;
const MAX_SPREADSHEET_MEGABYTE_COUNT = 20;
// A small file can unpack to more than a phone has memory for.
const MAX_UNPACKED_MEGABYTE_COUNT = 100;
const MAX_SPREADSHEET_ROW_COUNT = 50_000;
/** The rows that a title, the headings and totals can add to a sheet's data. */
export const MAX_SURROUNDING_ROW_COUNT = 50;
/** Blank rows and cells take memory too, so a value may stand only this far from the first cell. */
export const MAX_ROW_NUMBER = 100_000;
export const MAX_COLUMN_NUMBER = 256;

/** Throws `importFileTooLarge`. */
export function assertSpreadsheetSize(byteCount: number, maxMegabyteCount = MAX_SPREADSHEET_MEGABYTE_COUNT): void {
  if (byteCount > maxMegabyteCount * BYTES_PER_MEGABYTE) {
    throw new DomainError({ code: 'importFileTooLarge', maxMegabyteCount });
  }
}

/** Throws `importFileTooLarge`. */
export function assertUnpackedSize(byteCount: number): void {
  assertSpreadsheetSize(byteCount, MAX_UNPACKED_MEGABYTE_COUNT);
}

/** Throws `importDistantCell`. */
export function assertValuePosition(rowNumber: number, columnNumber: number): void {
  if (rowNumber <= MAX_ROW_NUMBER && columnNumber <= MAX_COLUMN_NUMBER) return;
  throw new DomainError({
    code: 'importDistantCell',
    cellReference: `${getColumnLetters(columnNumber - 1)}${rowNumber}`,
  });
}

/** Throws `importTooManyRows`. */
export function assertRowCount(dataRowCount: number): void {
  if (dataRowCount <= MAX_SPREADSHEET_ROW_COUNT) return;
  throw new DomainError({ code: 'importTooManyRows', maxRowCount: MAX_SPREADSHEET_ROW_COUNT });
}
