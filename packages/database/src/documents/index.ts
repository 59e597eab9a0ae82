export * from './list-documents.ts';
export * from './next-number.ts';
