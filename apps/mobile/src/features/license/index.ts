export * from './clock-warning';
export * from './license-prompt';
export * from './license-row';
export * from './license-screen';
export * from './use-license-guard';
