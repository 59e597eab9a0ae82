import { mkdir, writeFile } from 'node:fs/promises';
import {
  createDocumentPage,
  createDocumentReceipt,
  createLabelPage,
  createReceiptPage,
  createStatementPage,
  createTablePage,
  createTestReceipt,
  encodeLabels,
  encodeReceipt,
  PAPER_WIDTHS,
  renderHtmlPage,
} from '@pos/formats';
import { loadRasterizer, printToPng, readFont } from '../../dev/fakes/printing/test/headless-printer';
import {
  buildSampleDocument,
  CRORE_INVOICE,
  LABEL_REQUESTS,
  LONG_INVOICE,
  OTHER_DOCUMENTS,
  SHOP,
  STATEMENT,
  withoutPayments,
} from '../../dev/fakes/printing/test/print-samples';
import { test } from '../preview-page';

test('thermal printouts', async () => {
  const directory = 'e2e/screenshots/thermal';
  await mkdir(directory, { recursive: true });
  const rasterizer = await loadRasterizer();
  const savePrintout = async (name, bytes) =>
    writeFile(`${directory}/${name}.png`, await printToPng(bytes, rasterizer));

  for (const paperWidth of PAPER_WIDTHS) {
    const receipts = {
      'crore-en': createDocumentReceipt(CRORE_INVOICE, { paperWidth, language: 'en' }),
      'crore-hi': createDocumentReceipt(CRORE_INVOICE, { paperWidth, language: 'hi' }),
      'credit-note': createDocumentReceipt(OTHER_DOCUMENTS.creditNote, {
        paperWidth,
        language: 'en',
        isCancelled: true,
      }),
      'test-page': createTestReceipt(paperWidth, { title: 'Test page', rulerHint: 'The arrow reaches both edges.' }),
    };
    for (const [name, receipt] of Object.entries(receipts))
      await savePrintout(`${name}-${paperWidth}`, await encodeReceipt(receipt, rasterizer));
    await savePrintout(`labels-${paperWidth}`, await encodeLabels(LABEL_REQUESTS, paperWidth, rasterizer));
  }
});

test('PDFs', async ({ page }) => {
  await page.setContent('<h1 style="width: 80px; font: 48px/80px serif; text-align: center; background: gold">T</h1>');
  const logoBase64 = (await page.getByRole('heading').screenshot({ type: 'jpeg' })).toString('base64');
  const letterhead = { shop: SHOP, language: 'en' };
  const invoice = withoutPayments(buildSampleDocument());
  const payments = [{ date: '2027-01-09', mode: 'upi', amountPaise: -4000_00 }];
  const labelOptions = { title: 'Labels', startIndex: 2, offset: { x: 0, y: 0 } };
  const repeatLabels = (copyCount) => LABEL_REQUESTS.map(({ label }) => ({ label, copyCount }));
  const table = {
    title: 'By day',
    columns: [
      { title: 'Date', kind: 'text' },
      { title: 'Sales ₹', kind: 'number' },
    ],
    rows: [['9 Jan 2027', '9,293.00']],
    totalRow: ['Total', '9,293.00'],
  };

  const htmlPages = {
    invoice: createDocumentPage({ ...invoice, payments, outstandingPaise: 5293_00 }, letterhead),
    'invoice-cancelled': createDocumentPage(
      { ...invoice, isCancelled: true, outstandingPaise: 0 },
      { ...letterhead, logoBase64 },
    ),
    'invoice-crore-hi': createDocumentPage(withoutPayments(CRORE_INVOICE), { language: 'hi', logoBase64 }),
    'invoice-120-lines': createDocumentPage(withoutPayments(LONG_INVOICE), letterhead),
    statement: createStatementPage(STATEMENT, letterhead),
    report: createTablePage(letterhead, {
      heading: 'Sales',
      reference: 'Jan 2027',
      summary: [{ label: 'Bills', value: '1' }],
      tables: [table],
    }),
    'receipt-58-hi': createReceiptPage(
      createDocumentReceipt(CRORE_INVOICE, { paperWidth: 58, language: 'hi' }),
      'Receipt',
    ),
    'receipt-80-en': createReceiptPage(
      createDocumentReceipt(CRORE_INVOICE, { paperWidth: 80, language: 'en' }),
      'Receipt',
    ),
    'labels-65': createLabelPage(repeatLabels(12), { ...labelOptions, labelsPerSheet: 65 }),
    'labels-24': createLabelPage(repeatLabels(4), { ...labelOptions, labelsPerSheet: 24 }),
  };
  for (const [name, document] of Object.entries(OTHER_DOCUMENTS))
    htmlPages[`type-${name}`] = createDocumentPage(withoutPayments(document), letterhead);

  for (const [name, htmlPage] of Object.entries(htmlPages)) {
    await page.setContent(await renderHtmlPage(htmlPage, readFont));
    await page.pdf({ path: `e2e/screenshots/pdf/${name}.pdf`, preferCSSPageSize: true });
  }
});
