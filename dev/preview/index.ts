export * from './browser-services';
export * from './preview';
