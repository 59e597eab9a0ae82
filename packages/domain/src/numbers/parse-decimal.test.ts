import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { formatRupees } from './format-number.ts';
import { parseDecimal } from './parse-decimal.ts';

for (const [text, value] of Object.entries({
  '1,200': 1200_00,
  '1,00,000.50': 1_00_000_50,
  '100,000': 1_00_000_00,
  '₹ 50': 50_00,
  'Rs. 50/-': 50_00,
  '१२०.५': 120_50,
  '.5': 50,
  '19.990': 19_99,
  '-5': -5_00,
})) {
  test(`"${text}" is ${value} paise`, () => assert.deepEqual(parseDecimal(text, 2), { isValid: true, value }));
}

for (const text of ['', '.', 'abc', '1,5', '0,500', '1.2.3', '1e3', '12 34']) {
  test(`"${text}" is not a number`, () => assert.equal(parseDecimal(text, 2).errorCode, 'notANumber'));
}

test('a third decimal is refused and not rounded', () => {
  assert.equal(parseDecimal('1.005', 2).errorCode, 'tooManyDecimals');
});

test('every formatted amount parses back to itself', () =>
  fc.assert(
    fc.property(fc.maxSafeInteger(), (amountPaise) => parseDecimal(formatRupees(amountPaise), 2).value === amountPaise),
    { seed: 1 },
  ));
