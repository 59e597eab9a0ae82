import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createScanDebouncer } from './scan-debouncer.ts';

test('a code that stays in view is new once', () => {
  const isNewScan = createScanDebouncer();
  const results = [0, 1000, 2000, 3000].map((timestamp) => isNewScan('8900000123483', timestamp));
  assert.deepEqual(results, [true, false, false, false]);
});

test('a code is new again after it has left the view', () => {
  const isNewScan = createScanDebouncer();
  isNewScan('8900000123483', 0);
  assert.equal(isNewScan('8900000123483', 2000), true);
});

test('two codes that alternate in view are each new once', () => {
  const isNewScan = createScanDebouncer();
  const results = ['A1', 'B2', 'A1', 'B2'].map((code, index) => isNewScan(code, index * 100));
  assert.deepEqual(results, [true, true, false, false]);
});
