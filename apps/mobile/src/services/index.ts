export * from './catalogue';
export * from './printing';
export * from './cloud';
export * from './backup';
export * from './biometrics';
export type * from './files';
export type * from './haptics';
export * from './services';
