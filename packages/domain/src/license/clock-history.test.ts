import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isClockSuspect, updateClockHistory } from './clock-history.ts';

/** Each reading is a date, optionally with its hour: "2027-01-09 21". */
function getTrustedDateAfter(readings, license = { isPaid: false }) {
  let history = null;
  for (const [date, hour = '12'] of readings.map((reading) => reading.split(' ')))
    history = updateClockHistory(history, { date, hour: Number(hour) }, license);
  return history.latestTrustedDate;
}

test('setting the clock back keeps the latest date', () => {
  assert.equal(getTrustedDateAfter(['2027-01-09', '2027-02-10', '2027-01-10']), '2027-02-10');
});

test('days pass on a clock that stays set back', () => {
  assert.equal(getTrustedDateAfter(['2027-02-06', '2026-02-06', '2026-02-07', '2026-02-08']), '2027-02-08');
});

test('a clock that is set back a day and corrected costs no day', () => {
  assert.equal(getTrustedDateAfter(['2027-02-06', '2027-02-05', '2027-02-06']), '2027-02-06');
});

test('days pass on a clock that is set back every morning before the app opens', () => {
  const day = ['2027-02-06 9', '2027-02-06 21'];
  assert.equal(getTrustedDateAfter([...day, ...day, ...day]), '2027-02-08');
});

test('days pass on a clock that is set back every morning after the app has seen the new date', () => {
  const nextDay = ['2027-02-07 0', '2027-02-07 9', '2027-02-06 9', '2027-02-06 21'];
  assert.equal(getTrustedDateAfter(['2027-02-06 21', ...nextDay, ...nextDay, ...nextDay]), '2027-02-09');
});

test('a night on a correct clock counts once', () => {
  assert.equal(getTrustedDateAfter(['2027-02-06 21', '2027-02-07 9']), '2027-02-07');
});

test('correcting the time by three hours costs no day', () => {
  assert.equal(getTrustedDateAfter(['2027-02-06 15', '2027-02-06 12']), '2027-02-06');
});

test('a clock that a flat battery reset costs no day once it is corrected', () => {
  assert.equal(getTrustedDateAfter(['2027-02-06 18', '2020-01-01 0', '2027-02-06 19']), '2027-02-06');
});

test('a jump of years is not trusted within its first day', () => {
  assert.equal(getTrustedDateAfter(['2027-01-09 9', '2035-01-01 20', '2035-01-01 21', '2027-01-09 10']), '2027-01-09');
});

test('a jump of years that is corrected is not trusted', () => {
  assert.equal(getTrustedDateAfter(['2027-01-09', '2035-01-01', '2027-01-10']), '2027-01-10');
});

test('a long absence is trusted from the following day', () => {
  assert.equal(getTrustedDateAfter(['2027-01-09', '2027-06-01', '2027-06-02']), '2027-06-02');
});

test('a wrong month costs a paid shop no day once it is corrected', () => {
  assert.equal(getTrustedDateAfter(['2027-01-09', '2027-02-09', '2027-01-09'], { isPaid: true }), '2027-01-09');
});

test('the next day is trusted at once in a paid shop', () => {
  assert.equal(getTrustedDateAfter(['2027-01-31', '2027-02-01', '2027-01-31'], { isPaid: true }), '2027-02-01');
});

test('a night counts when the morning starts with a jump that is not trusted', () => {
  assert.equal(getTrustedDateAfter(['2027-01-30 21', '2027-02-09 9', '2027-01-30 9'], { isPaid: true }), '2027-01-31');
});

for (const [date, isExpected] of [
  ['2027-01-07', true],
  ['2027-01-08', false],
  ['2027-01-12', false],
  ['2027-06-01', true],
]) {
  test(`${date} is ${isExpected ? 'suspect' : 'not suspect'} when 2027-01-09 is trusted`, () => {
    assert.equal(isClockSuspect({ lastReading: { date, hour: 12 }, latestTrustedDate: '2027-01-09' }), isExpected);
  });
}
