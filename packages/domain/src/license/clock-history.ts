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
  if (Math.abs(elapsedDayCount) > MAX_TRUSTED_JUMP_DAY_COUNT) return false;
  return lastReading.hour - hour >= MIN_NIGHT_HOUR_DROP || (elapsedDayCount === 1 && date < latestTrustedDate);
}

/**
 * A forward jump of more than 60 days, or of several days in a paid shop, may be a wrong clock. It is trusted only once
 * the clock has gone on to another date from there, so correcting the clock before that costs no license days.
 */
function isTrustedChange(lastDate: BusinessDate, date: BusinessDate, isPaid: boolean): boolean {
  const elapsedDayCount = countDaysBetween(lastDate, date);
  return elapsedDayCount !== 0 && elapsedDayCount <= (isPaid ? 1 : MAX_TRUSTED_JUMP_DAY_COUNT);
}

/** Returns `history` itself when `reading` equals its last one. */
export function updateClockHistory(
  history: ClockHistory | null,
  reading: ClockReading,
  { isPaid }: { isPaid: boolean },
): ClockHistory {
  if (!history) return { lastReading: reading, latestTrustedDate: reading.date };
  const { lastReading, latestTrustedDate } = history;
  if (reading.date === lastReading.date && reading.hour === lastReading.hour) return history;
  if (reading.date > latestTrustedDate && isTrustedChange(lastReading.date, reading.date, isPaid))
    return { lastReading: reading, latestTrustedDate: reading.date };
  const days = hasHiddenDayPassed(history, reading) ? 1 : 0;
  return { lastReading: reading, latestTrustedDate: addToDate(latestTrustedDate, { days }) };
}

/** One day before the trusted date is not suspect, because an honest correction can leave that difference for good. */
export function isClockSuspect(history: ClockHistory | null): boolean {
  const dayCount = history ? countDaysBetween(history.latestTrustedDate, history.lastReading.date) : 0;
  return dayCount < -1 || dayCount > MAX_TRUSTED_JUMP_DAY_COUNT;
}
