import { sumBy } from '@pos/domain';
import type { Emphasis, ReceiptCell, ReceiptRow } from '../receipt/index.ts';
import { Bitmap } from './bitmap.ts';
import type { RasterTextStyle, TextImage, TextRasterizer } from './text-rasterizer.ts';

/** The width of a character in the printer's own font. */
export const DOTS_PER_COLUMN = 12;

// Kannada and Telugu stack consonants far below the baseline.
const ROW_HEIGHT = 36;
const BASELINE = 24;
// Noto Sans Mono is 0.6 em wide, so its digits line up with the printer's.
const MONO_FONT_SIZE = 20;
const INDIC_FONT_SIZE = 23;
const MIN_INK_OPACITY = 110;
const ALIGNMENT_FRACTIONS = { left: 0, center: 0.5, right: 1 };

export function isPrintableAscii(text: string): boolean {
  return /^[ -~]*$/.test(text);
}

function getScale(emphasis: Emphasis): number {
  return emphasis === 'large' ? 1.5 : 1;
}

function getTextStyle(text: string, emphasis: Emphasis): RasterTextStyle {
  const weight = emphasis === 'normal' ? '500' : '700';
  const scale = getScale(emphasis);
  const metrics = { height: ROW_HEIGHT * scale, baseline: BASELINE * scale };
  return isPrintableAscii(text)
    ? { ...metrics, fontFamily: `NotoSansMono-${weight}`, fontSize: MONO_FONT_SIZE * scale }
    : { ...metrics, fontFamily: `NotoSansDevanagari-${weight}`, fontSize: INDIC_FONT_SIZE * scale };
}

/** An `image` that is wider than the cell is narrowed to fit, so that no letter is cut off. */
function drawCell(bitmap: Bitmap, cell: ReceiptCell, cellLeft: number, image: TextImage): void {
  const cellWidth = cell.columnCount * DOTS_PER_COLUMN;
  const width = Math.min(cellWidth, image.width);
  const height = image.pixels.length / 4 / image.width;
  const left = cellLeft + Math.floor((cellWidth - width) * ALIGNMENT_FRACTIONS[cell.alignment]);
  for (let x = 0; x < width; x++) {
    const sourceX = Math.floor(((x + 0.5) * image.width) / width);
    for (let y = 0; y < height; y++) {
      const opacity = image.pixels[(y * image.width + sourceX) * 4 + 3] ?? 0;
      if (opacity >= MIN_INK_OPACITY) bitmap.setDot(left + x, y);
    }
  }
}

/** Draws a row whose text the printer's character set lacks. */
export async function drawRow({ cells, emphasis }: ReceiptRow, rasterizer: TextRasterizer): Promise<Bitmap> {
  const width = sumBy(cells, (cell) => cell.columnCount) * DOTS_PER_COLUMN;
  const bitmap = new Bitmap(width, ROW_HEIGHT * getScale(emphasis));
  let cellLeft = 0;
  for (const cell of cells) {
    if (cell.text.trim() !== '') {
      drawCell(bitmap, cell, cellLeft, await rasterizer.rasterizeText(cell.text, getTextStyle(cell.text, emphasis)));
    }
    cellLeft += cell.columnCount * DOTS_PER_COLUMN;
  }
  return bitmap;
}
