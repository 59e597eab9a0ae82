export * from './create-category.ts';
export * from './edit-categories.ts';
export * from './queries.ts';
