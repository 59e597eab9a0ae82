import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildLine, buildProduct } from '../../test/index.ts';
import { setLineUnit, setSaleLineUnit } from './line-units.ts';

const product = buildProduct({
  wholesalePricePaise: 80_00,
  bulkUnit: { unit: 'carton', conversionFactor: 24, salePricePaise: 2200_00 },
});

test('a sale line in cartons takes the carton price', () => {
  assert.partialDeepStrictEqual(setSaleLineUnit(buildLine(), product, true), {
    unit: 'carton',
    conversionFactor: 24,
    listPricePaise: 2200_00,
    unitPricePaise: 2200_00,
  });
});

test('a wholesale line stays wholesale in cartons', () => {
  const line = buildLine({ listPricePaise: 80_00, unitPricePaise: 80_00 });
  assert.equal(setSaleLineUnit(line, product, true).unitPricePaise, 1920_00);
});

test('a purchase line in cartons scales its price', () => {
  const line = buildLine({ listPricePaise: null, unitPricePaise: 70_00 });
  assert.partialDeepStrictEqual(setLineUnit(line, product, true), { listPricePaise: null, unitPricePaise: 1680_00 });
});
