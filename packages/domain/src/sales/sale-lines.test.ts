import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildLine, buildProduct } from '../../test/index.ts';
import { refreshSaleLine, setLineAmount } from './sale-lines.ts';

const RETAIL = { registration: 'regular', isWholesale: false };

test('₹100 of a product at ₹160 per kg is 625 g', () => {
  assert.equal(setLineAmount(buildLine({ unitPricePaise: 160_00 }), 100_00).quantityMilli, 625);
});

test('a line follows a new catalogue price', () => {
  assert.equal(refreshSaleLine(buildLine(), buildProduct({ salePricePaise: 120_00 }), RETAIL).unitPricePaise, 120_00);
});

test('an overridden price survives a new catalogue price', () => {
  const line = refreshSaleLine(buildLine({ unitPricePaise: 90_00 }), buildProduct({ salePricePaise: 120_00 }), RETAIL);
  assert.equal(line.unitPricePaise, 90_00);
});

test('a wholesale customer gets the wholesale price', () => {
  const line = refreshSaleLine(buildLine(), buildProduct({ wholesalePricePaise: 85_00 }), {
    ...RETAIL,
    isWholesale: true,
  });
  assert.equal(line.unitPricePaise, 85_00);
});
