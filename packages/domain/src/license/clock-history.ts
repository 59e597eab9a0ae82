import { addToDate, countDaysBetween, type BusinessDate } from '../dates/index.ts';

const MAX_TRUSTED_JUMP_DAY_COUNT = 60;

export interface ClockHistory {
  lastObservedDate: BusinessDate;
  /** License days are counted from this date when the clock shows an earlier one. */
  latestTrustedDate: BusinessDate;
}

/**
 * A forward jump of more than 60 days may be a wrong clock, so it is trusted only once the clock has gone on
 * to another date from there. Correcting the clock before that costs no license days.
 */
export function updateClockHistory(history: ClockHistory | null, today: BusinessDate): ClockHistory {
  if (!history) return { lastObservedDate: today, latestTrustedDate: today };
  if (today === history.lastObservedDate) return history;
  const elapsedDayCount = countDaysBetween(history.lastObservedDate, today);
  // Days also pass on a clock that was set back and left there.
  if (elapsedDayCount === 1 && today < history.latestTrustedDate)
    return { lastObservedDate: today, latestTrustedDate: addToDate(history.latestTrustedDate, { days: 1 }) };

  const isTrusted = elapsedDayCount <= MAX_TRUSTED_JUMP_DAY_COUNT && today > history.latestTrustedDate;
  return { lastObservedDate: today, latestTrustedDate: isTrusted ? today : history.latestTrustedDate };
}

/** Returns whether `today` is before the latest trusted date, or too far after it to be trusted. */
export function isClockSuspect(history: ClockHistory | null, today: BusinessDate): boolean {
  return updateClockHistory(history, today).latestTrustedDate !== today;
}
