import {
  getChartUnit,
  getTaxPaise,
  isInRange,
  splitRange,
  sumBy,
  type BusinessDate,
  type DateRange,
  type PeriodUnit,
  type ReportChart,
  type ReportOverview,
  type ReportRequest,
  type ReportRow,
  type TaxAmounts,
} from '@pos/domain';
import { sql } from 'kysely';
import type { Executor, Page } from '../../sql/index.ts';

/** The sort value and the id of the last row of a page. */
export type ReportCursor = readonly [sortValue: string | number, id: string];
export type ReportPage = Page<ReportRow, ReportCursor>;

export interface PageRequest {
  cursor: ReportCursor | null;
  limit: number;
}

export interface ReportSource {
  loadOverview: (executor: Executor, request: ReportRequest) => Promise<ReportOverview>;
  /** A report whose rows do not grow with the history returns them all in one page. */
  loadPage: (executor: Executor, request: ReportRequest, page: PageRequest) => Promise<ReportPage>;
}

export function getNextCursor<Row>(rows: Row[], limit: number, getCursor: (row: Row) => ReportCursor) {
  const lastRow = rows[limit - 1];
  return lastRow === undefined ? null : getCursor(lastRow);
}

/** The keyset condition of a table that is read in the order of `date` and `id`. */
export function isInRangeAfter({ startDate, endDate }: DateRange, cursor: ReportCursor | null) {
  const [date, id] = cursor ?? [startDate, ''];
  return sql<boolean>`(date, id) > (${date}, ${id}) AND date <= ${endDate}`;
}

/** Selects the sum of each of `columns` under its own name. */
export function selectSums(columns: readonly string[]) {
  return sql.raw(columns.map((column) => `sum(${column}) AS ${column}`).join());
}

export function addTaxTotal<Amounts extends TaxAmounts>(amounts: Amounts) {
  return { ...amounts, taxPaise: getTaxPaise(amounts) };
}

/** `totalPaise` must be a total of documents, which unlike a total of lines is rounded. */
export function addRoundOff<Amounts extends TaxAmounts>(amounts: Amounts) {
  const taxPaise = getTaxPaise(amounts);
  return { ...amounts, taxPaise, roundOffPaise: amounts.totalPaise - amounts.taxablePaise - taxPaise };
}

export function groupByPeriod<Day extends { date: BusinessDate }>(days: Day[], range: DateRange, unit: PeriodUnit) {
  return splitRange(range, unit).map((period) => ({ period, days: days.filter((day) => isInRange(day.date, period)) }));
}

export function createChart<Day extends { date: BusinessDate }>(
  allDays: Day[],
  range: DateRange,
  getAmount: (day: Day) => number,
): ReportChart {
  const unit = getChartUnit(range);
  const groups = groupByPeriod(allDays, range, unit);
  return { unit, bars: groups.map(({ period, days }) => ({ range: period, amountPaise: sumBy(days, getAmount) })) };
}
