export * from './create-category.ts';
export * from './queries.ts';
