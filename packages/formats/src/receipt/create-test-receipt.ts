import { DOCUMENT_LABELS } from '../labels/index.ts';
import { ReceiptBuilder } from './receipt-builder.ts';
import { COLUMN_COUNTS, type PaperWidth, type Receipt } from './receipt.ts';

/** Has a ruler as wide as the paper, and both kinds of image that a bill needs: Hindi text and a QR code. */
export function createTestReceipt(paperWidth: PaperWidth, text: { title: string; rulerHint: string }): Receipt {
  const builder = new ReceiptBuilder(paperWidth);
  builder.addCenteredText(text.title, 'large');
  builder.addText(`|<- ${paperWidth} mm `.padEnd(COLUMN_COUNTS[paperWidth] - 2, '-') + '>|');
  builder.addCenteredText(text.rulerHint);
  builder.addQrCode(text.title);
  builder.addCenteredText(DOCUMENT_LABELS.en.thankYou, 'bold');
  builder.addCenteredText(DOCUMENT_LABELS.hi.thankYou, 'bold');
  return builder.receipt;
}
