import { readFile } from 'node:fs/promises';
import {
  createDocumentPage,
  createDocumentReceipt,
  createLabelPage,
  createReceiptPage,
  createStatementPage,
  renderHtmlPage,
} from '@pos/formats';
import { readFont } from '../../dev/fakes/printing/test/headless-printer';
import {
  buildSampleDocument,
  CRORE_INVOICE,
  LABEL_REQUESTS,
  LONG_INVOICE,
  SHOP,
  STATEMENT,
  withoutPayments,
} from '../../dev/fakes/printing/test/print-samples';
import { decodeBarcodes } from '../../dev/test/decode-barcodes';
import { expect, test } from '../preview-page';

const PIXELS_PER_MM = 96 / 25.4;
const LETTERHEAD = { shop: SHOP, language: 'en' };
const UPI_LINK_START = 'upi://pay?pa=tulsikirana@examplebank&pn=Tulsi%20%26%20Sons%20%231';

async function showPage(page, htmlPage) {
  const { width, margin } = htmlPage.size;
  await page.setViewportSize({ width: Math.ceil((width - 2 * margin) * PIXELS_PER_MM), height: 1200 });
  await page.setContent(await renderHtmlPage(htmlPage, readFont));
}

async function scanPage(page, htmlPage) {
  await showPage(page, htmlPage);
  return (await decodeBarcodes(await page.screenshot({ fullPage: true }))).sort();
}

async function countPdfPages(page, htmlPage) {
  await showPage(page, htmlPage);
  const pdf = await page.pdf({ preferCSSPageSize: true });
  return pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
}

test.describe('pages', () => {
  // About the 300 dots per inch of a printer.
  test.use({ deviceScaleFactor: 3 });

  test("an invoice's QR code asks for its balance", async ({ page }) => {
    const source = { ...withoutPayments(buildSampleDocument()), outstandingPaise: 5293_00 };
    expect(await scanPage(page, createDocumentPage(source, LETTERHEAD))).toEqual([
      `${UPI_LINK_START}&am=5293.00&cu=INR&tn=INV-0001`,
    ]);
  });

  test("a receipt PDF's QR code asks for the credit", async ({ page }) => {
    const receipt = createDocumentReceipt(buildSampleDocument(), { paperWidth: 58, language: 'hi' });
    expect(await scanPage(page, createReceiptPage(receipt, 'Receipt'))).toEqual([
      `${UPI_LINK_START}&am=9293.00&cu=INR&tn=INV-0001`,
    ]);
  });

  test("a statement's QR code asks for the closing balance", async ({ page }) => {
    expect(await scanPage(page, createStatementPage(STATEMENT, LETTERHEAD))).toEqual([
      `${UPI_LINK_START}&am=3200.00&cu=INR&tn=Statement`,
    ]);
  });

  test('an invoice of 120 lines takes four pages', async ({ page }) => {
    expect(await countPdfPages(page, createDocumentPage(withoutPayments(LONG_INVOICE), LETTERHEAD))).toBe(4);
  });

  test('long names and a total of one crore fit the width of the page', async ({ page }) => {
    await showPage(page, createDocumentPage(withoutPayments(CRORE_INVOICE), LETTERHEAD));
    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(page.viewportSize().width);
  });

  for (const labelsPerSheet of [65, 24]) {
    const options = { title: 'Labels', labelsPerSheet, startIndex: 0, offset: { x: 0, y: 0 } };

    test(`a scanner reads every label on a sheet of ${labelsPerSheet}`, async ({ page }) => {
      expect(await scanPage(page, createLabelPage(LABEL_REQUESTS, options))).toEqual(
        LABEL_REQUESTS.map(({ label }) => label.barcode).sort(),
      );
    });

    test(`two full sheets of ${labelsPerSheet} make two pages`, async ({ page }) => {
      const requests = [{ ...LABEL_REQUESTS[0], copyCount: 2 * labelsPerSheet }];
      expect(await countPdfPages(page, createLabelPage(requests, options))).toBe(2);
    });
  }
});

test('a created barcode is printed on a label that a scanner reads', async ({ app }) => {
  await app.openSampleShop();
  await app.openTab('More');
  await app.pressControl('Barcode labels');
  await app.pressControl('Add products');
  await app.pressControl(/^Agarbatti/);
  await app.pressControl('Done');
  await app.pressControl('Create 1 barcode');
  const barcode = await app.getText(/^20\d{11}$/).textContent();
  await app.pressControl('Printer roll', 'radio');
  await expect(app.getText('Alignment')).toBeHidden();
  await app.pressControl('Print 1 label');
  await app.pressControl('Set up a printer');
  await app.pressControl('Find printers');
  await app.pressControl(/^PT-210/);
  await expect(app.getText('Barcode labels sent to the printer')).toBeVisible();

  await app.withDevPanel(() =>
    expect.poll(async () => decodeBarcodes(await app.getLabelled('Last printout').screenshot())).toEqual([barcode]),
  );
});

test('without a printer, Print offers the PDF', async ({ app, page }, testInfo) => {
  await app.openSampleShop();
  await app.pressControl(/^Chakki Atta/);
  await app.pressControl(/^Pay/);
  await app.pressControl('Complete sale');
  await app.pressControl('Print');
  const [download] = await Promise.all([page.waitForEvent('download'), app.pressControl('Share PDF')]);
  const path = testInfo.outputPath(download.suggestedFilename());
  await download.saveAs(path);

  expect(await readFile(path, 'latin1')).toMatch(/^%PDF/);
});
