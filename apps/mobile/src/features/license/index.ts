export * from './license-prompt';
export * from './license-row';
export * from './use-license-guard';
