export { adjustStock } from './adjust-stock.ts';
export * from './queries.ts';
