export * from './assign-barcodes.ts';
export * from './printable-document.ts';
export * from './save-bill-settings.ts';
export * from './settings.ts';
