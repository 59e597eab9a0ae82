import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildDocument, buildLine, buildParty, buildProduct, buildShopProfile } from '@pos/domain/testing';
import {
  buildSampleDocument,
  SHOP,
  STATEMENT,
  withoutPayments,
} from '../../../../dev/fakes/printing/test/print-samples.ts';
import { createProductLabel } from '../codes/index.ts';
import { createDocumentReceipt } from '../receipt/index.ts';
import {
  createDocumentPage,
  createLabelPage,
  createReceiptPage,
  createStatementPage,
  createTablePage,
  renderHtmlPage,
} from './index.ts';

const LETTERHEAD = { shop: SHOP, language: 'en' };
const LABEL_OPTIONS = { title: 'Labels', labelsPerSheet: 65, startIndex: 0, offset: { x: 0, y: 0 } };

const getText = (page) => page.body.html.replace(/(<[^>]*>|\s)+/g, ' ');
const buildLabel = (fields) => createProductLabel(buildProduct({ barcode: '96385074', ...fields }), 'regular', 'en');

function getDocumentText(overrides = {}, state = {}) {
  return getText(createDocumentPage({ ...withoutPayments(buildSampleDocument(overrides)), ...state }, LETTERHEAD));
}

test('a tax invoice has the fields of Rule 46', () => {
  const text = getDocumentText({ deliveryAddress: 'Godown 4, Dewas' });
  const expectedParts = [
    '14 Sarafa Lane, Indore 452002',
    'GSTIN 23ABCPT1234K1ZT Tax Invoice INV-0001',
    'Bill to Rasoi Ghar Tiffins 22 Neem Chowk, Indore 452001 Madhya Pradesh (23) GSTIN 23AAXFR5678M1Z5',
    'Ship to Godown 4, Dewas',
    'Date 9 Jan 2027',
    'Place of supply Madhya Pradesh (23) Reverse charge No',
    'Basmati Rice 5 kg 1006 4 bags 520.00 5% 1,976.00 5% 98.80 2,074.80',
    '5% 6,466.00 2.5% 161.65 2.5% 161.65 323.30',
    'Rupees Nine Thousand Two Hundred Ninety-Three Only',
    'Authorised signatory',
  ];
  assert.deepEqual(
    expectedParts.filter((part) => !text.includes(part)),
    [],
  );
});

test('an inter-state invoice does not mention CGST or SGST', () => {
  assert.doesNotMatch(getDocumentText({ isIntraState: false }), /[CS]GST/);
});

test('half of the 0.25% rate is not rounded', () => {
  assert.match(getDocumentText({ lines: [buildLine({ gstRateBasisPoints: 25 })] }), /0\.125%/);
});

test("an unregistered shop's bill does not mention tax", () => {
  const shop = buildShopProfile({ registration: 'unregistered', gstin: null });
  assert.doesNotMatch(getDocumentText({ shop, party: null, lines: [buildLine()] }), /GST|tax|Reverse charge/i);
});

test("a line's discount includes its share of the bill discount", () => {
  const overrides = {
    lines: [buildLine({ discountBasisPoints: 1000 })],
    billDiscount: { type: 'amount', amountPaise: 5_00 },
  };
  assert.match(getDocumentText(overrides), /1 pc 100\.00 15\.00 85\.00/);
});

test('payments and other credits lead from the total to the balance due', () => {
  const state = { outstandingPaise: 5000_00, payments: [{ date: '2027-01-10', mode: 'upi', amountPaise: -4000_00 }] };
  assert.match(
    getDocumentText({}, state),
    /Total ₹9,293.00 Paid · UPI · 10 Jan 2027 −₹4,000.00 Other payments and credits −₹293.00 Balance due ₹5,000.00/,
  );
});

test('a paid invoice has no QR code', () => {
  assert.doesNotMatch(getDocumentText({}, { outstandingPaise: 0 }), /Scan to pay/);
});

test("an unpaid purchase does not show the shop's own QR code", () => {
  assert.doesNotMatch(getDocumentText({ type: 'purchase' }), /Scan to pay/);
});

test('a cancelled invoice is stamped', () => {
  assert.match(getDocumentText({}, { isCancelled: true, outstandingPaise: 0 }), /INV-0001 Cancelled/);
});

test('a credit note cites its invoice', () => {
  const citedDocument = { number: 'INV-0042', date: '2026-12-26' };
  assert.match(getDocumentText({ type: 'creditNote', citedDocument }), /Against bill INV-0042 26\/12\/2026/);
});

test("a customer's statement totals invoices as debits", () => {
  assert.match(getText(createStatementPage(STATEMENT, LETTERHEAD)), /Total 18,000.00 16,000.00 3,200.00/);
});

test("a supplier's statement totals bills as credits", () => {
  const statement = { ...STATEMENT, party: buildParty({ type: 'supplier' }) };
  assert.match(getText(createStatementPage(statement, LETTERHEAD)), /Total 16,000.00 18,000.00 3,200.00/);
});

test('a statement whose closing balance is out of date has no QR code', () => {
  const statement = { ...STATEMENT, party: buildParty({ balancePaise: 0 }) };
  assert.doesNotMatch(getText(createStatementPage(statement, LETTERHEAD)), /Scan to pay/);
});

test('labels start at the chosen position and continue on the next sheet', () => {
  const page = createLabelPage([{ label: buildLabel(), copyCount: 2 }], { ...LABEL_OPTIONS, startIndex: 64 });
  assert.deepEqual(page.body.html.match(/sheet|left: [^"]+/g), [
    'sheet',
    'left: 167.1mm; top: 265.3mm',
    'sheet',
    'left: 4.7mm; top: 10.9mm',
  ]);
});

test("a label's price includes GST", () => {
  assert.equal(
    buildLabel({ salePricePaise: 100_00, gstRateBasisPoints: 1800, taxInclusive: false }).pricePaise,
    118_00,
  );
});

const TEXT = '"></style></title><script>';
const shop = buildShopProfile({ name: TEXT, address: TEXT, terms: TEXT, bankDetails: TEXT });
const party = buildParty({ name: TEXT, address: TEXT });
const document = buildDocument({ shop, party, notes: TEXT, vehicleNumber: TEXT, lines: [buildLine({ name: TEXT })] });
const table = { title: TEXT, columns: [{ title: TEXT, kind: 'text' }], rows: [[TEXT]] };
const PAGES_WITH_MARKUP = {
  document: createDocumentPage(withoutPayments(document), LETTERHEAD),
  receipt: createReceiptPage(createDocumentReceipt(document, { paperWidth: 80, language: 'en' }), TEXT),
  statement: createStatementPage({ ...STATEMENT, party }, { shop, language: 'en' }),
  label: createLabelPage([{ label: buildLabel({ name: TEXT, barcode: TEXT }), copyCount: 1 }], LABEL_OPTIONS),
  table: createTablePage(LETTERHEAD, { heading: TEXT, reference: TEXT, tables: [table] }),
};

for (const [name, page] of Object.entries(PAGES_WITH_MARKUP)) {
  test(`markup in user text stays text on a ${name} page`, async () => {
    assert.doesNotMatch(await renderHtmlPage(page, async () => ''), /<script/i);
  });
}
