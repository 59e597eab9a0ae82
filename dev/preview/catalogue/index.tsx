export * from './browser-photos';
export * from './catalogue-panel';
