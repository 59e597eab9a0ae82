export * from './date-labels';
export * from './date-range-chip';
export { formatDateRange, getPresetRange, parseDateRange } from './date-ranges';
