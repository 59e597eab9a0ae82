export * from './background-lock.ts';
export type * from './error-details.ts';
export * from './permissions.ts';
export * from './pin.ts';
export * from './random-code.ts';
