export * from './database-inspection.ts';
export * from './document-data.ts';
export * from './shop-data.ts';
export * from './test-shop.ts';
