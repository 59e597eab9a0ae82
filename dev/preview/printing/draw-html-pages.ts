import type { PageSize } from '@pos/formats';
import { createCanvasContext } from './canvas-text-rasterizer';
import type { JpegImage } from './create-image-pdf';

const PIXELS_PER_MM = 96 / 25.4;
const IMAGE_SCALE = 2.5;

async function loadHiddenFrame(html: string, width: number): Promise<HTMLIFrameElement> {
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, width });
  Object.assign(frame.style, { position: 'fixed', visibility: 'hidden' });
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  await frame.contentDocument?.fonts.ready;
  return frame;
}

/** A script cannot print to a file, so CSS columns stand in for pages, and each is drawn through an SVG image. */
export async function drawHtmlPages(html: string, size: PageSize): Promise<JpegImage[]> {
  const width = Math.ceil(size.width * PIXELS_PER_MM);
  const height = Math.ceil(size.height * PIXELS_PER_MM);
  const pageStyle = `<style>body { width: ${width}px; height: ${height}px; padding: ${size.margin}mm;
    columns: 1; column-gap: ${2 * size.margin}mm; column-fill: auto; }</style>`;
  const frame = await loadHiddenFrame(html.replace('</head>', `${pageStyle}</head>`), width);
  const root = frame.contentDocument?.documentElement;
  if (!root) throw new Error('The frame has no document');
  const pageCount = Math.ceil(root.scrollWidth / width);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pageCount * width}" height="${height}">
    <foreignObject width="100%" height="100%">${new XMLSerializer().serializeToString(root)}</foreignObject></svg>`;
  frame.remove();

  const image = Object.assign(new Image(), { src: `data:image/svg+xml,${encodeURIComponent(svg)}` });
  await image.decode();
  const pages: JpegImage[] = [];
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    const context = createCanvasContext(Math.floor(width * IMAGE_SCALE), Math.floor(height * IMAGE_SCALE));
    context.scale(IMAGE_SCALE, IMAGE_SCALE);
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
    context.drawImage(image, -pageIndex * width, 0);
    const blob = await context.canvas.convertToBlob({ type: 'image/jpeg' });
    pages.push({
      width: context.canvas.width,
      height: context.canvas.height,
      bytes: new Uint8Array(await blob.arrayBuffer()),
    });
  }
  return pages;
}
