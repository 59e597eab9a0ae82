export * from './barcode.ts';
export * from './default-fields.ts';
export type * from './error-details.ts';
export * from './pricing.ts';
export * from './scan-debouncer.ts';
export * from './stock.ts';
