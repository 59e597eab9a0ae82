export { BAND_PADDING } from './bitmap.ts';
export { doesBarcodeFitRoll } from './draw-codes.ts';
export * from './encode-labels.ts';
export { encodeReceipt } from './encode-receipt.ts';
export type * from './text-rasterizer.ts';
