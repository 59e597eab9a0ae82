import { sql } from 'kysely';
import type { Executor } from '../sql/index.ts';
import { WEB_API_TRIGGERS } from '../web-api-sync/tables.ts';
import { DEVICE_TABLES, PROJECTION_TABLES } from './tables.ts';

async function executeStatements(executor: Executor, statements: readonly string[]): Promise<void> {
  for (const statement of statements) await sql.raw(statement).execute(executor);
}

export function createDeviceTables(executor: Executor): Promise<void> {
  return executeStatements(
    executor,
    DEVICE_TABLES.flatMap((table) => table.statements),
  );
}

export function createProjectionTables(executor: Executor): Promise<void> {
  return executeStatements(executor, [...PROJECTION_TABLES.flatMap((table) => table.statements), ...WEB_API_TRIGGERS]);
}
