import { sql } from 'kysely';
import { updateSummaries, type Database, type Executor, type SqlDriver } from '../src/index.ts';
import { SUMMARY_TABLES } from '../src/reports/summaries/tables.ts';
import { PROJECTION_TABLES } from '../src/schema/tables.ts';

async function dumpTables(executor: Executor, tableNames: string[], omittedColumn?: string) {
  const dump: Record<string, string[]> = {};
  for (const name of tableNames) {
    const { rows } = await sql`SELECT * FROM ${sql.id(name)}`.execute(executor);
    dump[name] = rows
      .map((row) => JSON.stringify(row, (column, value) => (column === omittedColumn ? undefined : value)))
      .sort();
  }
  return dump;
}

/** Returns the sorted rows of every derived table but the report summaries, which lag until a report opens. */
export function dumpProjections(executor: Executor) {
  return dumpTables(
    executor,
    PROJECTION_TABLES.filter((table) => !SUMMARY_TABLES.includes(table)).map((table) => table.name),
  );
}

/** Updates the report summaries and returns their sorted rows, without the column that depends on the batches. */
export async function dumpSummaries(database: Database) {
  await updateSummaries(database);
  const tableNames = SUMMARY_TABLES.map((table) => table.name);
  return dumpTables(database.executor, tableNames, 'sampleProductId');
}

/** Returns the sorted rows of every table. */
export async function dumpDatabase(executor: Executor) {
  const { rows } = await sql<{ name: string }>`SELECT name FROM sqlite_schema WHERE type = 'table'`.execute(executor);
  return dumpTables(
    executor,
    rows.map((row) => row.name),
  );
}

/** Wraps `driver` to record its statements, and to throw `error` instead of running those that `shouldFail` selects. */
export function observeDriver(driver: SqlDriver, { recordsStatements = true } = {}) {
  const observedDriver = {
    statements: [] as { sql: string; parameters: readonly unknown[] }[],
    shouldFail: (_statement: string) => false,
    error: new Error('disk I/O error'),
    async executeQuery(statement, parameters) {
      if (recordsStatements) observedDriver.statements.push({ sql: statement, parameters });
      if (observedDriver.shouldFail(statement)) throw observedDriver.error;
      return driver.executeQuery(statement, parameters);
    },
    close: () => driver.close(),
  };
  return observedDriver;
}
