import {
  addToDate,
  businessDateSchema,
  formatDate,
  formatDayAndMonth,
  getFinancialYearRange,
  getPeriodRange,
  type BusinessDate,
  type DateRange,
  type Language,
} from '@pos/domain';
import { z } from 'zod';

export const DATE_PRESETS = [
  'today',
  'thisWeek',
  'thisMonth',
  'lastMonth',
  'thisQuarter',
  'lastQuarter',
  'thisFinancialYear',
  'lastFinancialYear',
] as const;
export type DatePreset = (typeof DATE_PRESETS)[number];

const PRESET_RANGES: Record<DatePreset, (today: BusinessDate) => DateRange> = {
  today: (today) => ({ startDate: today, endDate: today }),
  thisWeek: (today) => getPeriodRange(today, 'week'),
  thisMonth: (today) => getPeriodRange(today, 'month'),
  lastMonth: (today) => getPeriodRange(addToDate(today, { months: -1 }), 'month'),
  thisQuarter: (today) => getPeriodRange(today, 'quarter'),
  lastQuarter: (today) => getPeriodRange(addToDate(today, { months: -3 }), 'quarter'),
  thisFinancialYear: getFinancialYearRange,
  lastFinancialYear: (today) => getFinancialYearRange(addToDate(today, { years: -1 })),
};

export function getPresetRange(preset: DatePreset, today: BusinessDate): DateRange {
  return PRESET_RANGES[preset](today);
}

export function findPreset(range: DateRange, today: BusinessDate): DatePreset | undefined {
  return DATE_PRESETS.find((preset) => {
    const { startDate, endDate } = getPresetRange(preset, today);
    return startDate === range.startDate && endDate === range.endDate;
  });
}

/** "9 Jan" in the year of `referenceDate`, and "26 Dec 2026" in another. */
export function formatShortDate(date: BusinessDate, referenceDate: BusinessDate, language: Language): string {
  return date.slice(0, 4) === referenceDate.slice(0, 4)
    ? formatDayAndMonth(date, language)
    : formatDate(date, language);
}

/** "4 Jan – 10 Jan 2027" */
export function formatDateRange({ startDate, endDate }: DateRange, language: Language): string {
  const endText = formatDate(endDate, language);
  return startDate === endDate ? endText : `${formatShortDate(startDate, endDate, language)} – ${endText}`;
}

const dateRangeSchema = z
  .object({ startDate: businessDateSchema, endDate: businessDateSchema })
  .refine((range) => range.startDate <= range.endDate);

/** Reads `startDate` and `endDate` from route parameters. Returns null unless they form a range. */
export function parseDateRange(parameters: object): DateRange | null {
  return dateRangeSchema.safeParse(parameters).data ?? null;
}
