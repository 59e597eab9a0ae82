/** A long list travels as one JSON parameter, so the call count does not depend on its length. */
import { sql, type Insertable } from 'kysely';
import type { Tables } from '../schema/tables.ts';
import type { Executor } from './create-executor.ts';
import type { SqlValue } from './sql-driver.ts';

const MAX_BOUND_ROW_COUNT = 10;

/** Returns the right-hand side of an `in` comparison. */
export function createValueList<Value extends string | number>(values: readonly Value[]) {
  return sql<Value>`(SELECT value FROM json_each(${JSON.stringify(values)}))`;
}

/** An object is stored as its JSON text. */
type RowValue = SqlValue | object;

function convertToSqlValue(value: RowValue): SqlValue {
  return typeof value === 'object' && value !== null ? JSON.stringify(value) : value;
}

/** The rows of a usual sale are bound directly, because SQLite would spend longer on their JSON than on writing them. */
export function createRowSource(rows: RowValue[][]): { text: string; parameters: SqlValue[] } {
  const columnCount = rows[0]?.length ?? 0;
  if (rows.length <= MAX_BOUND_ROW_COUNT) {
    const placeholders = `(?${',?'.repeat(columnCount - 1)})`;
    const parameters = ([] as RowValue[]).concat(...rows).map(convertToSqlValue);
    return { text: `VALUES ${rows.map(() => placeholders).join()}`, parameters };
  }
  const selections = Array.from({ length: columnCount }, (_, index) => `value ->> ${index}`);
  return { text: `SELECT ${selections.join()} FROM jsonb_each(?)`, parameters: [JSON.stringify(rows)] };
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
  const source = createRowSource(
    rows.map((row: Record<string, unknown>) => columns.map((column) => row[column] as SqlValue)),
  );
  await executor.executeSql(`INSERT INTO ${table} (${columns.join()}) ${source.text}`, source.parameters);
}
