import { rebuildProjections } from '@pos/database';
import { dumpProjections } from '@pos/database/testing';
import { sql } from 'kysely';

export async function inspectConsistency(database) {
  const { executor } = database;
  const { rows } = await sql`PRAGMA integrity_check`.execute(executor);
  const projections = await dumpProjections(executor);
  await rebuildProjections(database);
  return { integrity: rows[0].integrity_check, projections, rebuiltProjections: await dumpProjections(executor) };
}
