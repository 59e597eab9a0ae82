export type ReportErrorDetails = never;
