import type { ImmutableRecordType, MutableRecordType, RecordByType } from '@pos/domain';
import type { ChangeTopic } from './changes.ts';
import type { Executor } from './sql/index.ts';
import type { RecordCollections } from './storage/record-collections.ts';

export interface Transaction {
  /** The only executor to use until the transaction ends: `Database.executor` would wait for it and deadlock. */
  executor: Executor;
  /** Validates and inserts `records`, and returns them as stored. Fails when an id exists. */
  insertRecords<Type extends ImmutableRecordType>(recordType: Type, records: unknown[]): Promise<RecordByType[Type][]>;
  /** Validates and inserts or replaces `records`, and returns them as stored. */
  upsertRecords<Type extends MutableRecordType>(recordType: Type, records: unknown[]): Promise<RecordByType[Type][]>;
  /** Publishes `topic` after the commit. Needed only for device tables; record writes publish by themselves. */
  publishChange: (topic: ChangeTopic) => void;
}

export interface Database {
  executor: Executor;
  /** For replication. Everything else reads through `executor` and writes through `runTransaction`. */
  collections: RecordCollections;
  /** Runs `callback` in one SQLite transaction across all collections and tables. */
  runTransaction<Result>(callback: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  /** Calls `listener` after each commit, local or pulled. Returns a function that unsubscribes. */
  subscribeToChanges(listener: (topics: readonly ChangeTopic[]) => void): () => void;
  close(): Promise<void>;
}
