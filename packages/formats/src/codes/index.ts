export * from './barcode.ts';
export * from './product-label.ts';
export * from './qr-code.ts';
