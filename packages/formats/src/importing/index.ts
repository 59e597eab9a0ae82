export type * from './import-format.ts';
export { getColumnName } from './map-columns.ts';
export * from './parties/export-parties.ts';
export * from './parties/party-format.ts';
export * from './products/export-products.ts';
export type { ProductImportField } from './products/product-columns.ts';
export * from './products/product-format.ts';
export * from './read-import-rows.ts';
export * from './read-import-tables.ts';
