import { sql } from 'kysely';

/** Selects the sum of `column` under its own name. The sum of no rows is 0. */
export function sumColumn<Column extends string>(column: Column) {
  return sql<number>`coalesce(sum(${sql.ref(column)}), 0)`.as(column);
}
