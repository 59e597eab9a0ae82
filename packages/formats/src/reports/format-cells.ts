import {
  BASIS_POINTS_PER_WHOLE,
  formatAmount,
  formatNumericDate,
  formatPercent,
  formatQuantity,
  formatRupees,
  groupDigits,
  MILLI_PER_UNIT,
  PAISE_PER_RUPEE,
  REPORT_COLUMN_KINDS,
  type Language,
  type ReportCells,
  type ReportColumn,
  type ReportColumnKind,
  type ReportTotals,
} from '@pos/domain';
import type { LabelledValue } from '../labels/document-references.ts';
import { DOCUMENT_LABELS } from '../labels/index.ts';
import type { SpreadsheetCell } from '../spreadsheet/index.ts';
import { REPORT_LABELS } from './labels/index.ts';

export interface ReportLocale {
  language: Language;
  /** Translates the name of an expense category. */
  formatCategory?: (category: string) => string;
}

const NUMBER_FORMATS: Partial<Record<ReportColumnKind, { divisor: number; formatNumber: (value: number) => string }>> =
  {
    count: { divisor: 1, formatNumber: (count) => groupDigits(String(count)) },
    amount: { divisor: PAISE_PER_RUPEE, formatNumber: formatAmount },
    quantity: { divisor: MILLI_PER_UNIT, formatNumber: formatQuantity },
    percent: { divisor: BASIS_POINTS_PER_WHOLE / 100, formatNumber: formatPercent },
  };

export function isNumericColumn(column: ReportColumn): boolean {
  return REPORT_COLUMN_KINDS[column] in NUMBER_FORMATS;
}

/** "Taxable ₹" */
export function getColumnTitle(column: ReportColumn, language: Language): string {
  const title = REPORT_LABELS[language].columns[column];
  return REPORT_COLUMN_KINDS[column] === 'amount' ? `${title} ₹` : title;
}

function translateCell(column: ReportColumn, value: string | null | undefined, locale: ReportLocale): string {
  if (value === undefined) return '';
  const nullTexts: Partial<Record<ReportColumn, string>> = REPORT_LABELS[locale.language].nullCells;
  if (value === null) return nullTexts[column] ?? '';
  if (column === 'category') return locale.formatCategory?.(value) ?? value;
  const { titles, paymentModes } = DOCUMENT_LABELS[locale.language];
  const codeNames: Partial<Record<ReportColumn, Record<string, string>>> = {
    documentType: titles,
    paymentMode: paymentModes,
  };
  return codeNames[column]?.[value] ?? value;
}

/** Returns the text of a cell on the screen and in the PDF. */
export function formatCell(cells: ReportCells, column: ReportColumn, locale: ReportLocale): string {
  const value = cells[column];
  const kind = REPORT_COLUMN_KINDS[column];
  if (typeof value === 'number') return NUMBER_FORMATS[kind]?.formatNumber(value) ?? String(value);
  return kind === 'date' && value ? formatNumericDate(value) : translateCell(column, value, locale);
}

/** Numbers stay numbers, and dates stay `YYYY-MM-DD`, which a spreadsheet reads the same in every region. */
export function getSpreadsheetCell(cells: ReportCells, column: ReportColumn, locale: ReportLocale): SpreadsheetCell {
  const value = cells[column];
  if (typeof value !== 'number') return translateCell(column, value, locale);
  return value / (NUMBER_FORMATS[REPORT_COLUMN_KINDS[column]]?.divisor ?? 1);
}

/** Like `formatCell`, for a value that has no column title above it and so needs its rupee sign. */
export function formatFigure(cells: ReportCells, column: ReportColumn, locale: ReportLocale): string {
  const value = cells[column];
  const isAmount = typeof value === 'number' && REPORT_COLUMN_KINDS[column] === 'amount';
  return isAmount ? formatRupees(value) : formatCell(cells, column, locale);
}

/** Omits the totals that are zero or unknown. */
export function listFigures(
  totals: ReportTotals,
  columns: readonly ReportColumn[],
  language: Language,
): LabelledValue[] {
  return columns
    .filter((column) => totals[column])
    .map((column) => ({
      label: REPORT_LABELS[language].columns[column],
      value: formatFigure(totals, column, { language }),
    }));
}
