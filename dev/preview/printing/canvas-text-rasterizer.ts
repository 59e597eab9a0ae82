import type { TextRasterizer } from '@pos/formats';

export function createCanvasContext(width: number, height: number): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d');
  if (!context) throw new Error(`Cannot create a canvas of ${width} × ${height}`);
  return context;
}

/** Draws with the fonts that the app has loaded into the page. */
export const canvasTextRasterizer: TextRasterizer = {
  async rasterizeText(text, { fontFamily, fontSize, height, baseline }) {
    const font = `${fontSize}px "${fontFamily}"`;
    const width = Math.max(1, Math.ceil(Object.assign(createCanvasContext(1, 1), { font }).measureText(text).width));
    const context = Object.assign(createCanvasContext(width, height), { font });
    context.fillText(text, 0, baseline);
    return { width, pixels: context.getImageData(0, 0, width, height).data };
  },
};
