export type * from './archiver.ts';
export type * from './file-store.ts';
export * from './paths.ts';
