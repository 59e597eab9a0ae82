import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getBarcodeKey } from '@pos/domain';
import { buildDocument, buildLine } from '@pos/domain/testing';
import * as fc from 'fast-check';
import { decodeEscPos, getPrintedText } from '../../../../dev/fakes/printing/decode-esc-pos.ts';
import { loadRasterizer, printToPng } from '../../../../dev/fakes/printing/test/headless-printer.ts';
import {
  buildSampleDocument,
  CRORE_INVOICE,
  LABEL_REQUESTS,
} from '../../../../dev/fakes/printing/test/print-samples.ts';
import { decodeBarcodes } from '../../../../dev/test/decode-barcodes.ts';
import { createDocumentReceipt, PAPER_WIDTHS } from '../receipt/index.ts';
import { BAND_PADDING, doesBarcodeFitRoll, encodeLabels, encodeReceipt } from './index.ts';

const rasterizer = await loadRasterizer();

function encodeDocument(document, { paperWidth = 58, language = 'en' } = {}) {
  return encodeReceipt(createDocumentReceipt(document, { paperWidth, language }), rasterizer);
}

function buildQuotation(itemName) {
  return buildDocument({ type: 'quotation', lines: [buildLine({ name: itemName })] });
}

async function listImages(document, options) {
  const [printout] = decodeEscPos(await encodeDocument(document, options));
  return printout.filter((item) => item.type === 'image');
}

test('an ASCII receipt is sent without images', async () => {
  assert.deepEqual(await listImages(buildQuotation('Assam Tea')), []);
});

for (const name of ['चीनी', 'அரிசி', '₹10 pack']) {
  test(`the row "${name}" is sent as an image`, async () => {
    assert.equal((await listImages(buildQuotation(name))).length, 1);
  });
}

test('no name can add a command or a cut', () => {
  const characterArbitrary = fc.constantFrom('\x1b', '\x1d', '\x10', '\x7f', '\n', 'V', 'p', '@', 'क', '\u200b');
  const property = fc.asyncProperty(fc.string({ unit: characterArbitrary }), async (name) => {
    return decodeEscPos(await encodeDocument(buildQuotation(name))).length === 1;
  });
  return fc.assert(property, { seed: 27 });
});

test('an image band fits a printer buffer of 4 KB', async () => {
  const images = await listImages(CRORE_INVOICE, { paperWidth: 80, language: 'hi' });
  assert.equal(Math.max(...images.map((image) => image.bits.length)), 3456);
});

test('after the padding, a job prints whole wherever the previous one broke off', async () => {
  const bytes = await encodeDocument(CRORE_INVOICE, { paperWidth: 80 });
  const [expectedItems] = decodeEscPos(bytes);
  for (let byteCount = 1000; byteCount < bytes.length; byteCount += 1000) {
    const items = decodeEscPos(Buffer.concat([bytes.subarray(0, byteCount), BAND_PADDING, bytes])).flat();
    assert.equal(getPrintedText(items.slice(-expectedItems.length)), getPrintedText(expectedItems));
  }
});

for (const paperWidth of PAPER_WIDTHS) {
  test(`a total of one crore stays on one line at ${paperWidth} mm`, async () => {
    const [printout] = decodeEscPos(await encodeDocument(CRORE_INVOICE, { paperWidth }));
    assert.match(getPrintedText(printout), /^TOTAL +Rs 1,00,00,000\.00$/m);
  });

  test(`a scanner reads the UPI QR code at ${paperWidth} mm`, async () => {
    const png = await printToPng(
      await encodeDocument(buildSampleDocument(), { paperWidth, language: 'hi' }),
      rasterizer,
    );
    assert.deepEqual(await decodeBarcodes(png), [
      'upi://pay?pa=tulsikirana@examplebank&pn=Tulsi%20%26%20Sons%20%231&am=9293.00&cu=INR&tn=INV-0001',
    ]);
  });

  test(`a scanner reads every label at ${paperWidth} mm`, async () => {
    const png = await printToPng(await encodeLabels(LABEL_REQUESTS, paperWidth, rasterizer), rasterizer);
    assert.deepEqual((await decodeBarcodes(png)).sort(), LABEL_REQUESTS.map(({ label }) => label.barcode).sort());
  });
}

test('a scanner reads any printed QR code', () => {
  const property = fc.asyncProperty(fc.string({ minLength: 1, maxLength: 300, size: 'max' }), async (content) => {
    const bytes = await encodeReceipt({ paperWidth: 58, blocks: [{ type: 'qrCode', content }] }, rasterizer);
    assert.deepEqual(await decodeBarcodes(await printToPng(bytes, rasterizer)), [content]);
  });
  return fc.assert(property, { seed: 1, numRuns: 30 });
});

test('a scanner reads any printed barcode', () => {
  const property = fc.asyncProperty(fc.stringMatching(/^(\d{6,14}|[!-~]{2,12})$/), async (barcode) => {
    const label = { ...LABEL_REQUESTS[0].label, barcode };
    const png = await printToPng(await encodeLabels([{ label, copyCount: 1 }], 58, rasterizer), rasterizer);
    assert.deepEqual((await decodeBarcodes(png)).map(getBarcodeKey), [getBarcodeKey(barcode)]);
  });
  return fc.assert(property, { seed: 1 });
});

test('a code of 18 letters fits only the wider roll', () => {
  assert.deepEqual(
    PAPER_WIDTHS.map((paperWidth) => doesBarcodeFitRoll('A'.repeat(18), paperWidth)),
    [false, true],
  );
});
