import { createTaskQueue } from '../task-queue.ts';
import { classifySqlError } from './classify-sql-error.ts';
import { createExecutor, type Executor } from './create-executor.ts';
import type { SqlDriver } from './sql-driver.ts';

/** Shares one SQLite connection: statements and transactions take it in the order in which they ask. */
export interface Connection {
  executor: Executor;
  runTransaction<Result>(callback: (executor: Executor) => Promise<Result>): Promise<Result>;
  /** Resolves after the statements and transactions that are already queued. */
  waitUntilIdle(): Promise<void>;
  close(): Promise<void>;
}

function throwClassifiedError(error: unknown): never {
  throw classifySqlError(error);
}

export function createConnection(driver: SqlDriver): Connection {
  const runExclusively = createTaskQueue();
  // A transaction can start several statements at once, and two runs of one prepared statement must not overlap.
  const enqueueStatement = createTaskQueue();

  const transactionExecutor = createExecutor((statement, parameters) =>
    enqueueStatement(() => driver.executeQuery(statement, parameters)).catch(throwClassifiedError),
  );
  const { executeSql } = transactionExecutor;
  let closePromise: Promise<void> | undefined;

  return {
    executor: createExecutor((statement, parameters) => runExclusively(() => executeSql(statement, parameters))),
    runTransaction: (callback) =>
      runExclusively(async () => {
        await executeSql('BEGIN IMMEDIATE');
        try {
          const result = await callback(transactionExecutor);
          await executeSql('COMMIT');
          return result;
        } catch (error) {
          // SQLite rolls back by itself on SQLITE_FULL; the failed ROLLBACK must not mask that error.
          await Promise.allSettled([executeSql('ROLLBACK')]);
          throw error;
        }
      }),
    waitUntilIdle: () => runExclusively(async () => {}),
    close: () => (closePromise ??= runExclusively(() => driver.close())),
  };
}
