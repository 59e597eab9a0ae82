export * from './close-day.ts';
export * from './queries.ts';
