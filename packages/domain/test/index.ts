export * from './builders.ts';
export * from './seeded-random.ts';
