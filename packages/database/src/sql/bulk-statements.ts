/** Lists travel as one JSON parameter, so the SQL text and the call count do not depend on their length. */
import { CompiledQuery, sql, type Insertable } from 'kysely';
import type { Tables } from '../schema/tables.ts';
import type { Executor } from './create-executor.ts';
import type { SqlValue } from './sql-driver.ts';

/** Returns the right-hand side of an `in` comparison. */
export function createValueList<Value extends string | number>(values: readonly Value[]) {
  return sql<Value>`(SELECT value FROM json_each(${JSON.stringify(values)}))`;
}

/**
 * Runs fixed SQL text. For the statements of a checkout, where building a query costs more than running it.
 * A parameter written `+?` is hidden from the planner, which may otherwise prepare the statement again for each value.
 */
export async function executeSql<Row>(executor: Executor, statement: string, parameters: SqlValue[]): Promise<Row[]> {
  const { rows } = await executor.executeQuery<Row>(CompiledQuery.raw(statement, parameters));
  return rows;
}

const insertStatements = new Map<string, string>();

function getInsertStatement(table: string, columns: string[]): string {
  const target = `${table} (${columns.join()})`;
  let statement = insertStatements.get(target);
  if (!statement) {
    statement = `INSERT INTO ${target} SELECT ${columns.map((_, index) => `value ->> ${index}`).join()} FROM jsonb_each(?)`;
    insertStatements.set(target, statement);
  }
  return statement;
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
  await executeSql(executor, getInsertStatement(table, columns), [JSON.stringify(values)]);
}
