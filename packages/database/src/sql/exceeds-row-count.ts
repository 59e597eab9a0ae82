import { sql, type RawBuilder } from 'kysely';
import type { Executor } from './create-executor.ts';

/** Reads no more of `query` than it needs to decide. */
export async function exceedsRowCount(
  executor: Executor,
  query: RawBuilder<unknown>,
  rowCount: number,
): Promise<boolean> {
  const { rows } = await sql`${query} LIMIT 1 OFFSET ${sql.lit(rowCount)}`.execute(executor);
  return rows.length > 0;
}
