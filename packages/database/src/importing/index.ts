export * from './import-parties.ts';
export * from './import-products.ts';
export * from './read-existing.ts';
