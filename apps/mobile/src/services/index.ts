export type * from './haptics';
export * from './services';
