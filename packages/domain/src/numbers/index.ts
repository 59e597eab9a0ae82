export * from './format-number.ts';
export * from './limits.ts';
export * from './parse-decimal.ts';
export * from './rounding.ts';
