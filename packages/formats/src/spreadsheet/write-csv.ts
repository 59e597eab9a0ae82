import { processInChunks } from '@pos/domain';
import Papa from 'papaparse';
import type { SpreadsheetCell } from './sheet.ts';

/** Starts a CSV file. Without it, Excel does not read the file as UTF-8. */
export const CSV_BYTE_ORDER_MARK = '\uFEFF';
const LINE_BREAK = '\r\n';
// Papa's own pattern misses a formula that has a line break in it. Text that already looks escaped is escaped again.
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

/** Returns complete lines, so the results of several calls can be appended. Formula text gets a leading apostrophe. */
export function formatCsvRows(rows: SpreadsheetCell[][]): string {
  if (rows.length === 0) return '';
  return Papa.unparse(rows, { newline: LINE_BREAK, escapeFormulae: FORMULA_PATTERN }) + LINE_BREAK;
}

/** Returns the text of a whole CSV file, and yields between chunks of rows. */
export async function createCsvFile(rows: SpreadsheetCell[][]): Promise<string> {
  const texts = [CSV_BYTE_ORDER_MARK];
  await processInChunks(rows, {}, (chunk) => void texts.push(formatCsvRows(chunk)));
  return texts.join('');
}
