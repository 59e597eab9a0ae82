import type { BusinessDate, DateRange } from '../dates/index.ts';
import type { Language } from '../language.ts';
import type { PeriodUnit } from './periods.ts';
import type { Expense } from '../records/index.ts';
import type { ReportCells, ReportTotals } from './report-columns.ts';
import type { ReportName } from './report-definitions.ts';

/** The range of a dues report that includes opening balances, which precede every bill. */
export const ALL_DATES: DateRange = { startDate: '0001-01-01', endDate: '9999-12-31' };

export function isAllDates(range: DateRange): boolean {
  return range.startDate === ALL_DATES.startDate;
}

export interface ReportRequest {
  name: ReportName;
  range: DateRange;
  today: BusinessDate;
  /** The language of periods, units and pack sizes in the rows. */
  language: Language;
  /** Limits the expense reports. */
  category?: string;
}

/** Selects lines of sales. An empty `hsn` means no HSN, and an empty `productId` means custom items. */
export interface SalesLineFilter {
  hsn?: string;
  gstRateBasisPoints?: number;
  productId?: string;
}

/** What a row was summed from. */
export type ReportLink =
  | { type: 'document' | 'party' | 'stock'; id: string }
  | { type: 'expense'; expense: Omit<Expense, 'formatVersion' | 'approvals'> }
  | { type: 'lines'; filter: SalesLineFilter }
  | { type: 'report'; name: ReportName; range: DateRange; category?: string };

export interface ReportRow {
  key: string;
  cells: ReportCells;
  link: ReportLink | null;
}

export interface ReportChart {
  unit: PeriodUnit;
  /** `otherRatesPaise` is the part of `amountPaise` that is not at the first of `gstRates`. */
  bars: { range: DateRange; amountPaise: number; otherRatesPaise?: number }[];
  /** In a chart of tax: the rates in basis points, from the one that collected the most. */
  gstRates?: number[];
}

export interface ReportOverview {
  totals: ReportTotals;
  chart?: ReportChart;
}
