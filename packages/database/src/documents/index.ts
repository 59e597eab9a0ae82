export * from './create-note.ts';
export * from './document-detail.ts';
export { getActiveDocument, listActiveNotes, type DocumentSummary } from './get-document.ts';
export * from './list-documents.ts';
export * from './next-number.ts';
export * from './party-history.ts';
export * from './set-month-filed.ts';
export * from './set-numbering.ts';
