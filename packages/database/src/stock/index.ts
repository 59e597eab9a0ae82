export { adjustStock } from './adjust-stock.ts';
export * from './list-stock-movements.ts';
export * from './queries.ts';
export * from './settings.ts';
