import type { SqlDriver, SqlValue } from './sql-driver.ts';

const MAX_CACHED_STATEMENT_COUNT = 200;

export interface PreparedStatement {
  execute(parameters: readonly SqlValue[]): Promise<unknown[]>;
  finalize(): Promise<void>;
}

interface NativeConnection {
  prepare(sql: string): Promise<PreparedStatement>;
  close(): Promise<void>;
}

/** Reuses prepared statements. Preparing an insert also compiles its triggers, which costs more than running it. */
export function createCachingDriver(connection: NativeConnection): SqlDriver {
  const statements = new Map<string, PreparedStatement>();

  async function finalizeStatements() {
    // sqlite3_finalize repeats the error of a statement's last run, which its caller has already received.
    await Promise.allSettled([...statements.values()].map((statement) => statement.finalize()));
    statements.clear();
  }

  return {
    async executeQuery(sql, parameters) {
      let statement = statements.get(sql);
      if (!statement) {
        if (statements.size >= MAX_CACHED_STATEMENT_COUNT) await finalizeStatements();
        statement = await connection.prepare(sql);
        statements.set(sql, statement);
      }
      return statement.execute(parameters);
    },
    async close() {
      await finalizeStatements();
      await connection.close();
    },
  };
}
