export * from './balance.ts';
export * from './default-fields.ts';
export type * from './error-details.ts';
export * from './settlement.ts';
