export * from './document-title.ts';
export * from './document-types.ts';
export type * from './error-details.ts';
export * from './numbering.ts';
export * from './totals-rows.ts';
