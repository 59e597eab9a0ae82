export * from './matching-bills-screen';
export * from './report-gate';
export { openReportLink } from './report-links';
export { useReportOverview, useReportRequest } from './report-queries';
export * from './report/report-screen';
export * from './reports-screen';
export * from './use-is-report-available';
export * from './use-report-files';
