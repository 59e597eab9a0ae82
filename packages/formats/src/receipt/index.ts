export * from './create-document-receipt.ts';
export * from './create-test-receipt.ts';
export * from './receipt-builder.ts';
export * from './receipt.ts';
