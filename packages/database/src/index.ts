export * from './account/index.ts';
export * from './activity-log/index.ts';
export * from './backup/index.ts';
export * from './cancellations/index.ts';
export * from './carts/index.ts';
export * from './categories/index.ts';
export type { ChangeTopic } from './changes.ts';
export type { CommandContext, DeviceContext } from './commands/index.ts';
export * from './cryptography.ts';
export type * from './database.ts';
export * from './day-close/index.ts';
export * from './documents/index.ts';
export * from './drafts/index.ts';
export * from './expenses/index.ts';
export * from './importing/index.ts';
export * from './ledger/index.ts';
export * from './license/index.ts';
export * from './parties/index.ts';
export * from './payments/index.ts';
export * from './printing/index.ts';
export * from './products/index.ts';
export { findRecord, getRecord } from './records/read-records.ts';
export * from './reminders/index.ts';
export * from './replication/index.ts';
export * from './reports/index.ts';
export * from './sales/index.ts';
export { NewerDatabaseError } from './schema/migrate-database.ts';
export * from './schema/rebuild-projections.ts';
export * from './settings/index.ts';
export * from './shop/index.ts';
export {
  createCachingDriver,
  type Executor,
  type NameCursor,
  type Page,
  type SqlDriver,
  type SqlValue,
} from './sql/index.ts';
export * from './staff/index.ts';
export * from './stock/index.ts';
export * from './storage/open-database.ts';
export * from './sync/index.ts';
export * from './web-api-sync/index.ts';
