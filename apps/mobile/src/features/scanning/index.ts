export * from './scan-button';
export * from './scan-status';
export * from './scanner-view';
export * from './single-scan-overlay';
export * from './use-code-lookup';
export * from './use-code-search';
