export type * from './files';
export type * from './haptics';
export * from './services';
