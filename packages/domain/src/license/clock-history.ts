import { addToDate, convertToIndiaTime, countDaysBetween, getBusinessDate, type BusinessDate } from '../dates/index.ts';

const MAX_TRUSTED_JUMP_DAY_COUNT = 60;
/** An hour of the day that is this much earlier than the last observed one means that a night has passed. */
const MIN_NIGHT_HOUR_DROP = 4;

export interface ClockReading {
  date: BusinessDate;
  /** From 0 to 23. */
  hour: number;
}

export interface ClockHistory {
  lastReading: ClockReading;
  /** License days are counted from this date when the clock shows an earlier one. */
  latestTrustedDate: BusinessDate;
}

export function getClockReading(timestamp: number): ClockReading {
  return { date: getBusinessDate(timestamp), hour: convertToIndiaTime(timestamp).hour };
}

/** Detects a day on a clock that was set back: once and left there, or again every morning. */
function hasHiddenDayPassed({ lastReading, latestTrustedDate }: ClockHistory, { date, hour }: ClockReading): boolean {
  const elapsedDayCount = countDaysBetween(lastReading.date, date);
  if (date > latestTrustedDate || Math.abs(elapsedDayCount) > MAX_TRUSTED_JUMP_DAY_COUNT) return false;
  return lastReading.hour - hour >= MIN_NIGHT_HOUR_DROP || (elapsedDayCount === 1 && date < latestTrustedDate);
}

/**
 * A forward jump of more than 60 days may be a wrong clock, so it is trusted only once the clock has gone on
 * to another date from there. Correcting the clock before that costs no license days.
 */
function getTrustedDate(history: ClockHistory, reading: ClockReading): BusinessDate {
  const { lastReading, latestTrustedDate } = history;
  if (hasHiddenDayPassed(history, reading)) return addToDate(latestTrustedDate, { days: 1 });
  const elapsedDayCount = countDaysBetween(lastReading.date, reading.date);
  const isTrusted = elapsedDayCount !== 0 && elapsedDayCount <= MAX_TRUSTED_JUMP_DAY_COUNT;
  return isTrusted && reading.date > latestTrustedDate ? reading.date : latestTrustedDate;
}

/** Returns `history` itself when `reading` equals its last one. */
export function updateClockHistory(history: ClockHistory | null, reading: ClockReading): ClockHistory {
  if (!history) return { lastReading: reading, latestTrustedDate: reading.date };
  if (reading.date === history.lastReading.date && reading.hour === history.lastReading.hour) return history;
  return { lastReading: reading, latestTrustedDate: getTrustedDate(history, reading) };
}

/** Returns whether `today` is before the latest trusted date, or too far after it to be trusted. */
export function isClockSuspect(history: ClockHistory | null, today: BusinessDate): boolean {
  return history !== null && getTrustedDate(history, { ...history.lastReading, date: today }) !== today;
}
