import { DomainError, getErrorDetails, type FilePath } from '@pos/domain';
import { createConnection, type Executor } from '../../sql/index.ts';
import type { DatabaseStorage } from './storage-context.ts';

/** Runs `callback` on a connection of its own and without RxDB, so the shop's database can stay open. */
export async function withPlainConnection<Result>(
  { openSqlDriver }: DatabaseStorage,
  path: FilePath,
  callback: (executor: Executor) => Promise<Result>,
): Promise<Result> {
  const connection = createConnection(await openSqlDriver(path));
  try {
    // Android has no directory for SQLite's temporary files.
    await connection.executor.executeSql('PRAGMA temp_store = MEMORY');
    return await callback(connection.executor);
  } finally {
    await connection.close();
  }
}

/** Reads every page. Throws `databaseCorrupt`. */
export async function assertIntegrity(executor: Executor): Promise<void> {
  const [row] = await executor.executeSql<{ quick_check: string }>('PRAGMA quick_check(1)');
  if (row?.quick_check !== 'ok') throw new DomainError({ code: 'databaseCorrupt' }, { cause: row });
}

/** A `catch` handler that returns null for a corrupt database and rethrows any other error. */
export function ignoreCorruption(error: unknown): null {
  if (getErrorDetails(error, 'databaseCorrupt')) return null;
  throw error;
}
