import assert from 'node:assert/strict';
import { test } from 'node:test';
import { updateClockHistory } from './clock-history.ts';

const getTrustedDateAfter = (dates) =>
  dates.reduce((history, date) => updateClockHistory(history, date), null).latestTrustedDate;

test('setting the clock back keeps the latest date', () => {
  assert.equal(getTrustedDateAfter(['2027-01-09', '2027-02-10', '2027-01-10']), '2027-02-10');
});

test('days pass on a clock that stays set back', () => {
  assert.equal(getTrustedDateAfter(['2027-02-06', '2026-02-06', '2026-02-07', '2026-02-08']), '2027-02-08');
});

test('a clock that is set back a day and corrected costs no day', () => {
  assert.equal(getTrustedDateAfter(['2027-02-06', '2027-02-05', '2027-02-06']), '2027-02-06');
});

test('a jump of years that is corrected is not trusted', () => {
  assert.equal(getTrustedDateAfter(['2027-01-09', '2035-01-01', '2027-01-10']), '2027-01-10');
});

test('a long absence is trusted from the following day', () => {
  assert.equal(getTrustedDateAfter(['2027-01-09', '2027-06-01', '2027-06-02']), '2027-06-02');
});
