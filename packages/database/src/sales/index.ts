export * from './complete-sale.ts';
