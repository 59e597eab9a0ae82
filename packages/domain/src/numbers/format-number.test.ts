import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatCompactAmount, formatQuantity, formatRupees } from './format-number.ts';

test('rupees use Indian digit grouping', () => {
  assert.deepEqual([999_00, 1_000_00, 1_00_000_00, 12_34_56_789_00].map(formatRupees), [
    '₹999',
    '₹1,000',
    '₹1,00,000',
    '₹12,34,56,789',
  ]);
});

test('paise appear only when they are not zero', () => {
  assert.deepEqual([0, 5, 106_20].map(formatRupees), ['₹0', '₹0.05', '₹106.20']);
});

test('the minus sign precedes the rupee sign', () => {
  assert.equal(formatRupees(-11_80), '−₹11.80');
});

test('a quantity has no trailing zeros in its fraction', () => {
  assert.deepEqual([0, 500, 10_000, 1_250_500].map(formatQuantity), ['0', '0.5', '10', '1,250.5']);
});

test('compact amounts use thousands, lakhs and crores', () => {
  assert.deepEqual([950_00, 18_420_00, 2_50_000_00, 1_00_00_000_00].map(formatCompactAmount), [
    '950',
    '18.4k',
    '2.5L',
    '1Cr',
  ]);
});
