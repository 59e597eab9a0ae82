/** Codes are sent as images, because low-cost printers lack the commands for them. */
import { encodeBarcode, encodeQrCode } from '../codes/index.ts';
import { COLUMN_COUNTS, type PaperWidth } from '../receipt/index.ts';
import { Bitmap } from './bitmap.ts';
import { DOTS_PER_COLUMN } from './draw-row.ts';

const QR_CODE = { maxModuleSize: 6, quietZoneModuleCount: 4 };
const BARCODE = { minModuleWidth: 2, maxModuleWidth: 3, height: 64, margin: 6 };

function getDotCount(paperWidth: PaperWidth): number {
  return COLUMN_COUNTS[paperWidth] * DOTS_PER_COLUMN;
}

export function drawQrCode(content: string, paperWidth: PaperWidth): Bitmap {
  const width = getDotCount(paperWidth);
  const modules = encodeQrCode(content);
  const moduleSize = Math.min(QR_CODE.maxModuleSize, Math.floor(width / modules.length));
  const codeSize = modules.length * moduleSize;
  const left = Math.floor((width - codeSize) / 2);
  const top = QR_CODE.quietZoneModuleCount * moduleSize;
  const bitmap = new Bitmap(width, codeSize + 2 * top);
  for (const [y, row] of modules.entries()) bitmap.drawModules(row, left, top + y * moduleSize, moduleSize, moduleSize);
  return bitmap;
}

/** Returns whether the bars of `code` are wide enough to scan on this roll. */
export function doesBarcodeFitRoll(code: string, paperWidth: PaperWidth): boolean {
  return encodeBarcode(code).length * BARCODE.minModuleWidth <= getDotCount(paperWidth);
}

export function drawBarcode(code: string, paperWidth: PaperWidth): Bitmap {
  if (!doesBarcodeFitRoll(code, paperWidth)) throw new RangeError(`code "${code}" is too wide for ${paperWidth} mm`);
  const width = getDotCount(paperWidth);
  const modules = encodeBarcode(code);
  const moduleWidth = Math.min(BARCODE.maxModuleWidth, Math.floor(width / modules.length));
  const left = Math.floor((width - modules.length * moduleWidth) / 2);
  const bitmap = new Bitmap(width, BARCODE.height + 2 * BARCODE.margin);
  bitmap.drawModules(modules, left, BARCODE.margin, moduleWidth, BARCODE.height);
  return bitmap;
}
