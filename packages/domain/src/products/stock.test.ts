import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatStock } from './stock.ts';

const product = { unit: 'piece', bulkUnit: { unit: 'carton', conversionFactor: 24, salePricePaise: null } };

for (const [stockMilli, expectedText] of [
  [77_000, '3 cartons + 5 pcs'],
  [24_000, '1 carton'],
  [5000, '5 pcs'],
  [-30_000, '-30 pcs'],
]) {
  test(`${stockMilli} thousandths read "${expectedText}"`, () => {
    assert.equal(formatStock(stockMilli, product, 'en'), expectedText);
  });
}
