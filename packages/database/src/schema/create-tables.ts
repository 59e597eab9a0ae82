import { sql } from 'kysely';
import type { Executor } from '../sql/index.ts';
import type { TableDefinition } from './table-definition.ts';

export async function createTables(executor: Executor, definitions: readonly TableDefinition[]): Promise<void> {
  for (const statement of definitions.flatMap((definition) => definition.statements)) {
    await sql.raw(statement).execute(executor);
  }
}
