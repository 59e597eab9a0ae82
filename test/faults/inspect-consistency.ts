import { rebuildProjections } from '@pos/database';
import { dumpProjections, dumpSummaries } from '@pos/database/testing';
import { sql } from 'kysely';

async function dumpDerivedTables(database) {
  return { ...(await dumpProjections(database.executor)), ...(await dumpSummaries(database)) };
}

export async function inspectConsistency(database) {
  const { rows } = await sql`PRAGMA integrity_check`.execute(database.executor);
  const projections = await dumpDerivedTables(database);
  await rebuildProjections(database);
  return { integrity: rows[0].integrity_check, projections, rebuiltProjections: await dumpDerivedTables(database) };
}
