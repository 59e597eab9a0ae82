export * from './daily-sales.ts';
export * from './home-figures.ts';
