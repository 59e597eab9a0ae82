import type { BusinessDate, DateRange } from './business-date.ts';

function getStartYear(date: BusinessDate): number {
  const year = Number(date.slice(0, 4));
  return date >= `${year}-04-01` ? year : year - 1;
}

/** Returns the April–March year that contains `date`, as "2026-27". */
export function getFinancialYear(date: BusinessDate): string {
  const startYear = getStartYear(date);
  return `${startYear}-${String(startYear + 1).slice(2)}`;
}

export function getFinancialYearRange(date: BusinessDate): DateRange {
  const startYear = getStartYear(date);
  return { startDate: `${startYear}-04-01`, endDate: `${startYear + 1}-03-31` };
}
