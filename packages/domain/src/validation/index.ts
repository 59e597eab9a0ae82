export * from './issue-codes.ts';
export * from './parse-input.ts';
export * from './text-schemas.ts';
export * from './value-schemas.ts';
