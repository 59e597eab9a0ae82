export * from './queries.ts';
export * from './verify-pin.ts';
