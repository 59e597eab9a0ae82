/** XLSX libraries parse a sheet in one call, which blocks Hermes. This reader yields between chunks. */
import { mapInChunks, type ProgressOptions } from '@pos/domain';
import { convertDecimalCommas } from '../decimal-commas.ts';
import type { Sheet } from '../sheet.ts';
import type { CellValue } from './parse-cell.ts';
import { readSheetRows } from './read-sheet-rows.ts';
import { readWorkbook } from './read-workbook.ts';
import { openXmlArchive } from './xml-archive.ts';

const EXCEL_DIGIT_COUNT = 15;

function formatCell(value: CellValue): string {
  // Rounding as Excel does removes floating-point noise, such as 0.30000000000000004.
  return typeof value === 'number' ? String(Number(value.toPrecision(EXCEL_DIGIT_COUNT))) : value;
}

export async function readXlsx(bytes: Uint8Array, progress: ProgressOptions): Promise<Sheet<string>[]> {
  const archive = openXmlArchive(bytes, progress);
  const workbook = await readWorkbook(archive);
  if (workbook.sheets.length === 0) throw new Error('The workbook lists no sheets');
  const sheets: Sheet<string>[] = [];
  for (const { name, path } of workbook.sheets) {
    const rows = await convertDecimalCommas(await readSheetRows(archive, path, workbook));
    sheets.push({ name, rows: await mapInChunks(rows, (row) => row.map(formatCell)) });
  }
  return sheets;
}
