import { DateTime, FixedOffsetZone, type DurationLike } from 'luxon';

/** A calendar date in India, as `YYYY-MM-DD`. The text order is the date order. */
export type BusinessDate = string;

/** Both ends are inclusive. */
export interface DateRange {
  startDate: BusinessDate;
  endDate: BusinessDate;
}

// Asia/Kolkata has no daylight saving time. A fixed offset avoids an Intl call for each conversion.
const INDIA_OFFSET_MINUTES = 330;
const INDIA_OPTIONS = { zone: FixedOffsetZone.instance(INDIA_OFFSET_MINUTES), locale: 'en-US' };

export function parseBusinessDate(date: BusinessDate): DateTime<true> {
  const dateTime = DateTime.fromISO(date, INDIA_OPTIONS);
  if (!dateTime.isValid) throw new RangeError(`date must be YYYY-MM-DD, received "${date}"`);
  return dateTime;
}

export function convertToIndiaTime(timestamp: number): DateTime<true> {
  const dateTime = DateTime.fromMillis(timestamp, INDIA_OPTIONS);
  if (!dateTime.isValid) throw new RangeError(`timestamp ${timestamp} is out of range`);
  return dateTime;
}

/** Every command calls this, so it avoids the cost of creating a luxon `DateTime`. */
export function getBusinessDate(timestamp: number): BusinessDate {
  return new Date(timestamp + INDIA_OFFSET_MINUTES * 60_000).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

export function addToDate(date: BusinessDate, duration: DurationLike): BusinessDate {
  return parseBusinessDate(date).plus(duration).toISODate();
}

/** Returns a negative count when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: BusinessDate, endDate: BusinessDate): number {
  return parseBusinessDate(endDate).diff(parseBusinessDate(startDate), 'days').days;
}

/** Returns the week (from Monday), month or quarter that contains `date`. */
export function getPeriodRange(date: BusinessDate, period: 'week' | 'month' | 'quarter'): DateRange {
  const dateTime = parseBusinessDate(date);
  return { startDate: dateTime.startOf(period).toISODate(), endDate: dateTime.endOf(period).toISODate() };
}

/** Returns `YYYY-MM`. */
export function getMonth(date: BusinessDate): string {
  return date.slice(0, 7);
}
