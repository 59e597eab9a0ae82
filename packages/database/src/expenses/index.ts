export * from './queries.ts';
export * from './write-expenses.ts';
