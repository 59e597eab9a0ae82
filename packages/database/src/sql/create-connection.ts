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
  const enqueueTask = createTaskQueue();
  // A transaction can start several statements at once, and two runs of one prepared statement must not overlap.
  const enqueueStatement = createTaskQueue();

  const transactionExecutor = createExecutor((statement, parameters) =>
    enqueueStatement(() => driver.executeQuery(statement, parameters)).catch(throwClassifiedError),
  );
  const { executeSql } = transactionExecutor;
  let closePromise: Promise<void> | undefined;
  let isRollbackPending = false;

  async function rollBackTransaction() {
    isRollbackPending = true;
    await executeSql('ROLLBACK').catch((error: unknown) => {
      // SQLite has rolled back by itself, as it does on SQLITE_FULL.
      if (!String(error).includes('no transaction is active')) throw error;
    });
    isRollbackPending = false;
  }

  /** Repeats a failed ROLLBACK first, so that `runTask` never runs inside an abandoned transaction. */
  function runExclusively<Result>(runTask: () => Promise<Result>): Promise<Result> {
    return enqueueTask(() => (isRollbackPending ? rollBackTransaction().then(runTask) : runTask()));
  }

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
          // A failed ROLLBACK must not mask `error`.
          await Promise.allSettled([rollBackTransaction()]);
          throw error;
        }
      }),
    waitUntilIdle: () => enqueueTask(async () => {}),
    close: () => (closePromise ??= enqueueTask(() => driver.close())),
  };
}
