import { Kysely, PostgresDialect } from 'kysely';
import { Migrator } from 'kysely/migration';
import pg from 'pg';
import * as initialSchema from './migrations/001-initial-schema.ts';
import type { Tables } from './tables.ts';

const MIGRATIONS = { '001-initial-schema': initialSchema };
const CONNECTION_TIMEOUT_MS = 10_000;

// Sequences and timestamps stay far below 2^53, and a date must not pass through the process's time zone.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.DATE, String);

/** Connects and migrates. The migrator takes a lock, so several processes can start together. */
export async function openDatabase(connectionString: string, onIdleError: (error: Error) => void) {
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS }).on(
    'error',
    onIdleError,
  );
  const database = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });

  const { error } = await new Migrator({
    db: database,
    provider: { getMigrations: async () => MIGRATIONS },
  }).migrateToLatest();
  if (error) {
    await database.destroy();
    throw new Error('The database at DATABASE_URL could not be reached or migrated', { cause: error });
  }
  return { database, pool };
}
