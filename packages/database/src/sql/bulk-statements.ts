/** Lists travel as one JSON parameter, so the SQL text and the call count do not depend on their length. */
import { CompiledQuery, sql, type Insertable } from 'kysely';
import type { Tables } from '../schema/tables.ts';
import type { Executor } from './create-executor.ts';
import type { SqlValue } from './sql-driver.ts';

/** Returns the right-hand side of an `in` comparison. */
export function createValueList<Value extends string | number>(values: readonly Value[]) {
  return sql<Value>`(SELECT value FROM json_each(${JSON.stringify(values)}))`;
}

/** Runs fixed SQL text. For the statements of a checkout, where building a query costs more than running it. */
export async function executeSql<Row>(executor: Executor, statement: string, parameters: SqlValue[]): Promise<Row[]> {
  const { rows } = await executor.executeQuery<Row>(CompiledQuery.raw(statement, parameters));
  return rows;
}

/** All `rows` must have the same keys. */
export async function insertRows<Table extends keyof Tables>(
  executor: Executor,
  table: Table,
  rows: readonly Insertable<Tables[Table]>[],
): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) return;
  const columns = Object.keys(firstRow);
  const values = rows.map((row: Record<string, unknown>) => columns.map((column) => row[column]));
  const selections = columns.map((_, index) => `value ->> ${index}`);
  const statement = `INSERT INTO ${table} (${columns.join()}) SELECT ${selections.join()} FROM jsonb_each(?)`;
  await executeSql(executor, statement, [JSON.stringify(values)]);
}
