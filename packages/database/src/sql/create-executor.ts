import {
  Kysely,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
} from 'kysely';
import type { Tables } from '../schema/tables.ts';
import { classifySqlError } from './classify-sql-error.ts';
import type { SqlDriver, SqlValue } from './sql-driver.ts';

/** Runs queries, either on the database or inside one transaction. */
export type Executor = Kysely<Tables>;

/** Kysely serializes statements and transactions on the single connection with its own mutex. */
export function createExecutor(driver: SqlDriver): Executor {
  async function executeQuery(statement: string, parameters: readonly unknown[] = []) {
    try {
      return await driver.executeQuery(statement, parameters as SqlValue[]);
    } catch (error) {
      throw classifySqlError(error);
    }
  }

  const connection: DatabaseConnection = {
    async executeQuery<Row>(query: CompiledQuery) {
      return { rows: (await executeQuery(query.sql, query.parameters)) as Row[] };
    },
    streamQuery() {
      throw new Error('streamQuery is not supported; use keyset pagination');
    },
  };

  async function executeStatement(statement: string) {
    await executeQuery(statement);
  }

  return new Kysely<Tables>({
    dialect: {
      createAdapter: () => new SqliteAdapter(),
      createIntrospector: (database) => new SqliteIntrospector(database),
      createQueryCompiler: () => new SqliteQueryCompiler(),
      createDriver: () => ({
        init: async () => {},
        acquireConnection: async () => connection,
        releaseConnection: async () => {},
        beginTransaction: () => executeStatement('BEGIN IMMEDIATE'),
        commitTransaction: () => executeStatement('COMMIT'),
        // SQLite rolls back by itself on SQLITE_FULL; the failed ROLLBACK must not mask that error.
        rollbackTransaction: () => executeStatement('ROLLBACK').catch(() => {}),
        destroy: () => driver.close(),
      }),
    },
  });
}
