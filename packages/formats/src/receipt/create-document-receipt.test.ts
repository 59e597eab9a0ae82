import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sumBy } from '@pos/domain';
import { buildDocument, buildLine, buildParty, buildShopProfile } from '@pos/domain/testing';
import * as fc from 'fast-check';
import { createDocumentReceipt } from './create-document-receipt.ts';
import { COLUMN_COUNTS } from './receipt.ts';
import { countColumns } from './wrap-text.ts';

function listRows(document, options) {
  const { blocks } = createDocumentReceipt(document, { paperWidth: 58, language: 'en', ...options });
  return blocks.filter((block) => block.type === 'row');
}

const getText = (document, options) =>
  listRows(document, options)
    .map((row) => row.cells.map((cell) => cell.text).join(' '))
    .join('\n');
const TAXED_LINES = [buildLine({ gstRateBasisPoints: 1800, hsn: '0902' })];

test('every row fills the paper and no text overflows its cell', () => {
  const lineArbitrary = fc.record({
    name: fc.string({ unit: 'grapheme', minLength: 1, maxLength: 120, size: 'max' }),
    unitPricePaise: fc.nat(1_00_00_000_00),
    quantityMilli: fc.nat(50_000),
    gstRateBasisPoints: fc.constantFrom(0, 25, 1800),
  });
  const property = fc.property(
    fc.array(lineArbitrary, { minLength: 1 }),
    fc.constantFrom(58, 80),
    (lines, paperWidth) =>
      listRows(buildDocument({ lines: lines.map(buildLine) }), { paperWidth }).every(
        ({ cells }) =>
          sumBy(cells, (cell) => cell.columnCount) === COLUMN_COUNTS[paperWidth] &&
          cells.every((cell) => countColumns(cell.text) <= cell.columnCount),
      ),
  );
  return fc.assert(property, { seed: 58 });
});

test('a control character in a name becomes a space', () => {
  assert.match(getText(buildDocument({ lines: [buildLine({ name: 'Tea\x1b@' })] })), /^Tea @$/m);
});

test('the 58 mm receipt shows the HSN', () => {
  assert.match(getText(buildDocument({ lines: TAXED_LINES })), /HSN 0902 GST 18%/);
});

test('a line without an HSN shows its rate on a 58 mm receipt with several rates', () => {
  const lines = [buildLine({ name: 'Soap', gstRateBasisPoints: 500 }), ...TAXED_LINES];
  assert.match(getText(buildDocument({ lines })), /^Soap\n +GST 5%$/m);
});

test('a registered buyer’s receipt has the reverse-charge flag and a signature line', () => {
  const invoice = buildDocument({
    lines: TAXED_LINES,
    shop: buildShopProfile({ gstin: '23ABCPT1234K1ZT' }),
    party: buildParty({ gstin: '23AAXFR5678M1Z5' }),
  });
  assert.match(getText(invoice), /Reverse charge No\nAuthorised signatory _+/);
});

test('an inter-state receipt has an IGST column in place of CGST and SGST', () => {
  assert.match(getText(buildDocument({ lines: TAXED_LINES, isIntraState: false })), /^GST Taxable IGST$/m);
});

test('a shop in Chandigarh prints UTGST', () => {
  assert.match(
    getText(buildDocument({ lines: TAXED_LINES, shop: buildShopProfile({ stateCode: '04' }) })),
    /UTGST 9.00/,
  );
});

test("a composition shop's receipt starts with the declaration", () => {
  assert.match(
    getText(buildDocument({ shop: buildShopProfile({ registration: 'composition' }) })),
    /^Composition taxable person/,
  );
});

test('a credit receipt shows the previous and the new balance', () => {
  const invoice = buildDocument({ party: buildParty(), previousBalancePaise: 50_00 });
  assert.match(getText(invoice), /Previous balance 50.00\nNew balance 150.00/);
});

test('a reprint asks only for what is still unpaid', () => {
  assert.match(getText(buildDocument(), { outstandingPaise: 40_00 }), /Due on this bill 40.00/);
});

test('a cancelled invoice is marked', () => {
  assert.match(getText(buildDocument(), { isCancelled: true }), /CANCELLED/);
});

test('a cancelled invoice does not ask for payment', () => {
  assert.doesNotMatch(getText(buildDocument(), { isCancelled: true }), /Scan to pay/);
});

test("a corrected copy shows the original's payment", () => {
  assert.match(getText(buildDocument({ carriedPaymentPaise: 70_00 })), /Paid 70.00\nOn credit 30.00/);
});

test('a return cites its invoice', () => {
  const note = buildDocument({ type: 'return', citedDocument: { number: 'INV-0042', date: '2026-12-26' } });
  assert.match(getText(note), /Against bill INV-0042 26\/12\/2026/);
});

test('a return shows its refund', () => {
  const note = buildDocument({ type: 'return', payments: [{ kind: 'refund', mode: 'cash', amountPaise: 100_00 }] });
  assert.match(getText(note), /Refund \(Cash\) 100.00/);
});

test('tax amounts that are too wide for their columns each get a labelled row', () => {
  const lines = [buildLine({ gstRateBasisPoints: 1800, unitPricePaise: 1_00_000_00 })];
  assert.match(getText(buildDocument({ lines })), /GST 18%\n Taxable 1,00,000.00\n CGST 9,000.00\n SGST 9,000.00/);
});

test('the rates of CGST and SGST are stated', () => {
  assert.match(getText(buildDocument({ lines: TAXED_LINES })), /^18% = CGST 9% \+ SGST 9%$/m);
});
