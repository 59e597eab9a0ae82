export * from './normalize-text.ts';
export * from './search-terms.ts';
