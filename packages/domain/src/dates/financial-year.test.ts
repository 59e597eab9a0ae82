import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getBusinessDate } from './business-date.ts';
import { getFinancialYear } from './financial-year.ts';

test('the financial year changes on 1 April', () => {
  assert.deepEqual(['2027-03-31', '2027-04-01'].map(getFinancialYear), ['2026-27', '2027-28']);
});

test('19:00 UTC on 31 March is already 1 April in India', () => {
  assert.equal(getBusinessDate(Date.parse('2027-03-31T19:00:00Z')), '2027-04-01');
});
