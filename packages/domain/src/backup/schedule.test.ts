import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findRecentExternalCopy, isBackupDue } from './schedule.ts';

const CREATED_AT = Date.parse('2027-01-09T23:50:00+05:30');
const MINUTE_MS = 60_000;

function buildLog(overrides = {}) {
  return [{ createdAt: CREATED_AT, target: 'local', failureReason: null, isExported: false, ...overrides }];
}

const isDueAfter = (log, minuteCount) =>
  isBackupDue({ schedule: 'daily', log, shopCreatedAt: 0 }, CREATED_AT + minuteCount * MINUTE_MS);

test('a daily backup is due at midnight in India', () => {
  assert.deepEqual(
    [9, 10].map((minuteCount) => isDueAfter(buildLog(), minuteCount)),
    [false, true],
  );
});

test('a failed backup is tried again after an hour', () => {
  const log = buildLog({ failureReason: 'storageFull' });
  assert.deepEqual(
    [59, 60].map((minuteCount) => isDueAfter(log, minuteCount)),
    [false, true],
  );
});

test('an upload counts as an external copy for seven days', () => {
  const log = buildLog({ target: 'drive' });
  assert.deepEqual(
    ['2027-01-15', '2027-01-16'].map((today) => findRecentExternalCopy(log, today)),
    [log[0], undefined],
  );
});

test('a failed upload is not an external copy', () => {
  assert.equal(
    findRecentExternalCopy(buildLog({ target: 'drive', failureReason: 'driveFull' }), '2027-01-09'),
    undefined,
  );
});
