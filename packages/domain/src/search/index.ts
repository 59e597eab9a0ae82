export * from './normalize-text.ts';
