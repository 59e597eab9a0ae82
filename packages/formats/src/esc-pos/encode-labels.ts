import { formatAmount } from '@pos/domain';
import type { LabelRequest, ProductLabel } from '../codes/index.ts';
import { ReceiptBuilder, type PaperWidth } from '../receipt/index.ts';
import { drawBarcode } from './draw-codes.ts';
import { encodeBlocks, encodePrintJob } from './encode-receipt.ts';
import type { TextRasterizer } from './text-rasterizer.ts';

async function encodeLabel(label: ProductLabel, paperWidth: PaperWidth, rasterizer: TextRasterizer) {
  const { name, barcode, pricePaise, priceSuffix, mrpPaise, mrpSuffix } = label;
  const header = new ReceiptBuilder(paperWidth);
  header.addValue(name, pricePaise === null ? '' : `Rs ${formatAmount(pricePaise)}${priceSuffix}`, {
    emphasis: 'bold',
  });
  if (mrpPaise !== null) header.addText(`MRP Rs ${formatAmount(mrpPaise)} ${mrpSuffix}`);
  const footer = new ReceiptBuilder(paperWidth);
  footer.addCenteredText(barcode);
  footer.addRule();
  return [
    ...(await encodeBlocks(header.receipt, rasterizer)),
    ...drawBarcode(barcode, paperWidth).encodeBands(),
    ...(await encodeBlocks(footer.receipt, rasterizer)),
  ];
}

/** Returns the ESC/POS bytes of labels on a continuous roll, with a line to cut along after each. */
export async function encodeLabels(
  requests: readonly LabelRequest[],
  paperWidth: PaperWidth,
  rasterizer: TextRasterizer,
): Promise<Uint8Array> {
  const parts: Uint8Array[] = [];
  for (const { label, copyCount } of requests) {
    const labelParts = await encodeLabel(label, paperWidth, rasterizer);
    for (let copyIndex = 0; copyIndex < copyCount; copyIndex++) parts.push(...labelParts);
  }
  return encodePrintJob(paperWidth, parts);
}
