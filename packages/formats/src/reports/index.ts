export { createReportPage, formatReportPeriod } from './create-report-page.ts';
export {
  formatCell,
  formatFigure,
  getColumnTitle,
  isNumericColumn,
  listFigures,
  type ReportLocale,
} from './format-cells.ts';
export * from './labels/index.ts';
export * from './write-report-csv.ts';
