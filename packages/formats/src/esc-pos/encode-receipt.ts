import ReceiptPrinterEncoder from '@point-of-sale/receipt-printer-encoder';
import { concatenateBytes } from '../concatenate-bytes.ts';
import { COLUMN_COUNTS, type PaperWidth, type Receipt, type ReceiptCell } from '../receipt/index.ts';
import { drawQrCode } from './draw-codes.ts';
import { drawRow, isPrintableAscii } from './draw-row.ts';
import type { TextRasterizer } from './text-rasterizer.ts';

/** Moves the last line past the tear bar. */
const FEED_LINE_COUNT = 4;

function createEncoder(paperWidth: PaperWidth) {
  return new ReceiptPrinterEncoder({ language: 'esc-pos', columns: COLUMN_COUNTS[paperWidth], newline: '\n' });
}

function padCell({ text, columnCount, alignment }: ReceiptCell): string {
  if (alignment === 'left') return text.padEnd(columnCount);
  if (alignment === 'right') return text.padStart(columnCount);
  return text.padStart(Math.floor((columnCount + text.length) / 2)).padEnd(columnCount);
}

/** Only printable ASCII is sent as text. Every other row is an image, so no character is lost or read as a command. */
export async function encodeBlocks({ paperWidth, blocks }: Receipt, rasterizer: TextRasterizer): Promise<Uint8Array[]> {
  const encoder = createEncoder(paperWidth);
  const parts: Uint8Array[] = [];
  for (const block of blocks) {
    if (block.type === 'rule') {
      parts.push(encoder.line('-'.repeat(COLUMN_COUNTS[paperWidth])).encode());
    } else if (block.type === 'qrCode') {
      parts.push(...drawQrCode(block.content, paperWidth).encodeBands());
    } else if (block.cells.every((cell) => isPrintableAscii(cell.text))) {
      encoder.bold(block.emphasis !== 'normal').height(block.emphasis === 'large' ? 2 : 1);
      parts.push(encoder.text(block.cells.map(padCell).join('')).bold(false).height(1).newline().encode());
    } else {
      parts.push(...(await drawRow(block, rasterizer)).encodeBands());
    }
  }
  return parts;
}

/** Joins `bodyParts` between the commands that reset the printer and cut the paper. */
export function encodePrintJob(paperWidth: PaperWidth, bodyParts: Uint8Array[]): Uint8Array {
  const encoder = createEncoder(paperWidth);
  return concatenateBytes([
    encoder.initialize().encode(),
    ...bodyParts,
    encoder.newline(FEED_LINE_COUNT).cut('partial').encode(),
  ]);
}

/** Returns the ESC/POS bytes of `receipt`. */
export async function encodeReceipt(receipt: Receipt, rasterizer: TextRasterizer): Promise<Uint8Array> {
  return encodePrintJob(receipt.paperWidth, await encodeBlocks(receipt, rasterizer));
}
