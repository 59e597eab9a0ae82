export * from './node-cryptography.ts';
export * from './node-sql-driver.ts';
export * from './node-storage.ts';
