export * from './license-cache.ts';
