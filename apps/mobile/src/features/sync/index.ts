export * from './devices-screen';
export * from './exceeded-limits-card';
export * from './join/join-shop-screen';
export * from './rejected-records-screen';
export * from './sync-indicators';
export { SyncProvider } from './sync-provider';
export * from './sync-screen';
export * from './web-api-screen';
