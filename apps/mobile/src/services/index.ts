export * from './backup';
export * from './biometrics';
export * from './catalogue';
export * from './cloud';
export type * from './files';
export type * from './haptics';
export * from './printing';
export * from './services';
