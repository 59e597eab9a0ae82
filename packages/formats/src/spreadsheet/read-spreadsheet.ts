import { DomainError, type ProgressOptions } from '@pos/domain';
import { assertSpreadsheetSize } from './limits.ts';
import { readCsv } from './read-csv.ts';
import type { Sheet } from './sheet.ts';
import { readXlsx } from './xlsx/read-xlsx.ts';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

/** Returns the trimmed text of every cell of an XLSX or UTF-8 CSV file. Blank rows keep their position. */
export async function readSpreadsheet(bytes: Uint8Array, progress: ProgressOptions = {}): Promise<Sheet<string>[]> {
  assertSpreadsheetSize(bytes.length);
  const isXlsx = ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
  try {
    return isXlsx ? await readXlsx(bytes, progress) : [{ name: '', rows: await readCsv(bytes, progress) }];
  } catch (error) {
    throw error instanceof DomainError ? error : new DomainError({ code: 'importFileUnreadable' }, { cause: error });
  }
}
