import { RECORD_TYPES } from '@pos/domain';
import { Subject } from 'rxjs';
import { TOPICS_BY_RECORD_TYPE, type ChangeTopic } from '../changes.ts';
import type { Cryptography } from '../cryptography.ts';
import type { Database } from '../database.ts';
import { getSupportedSchemaVersion, migrateDatabase } from '../schema/migrate-database.ts';
import { createConnection, type SqlDriver } from '../sql/index.ts';
import { openRecordCollections } from './record-collections.ts';
import { createTransactionRunner } from './run-transaction.ts';

// Android has no directory for SQLite's temporary files. The cache size is in KiB.
const PRAGMAS = ['journal_mode = WAL', 'synchronous = FULL', 'temp_store = MEMORY', 'cache_size = -16000'];

/** Takes ownership of `driver`, and closes it on failure. A failure never erases or recreates the file. */
export async function openDatabase(driver: SqlDriver, cryptography: Cryptography): Promise<Database> {
  const connection = createConnection(driver);
  const { executor } = connection;
  try {
    const schemaVersion = await getSupportedSchemaVersion(executor);
    for (const pragma of PRAGMAS) await executor.executeSql(`PRAGMA ${pragma}`);
    await migrateDatabase(connection, schemaVersion);

    const rxDatabase = await openRecordCollections(connection, cryptography);
    const changes = new Subject<readonly ChangeTopic[]>();
    for (const recordType of RECORD_TYPES) {
      rxDatabase.collections[recordType].eventBulks$.subscribe(() => changes.next(TOPICS_BY_RECORD_TYPE[recordType]));
    }

    return {
      executor,
      collections: rxDatabase.collections,
      runTransaction: createTransactionRunner(connection, rxDatabase, (topics) => changes.next(topics)),
      subscribeToChanges(listener) {
        const subscription = changes.subscribe(listener);
        return () => subscription.unsubscribe();
      },
      async close() {
        await rxDatabase.close();
        await connection.close();
      },
    };
  } catch (error) {
    await connection.close();
    throw error;
  }
}
