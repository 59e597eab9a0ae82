import { sql } from 'kysely';
import type { Connection, Executor } from '../sql/index.ts';
import { createDeviceTables, createProjectionTables } from './create-tables.ts';

/** The first takes `PRAGMA user_version` from 1 to 2. A new database gets the current tables and skips them all. */
const MIGRATIONS: ((executor: Executor) => Promise<void>)[] = [];

const SCHEMA_VERSION = 1 + MIGRATIONS.length;

export class NewerDatabaseError extends Error {
  override readonly name = 'NewerDatabaseError';

  constructor(version: number) {
    super(`user_version ${version} is above the supported version ${SCHEMA_VERSION}`);
  }
}

/** Returns `user_version`, or throws `NewerDatabaseError`. It does not write to the file. */
export async function getSupportedSchemaVersion(executor: Executor): Promise<number> {
  const { rows } = await sql<{ user_version: number }>`PRAGMA user_version`.execute(executor);
  const version = rows[0]?.user_version ?? 0;
  if (version > SCHEMA_VERSION) throw new NewerDatabaseError(version);
  return version;
}

export async function migrateDatabase(connection: Connection, currentVersion: number): Promise<void> {
  if (currentVersion === SCHEMA_VERSION) return;
  const steps =
    currentVersion === 0 ? [createDeviceTables, createProjectionTables] : MIGRATIONS.slice(currentVersion - 1);
  await connection.runTransaction(async (transaction) => {
    for (const runStep of steps) await runStep(transaction);
    await sql`PRAGMA user_version = ${sql.lit(SCHEMA_VERSION)}`.execute(transaction);
  });
}
