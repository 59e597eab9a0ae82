export * from './format-stock-delta';
export * from './low-stock-notifier';
export * from './stock-entry-screen';
export * from './stock-history-screen';
export * from './stock-settings-screen';
