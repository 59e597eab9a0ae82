export { createTablePage, type Letterhead, type TablePageContent } from './a4-page.ts';
export * from './create-document-page.ts';
export * from './create-label-page.ts';
export * from './create-receipt-page.ts';
export * from './create-statement-page.ts';
export { renderHtmlPage, type HtmlPage, type PageFontName, type PageSize } from './html-page.ts';
export { markup, type Content, type Markup } from './markup.ts';
export type { Table, TableColumn } from './table.ts';
