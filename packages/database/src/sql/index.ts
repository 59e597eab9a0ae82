export * from './bulk-statements.ts';
export * from './create-caching-driver.ts';
export * from './create-executor.ts';
export * from './exceeds-row-count.ts';
export * from './name-list.ts';
export * from './page.ts';
export * from './search-index.ts';
export type * from './sql-driver.ts';
export * from './sum-column.ts';
