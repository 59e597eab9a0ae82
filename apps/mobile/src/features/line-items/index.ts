export * from './bill-discount-sheet';
export * from './custom-item-sheet';
export * from './line-display';
export * from './line-editor-sheet';
export * from './loose-item-sheet';
export * from './totals-summary';
