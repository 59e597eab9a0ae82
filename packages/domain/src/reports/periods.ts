import {
  addToDate,
  getFinancialYearRange,
  getPeriodRange,
  type BusinessDate,
  type DateRange,
  countDaysBetween,
} from '../dates/index.ts';

/** A `week` is seven days from any date, and a `year` is a financial year. */
export type PeriodUnit = 'day' | 'week' | 'month' | 'quarter' | 'year';

/** Each limit gives a chart at most seven bars. */
const MAX_CHART_DAY_COUNTS = [
  ['day', 7],
  ['week', 49],
  ['month', 180],
  ['quarter', 540],
] as const;
const MAX_DAILY_ROW_COUNT = 62;

export function getPeriod(date: BusinessDate, unit: PeriodUnit): DateRange {
  if (unit === 'day') return { startDate: date, endDate: date };
  if (unit === 'week') return { startDate: date, endDate: addToDate(date, { days: 6 }) };
  return unit === 'year' ? getFinancialYearRange(date) : getPeriodRange(date, unit);
}

/** Returns consecutive periods that cover `range` exactly, so the first and the last can be partial. */
export function splitRange(range: DateRange, unit: PeriodUnit): DateRange[] {
  const periods: DateRange[] = [];
  let { startDate } = range;
  while (startDate <= range.endDate) {
    const { endDate } = getPeriod(startDate, unit);
    periods.push({ startDate, endDate: endDate < range.endDate ? endDate : range.endDate });
    startDate = addToDate(endDate, { days: 1 });
  }
  return periods;
}

export function isWholePeriod(range: DateRange, unit: PeriodUnit): boolean {
  const { startDate, endDate } = getPeriod(range.startDate, unit);
  return startDate === range.startDate && endDate === range.endDate;
}

export function isInRange(date: BusinessDate, { startDate, endDate }: DateRange): boolean {
  return startDate <= date && date <= endDate;
}

function countDays({ startDate, endDate }: DateRange): number {
  return countDaysBetween(startDate, endDate) + 1;
}

export function getChartUnit(range: DateRange): PeriodUnit {
  const dayCount = countDays(range);
  return MAX_CHART_DAY_COUNTS.find(([, maxDayCount]) => dayCount <= maxDayCount)?.[0] ?? 'year';
}

/** Returns the period of one row in a report by date. */
export function getRowUnit(range: DateRange): PeriodUnit {
  return countDays(range) <= MAX_DAILY_ROW_COUNT ? 'day' : 'month';
}
