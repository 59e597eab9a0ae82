export * from './daily-sales.ts';
export * from './gst/filing-problems.ts';
export * from './gst/load-gst-return.ts';
export * from './home-figures.ts';
export * from './list-matching-sales.ts';
export * from './load-report.ts';
export type { ReportCursor } from './sources/report-source.ts';
export * from './summaries/idle-summary-updates.ts';
export { updateSummaries } from './summaries/update-summaries.ts';
