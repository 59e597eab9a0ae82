export * from './receipt-screen';
export * from './sale-saved-screen';
export * from './settings/bill-settings-screen';
export * from './use-print-and-share-actions';
