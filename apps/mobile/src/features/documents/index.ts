export * from './detail/document-screen';
export * from './line-summary';
export * from './list/document-list';
export * from './list/documents-screen';
export { parseListFilter } from './list/list-filter';
export * from './list/no-documents';
export * from './settings/filed-months-screen';
export * from './settings/numbering-screen';
export * from './use-start-document';
