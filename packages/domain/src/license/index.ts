export * from './clock-history.ts';
export type * from './error-details.ts';
export * from './license-state.ts';
