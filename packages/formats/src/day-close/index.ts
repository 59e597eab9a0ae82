export * from './create-day-close-receipt.ts';
export * from './labels.ts';
export * from './summarize-day-close.ts';
