export * from './join-shop.ts';
export * from './manage-replication.ts';
export * from './run-replication-cycle.ts';
export { REPLICATION_SETTING } from './settings.ts';
