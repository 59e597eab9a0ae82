import {
  formatDate,
  formatDayAndMonth,
  formatMonthName,
  getFinancialYear,
  getMonth,
  parseBusinessDate,
  type DateRange,
} from '../dates/index.ts';
import type { Language } from '../language.ts';
import { isWholePeriod, type PeriodUnit } from './periods.ts';

/** "9 Jan", "8–14", "Jan", "Jan–Mar" or "2026-27", for the axis of a chart. */
export function formatShortPeriod({ startDate, endDate }: DateRange, unit: PeriodUnit, language: Language): string {
  if (unit === 'day') return formatDayAndMonth(startDate, language);
  if (unit === 'week') return [...new Set([startDate, endDate])].map((date) => parseBusinessDate(date).day).join('–');
  if (unit === 'year') return getFinancialYear(startDate);
  const startText = formatMonthName(startDate, language);
  return getMonth(startDate) === getMonth(endDate) ? startText : `${startText}–${formatMonthName(endDate, language)}`;
}

/** "9 Jan 2027", "Jan 2027", "Jan–Mar 2027", "2026-27" or "4 Jan 2027 – 10 Jan 2027". */
export function formatPeriod(range: DateRange, language: Language): string {
  const { startDate, endDate } = range;
  if (startDate === endDate) return formatDate(startDate, language);
  if (isWholePeriod(range, 'year')) return getFinancialYear(startDate);
  if (isWholePeriod(range, 'month') || isWholePeriod(range, 'quarter'))
    return `${formatShortPeriod(range, 'month', language)} ${parseBusinessDate(startDate).year}`;
  return `${formatDate(startDate, language)} – ${formatDate(endDate, language)}`;
}
