import {
  formatDate,
  formatPeriod,
  isAllDates,
  REPORT_COLUMN_KINDS,
  type Language,
  type ReportColumn,
  type ReportRequest,
  type ReportRow,
  type ReportTotals,
} from '@pos/domain';
import { createTablePage, type HtmlPage, type Letterhead, type TableColumn } from '../html/index.ts';
import { formatCell, getColumnTitle, isNumericColumn, listFigures } from './format-cells.ts';
import { REPORT_LABELS } from './labels/index.ts';
import type { ReportContent } from './write-report-csv.ts';

/** The phone lays out a whole PDF in memory. */
export const MAX_PDF_ROW_COUNT = 2000;
const MAX_PORTRAIT_COLUMN_COUNT = 8;

/** A report of all dates is named after the day on which it was made. */
export function formatReportPeriod({ range, today, language }: ReportRequest): string {
  return isAllDates(range) ? formatDate(today, language) : formatPeriod(range, language);
}

export function createReportColumn(column: ReportColumn, language: Language): TableColumn {
  const title = getColumnTitle(column, language).replace(' ₹', '\u00A0₹');
  if (isNumericColumn(column)) return { title, kind: 'number' };
  return { title, kind: REPORT_COLUMN_KINDS[column] === 'text' ? 'text' : 'code' };
}

async function readFirstRows(batches: AsyncIterable<ReportRow[]>) {
  const rows: ReportRow[] = [];
  for await (const batch of batches) {
    rows.push(...batch);
    if (rows.length > MAX_PDF_ROW_COUNT) return { rows: rows.slice(0, MAX_PDF_ROW_COUNT), isTruncated: true };
  }
  return { rows, isTruncated: false };
}

export async function createReportPage(
  letterhead: Letterhead,
  request: ReportRequest,
  { definition, batches, totals, ...locale }: ReportContent & { totals: ReportTotals },
): Promise<HtmlPage> {
  const { columns, headline, figures } = definition;
  const labels = REPORT_LABELS[locale.language];
  const { rows, isTruncated } = await readFirstRows(batches);
  const page = createTablePage(letterhead, {
    heading: labels.titles[request.name],
    reference: formatReportPeriod(request),
    summary: listFigures(totals, [headline, ...figures], locale.language),
    tables: [
      {
        title: isTruncated ? labels.describeRowLimit(MAX_PDF_ROW_COUNT) : undefined,
        columns: columns.map((column) => ({
          ...createReportColumn(column, locale.language),
          isBold: column === headline,
        })),
        rows: rows.map(({ cells }) => columns.map((column) => formatCell(cells, column, locale))),
        totalRow: columns.map((column, index) => (index === 0 ? labels.total : formatCell(totals, column, locale))),
      },
    ],
  });
  if (columns.length <= MAX_PORTRAIT_COLUMN_COUNT) return page;
  return { ...page, size: { ...page.size, width: page.size.height, height: page.size.width } };
}
