import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatAmount, formatRupees, MAX_AMOUNT_PAISE } from '@pos/domain';
import * as fc from 'fast-check';
import { parseSignedAmount } from './cell-parsers.ts';
import { createRupeesCell } from './export-columns.ts';

const amountArbitrary = fc.integer({ min: -MAX_AMOUNT_PAISE, max: MAX_AMOUNT_PAISE });

for (const [notation, formatCell] of Object.entries({
  'an exported cell': (amountPaise) => String(createRupeesCell(amountPaise)),
  'rupees with Indian grouping': formatRupees,
  'accounting brackets': (amountPaise) =>
    amountPaise < 0 ? `(${formatAmount(-amountPaise)})` : formatAmount(amountPaise),
})) {
  test(`any amount is read from ${notation}`, () => {
    const property = fc.property(amountArbitrary, (amountPaise) => {
      assert.equal(parseSignedAmount(formatCell(amountPaise)), amountPaise);
    });
    fc.assert(property, { seed: 1 });
  });
}
