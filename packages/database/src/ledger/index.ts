export * from './due-totals.ts';
