export * from './base64.ts';
export * from './codes/index.ts';
export * from './labels/index.ts';
export * from './receipt/index.ts';
