import type { TextRasterizer } from '@pos/formats';
import type { PrintedItem } from './decode-esc-pos.ts';

const MARGIN = 32;
const CHARACTER_WIDTH = 12;
/** Imitates the printer's font of 12 × 24 dots. */
const FONT_METRICS = { fontSize: 20, height: 30, baseline: 22 };

async function drawItem(item: PrintedItem, rasterizer: TextRasterizer): Promise<boolean[][]> {
  const createDots = (width: number, height: number, isBlack: (x: number, y: number) => boolean) =>
    Array.from({ length: height }, (_, y) => Array.from({ length: width }, (_, x) => isBlack(x, y)));

  if (item.type === 'image') {
    const { bytesPerRow, bits } = item;
    const isBlack = (x: number, y: number) => ((bits[y * bytesPerRow + (x >> 3)] ?? 0) & (0x80 >> (x % 8))) !== 0;
    return createDots(8 * bytesPerRow, bits.length / bytesPerRow, isBlack);
  }
  const { text, isBold, heightScale } = item;
  const fontFamily = isBold ? 'NotoSansMono-700' : 'NotoSansMono-500';
  const { width, pixels } = await rasterizer.rasterizeText(text, { fontFamily, ...FONT_METRICS });
  const getOpacity = (x: number, y: number) => pixels[(Math.floor(y / heightScale) * width + x) * 4 + 3] ?? 0;
  const isBlack = (x: number, y: number) => x < width && getOpacity(x, y) > 110;
  return createDots(text.length * CHARACTER_WIDTH, FONT_METRICS.height * heightScale, isBlack);
}

/** Returns the paper as RGBA pixels, one for each dot. */
export async function drawPrintout(printout: PrintedItem[], rasterizer: TextRasterizer) {
  const rows = (await Promise.all(printout.map((item) => drawItem(item, rasterizer)))).flat();
  const width = rows.reduce((maxWidth, row) => Math.max(maxWidth, row.length), 0) + 2 * MARGIN;
  const height = rows.length + 2 * MARGIN;
  const data = new Uint8ClampedArray(width * height * 4).fill(255);
  for (const [y, row] of rows.entries()) {
    for (const [x, isBlack] of row.entries()) {
      if (isBlack) data.set([0, 0, 0], ((y + MARGIN) * width + x + MARGIN) * 4);
    }
  }
  return { width, height, data };
}
