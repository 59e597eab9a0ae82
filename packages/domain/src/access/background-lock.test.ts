import assert from 'node:assert/strict';
import { test } from 'node:test';
import { shouldLockOnResume } from './background-lock.ts';

for (const [title, wallClockSeconds, monotonicSeconds, isLockExpected] of [
  ['just under the timeout', 299, 299, false],
  ['at the timeout', 300, 300, true],
  ['after a short sleep', 200, 10, false],
  ['after a long sleep', 3600, 10, true],
  ['after a one-second correction of the clock', 59, 60, false],
  ['with the clock set back to hide an hour', 60, 3600, true],
  ['with the clock set back to before the app was left', -60, 10, true],
] as const) {
  test(`resuming ${title} ${isLockExpected ? 'locks' : 'does not lock'}`, () => {
    const duration = { wallClockMs: wallClockSeconds * 1000, monotonicMs: monotonicSeconds * 1000 };
    assert.equal(shouldLockOnResume(duration, 5), isLockExpected);
  });
}
