export * from './chunks.ts';
export type { ImportPlan } from './import-plan.ts';
export * from './import-problem.ts';
export type * from './import-rows.ts';
export { mergeProductRow, type ProductImportOptions } from './merge-product-row.ts';
export * from './plan-party-import.ts';
export * from './plan-product-import.ts';
