export * from './cancel-sheet';
export * from './detail-text';
export * from './entry-sheet';
export * from './payment-detail-sheet';
export * from './payment-mode-tiles';
export * from './payment-sheet';
export * from './refund-choice';
export { UpiCollection } from './upi-collection';
export * from './use-entry-title';
