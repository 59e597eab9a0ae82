import type { Fakes } from '../../fakes';
import { createBrowserPdfRenderer } from './browser-pdf-renderer';
import { canvasTextRasterizer } from './canvas-text-rasterizer';

export * from './printing-panel';

/** Returns the services that need the browser, in place of the tests' fakes. */
export function createBrowserPrintingServices({ fileStore }: Fakes) {
  return { textRasterizer: canvasTextRasterizer, pdfRenderer: createBrowserPdfRenderer(fileStore) };
}
