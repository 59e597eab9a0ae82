import type { TextRasterizer } from '@pos/formats';
import type { FakeDevice } from '../conditions';
import { createFakeBluetooth } from './fake-bluetooth';
import { createFakeMessenger } from './fake-messenger';
import { createFakePdfRenderer } from './fake-pdf-renderer';
import { createFakePrinter } from './fake-printer';

/** Draws any text as a black rectangle. */
const fakeTextRasterizer: TextRasterizer = {
  async rasterizeText(text, { height }) {
    const width = 10 * text.length;
    return { width, pixels: new Uint8Array(width * height * 4).fill(255) };
  },
};

export function createFakePrintingServices({ conditions, fileStore }: FakeDevice) {
  const printer = createFakePrinter();
  return {
    ...createFakeBluetooth(conditions, printer),
    printer,
    textRasterizer: fakeTextRasterizer,
    pdfRenderer: createFakePdfRenderer(fileStore),
    messenger: createFakeMessenger(),
  };
}
