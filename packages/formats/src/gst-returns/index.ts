export * from './create-gstr1-json.ts';
export * from './create-gstr1-sheets.ts';
export * from './gst-summary.ts';
