export type * from './backend-services.ts';
export * from './error-details.ts';
export * from './protocol.ts';
export type * from './secure-store.ts';
export * from './series-letters.ts';
export * from './web-api.ts';
