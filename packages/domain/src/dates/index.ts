export * from './business-date.ts';
export type * from './clock.ts';
export * from './financial-year.ts';
export * from './format-date.ts';
