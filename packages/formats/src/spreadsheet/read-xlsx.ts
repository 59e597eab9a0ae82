import { strFromU8, unzipSync, zipSync } from 'fflate';
import readXlsxFile, { type CellValue } from 'read-excel-file/universal';
import { assertSheetSize } from './assert-sheet-size.ts';
import { convertDecimalCommas } from './decimal-commas.ts';
import { assertSpreadsheetSize } from './limits.ts';
import type { Sheet } from './sheet.ts';

// A small file can unpack to more XML than a phone has memory for.
const MAX_UNPACKED_MEGABYTE_COUNT = 100;
const EXCEL_DIGIT_COUNT = 15;

function unpackXmlFiles(bytes: Uint8Array) {
  let byteCount = 0;
  return unzipSync(bytes, {
    filter({ name, originalSize }) {
      const isXml = /\.(xml|rels)$/i.test(name);
      if (isXml) byteCount += originalSize;
      assertSpreadsheetSize(byteCount, MAX_UNPACKED_MEGABYTE_COUNT);
      return isXml;
    },
  });
}

function formatCell(value: CellValue | null): string {
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  // Rounding as Excel does removes floating-point noise, such as 0.30000000000000004.
  return typeof value === 'number' ? String(Number(value.toPrecision(EXCEL_DIGIT_COUNT))) : String(value ?? '');
}

export async function readXlsx(bytes: Uint8Array): Promise<Sheet<string>[]> {
  const files = unpackXmlFiles(bytes);
  for (const [path, xml] of Object.entries(files)) {
    if (path.includes('worksheets/')) assertSheetSize(strFromU8(xml));
  }
  // read-excel-file inflates a large entry in a Worker, which Hermes lacks, so it receives uncompressed entries.
  const sheets = await readXlsxFile(zipSync(files, { level: 0 }));
  // A sheet that holds only a chart has no `data`, despite its type.
  return sheets.map(({ sheet, data = [] }) => ({
    name: sheet,
    rows: convertDecimalCommas(data).map((row) => row.map(formatCell)),
  }));
}
