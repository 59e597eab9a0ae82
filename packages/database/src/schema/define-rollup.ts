import type { TableDefinition } from './table-definition.ts';

/** In the SQL expressions of a source, `row` is the inserted or deleted row of `table`. */
interface RollupSource<Column extends string> {
  table: string;
  values: Record<Column, string>;
  /** Limits the rows that count. */
  condition?: string;
  /** The columns, among those read, that an UPDATE of `table` can change. */
  updatedColumns?: string[];
}

interface Rollup<Key extends string, Sum extends string> {
  name: string;
  /** Key values must not be null. */
  keys: Record<Key, 'TEXT' | 'INTEGER'>;
  sums: Sum[];
  indexedSums?: NoInfer<Sum>[];
  sources: RollupSource<NoInfer<Key | Sum>>[];
}

/**
 * Defines a table of sums that triggers keep equal to a GROUP BY over its sources, at no extra driver call.
 * `rowCount` counts the source rows; a group is deleted with its last one.
 */
export function defineRollup<Key extends string, Sum extends string>(rollup: Rollup<Key, Sum>): TableDefinition {
  const { name, sums, indexedSums = [] } = rollup;
  const keys = Object.keys(rollup.keys) as Key[];
  const columns = [...keys, ...sums];

  function createTriggers({ table, values, condition = 'true', updatedColumns }: RollupSource<Key | Sum>) {
    const keyMatch = keys.map((key) => `${key} = (${values[key]})`).join(' AND ');
    const addNewRow = `ON ${table} WHEN ${condition} BEGIN
      INSERT INTO ${name} (${columns.join()}, rowCount) VALUES (${columns.map((column) => values[column]).join()}, 1)
      ON CONFLICT DO UPDATE SET ${[...sums, 'rowCount'].map((sum) => `${sum} = ${sum} + excluded.${sum}`).join()};
    END`.replaceAll('row.', 'NEW.');
    const subtractOldRow = `ON ${table} WHEN ${condition} BEGIN
      UPDATE ${name} SET ${[...sums.map((sum) => `${sum} = ${sum} - (${values[sum]})`), 'rowCount = rowCount - 1'].join()}
      WHERE ${keyMatch};
      DELETE FROM ${name} WHERE ${keyMatch} AND rowCount = 0;
    END`.replaceAll('row.', 'OLD.');

    const prefix = `CREATE TRIGGER ${name}_${table}`;
    const triggers = [`${prefix}_insert AFTER INSERT ${addNewRow}`, `${prefix}_delete AFTER DELETE ${subtractOldRow}`];
    if (updatedColumns) {
      const event = `AFTER UPDATE OF ${updatedColumns.join()}`;
      triggers.push(`${prefix}_updateOld ${event} ${subtractOldRow}`, `${prefix}_updateNew ${event} ${addNewRow}`);
    }
    return triggers;
  }

  const columnDefinitions = [
    ...keys.map((key) => `${key} ${rollup.keys[key]} NOT NULL`),
    ...[...sums, 'rowCount'].map((sum) => `${sum} INTEGER NOT NULL`),
  ];
  return {
    name,
    statements: [
      `CREATE TABLE ${name} (${columnDefinitions.join()}, PRIMARY KEY (${keys.join()})) STRICT, WITHOUT ROWID`,
      ...indexedSums.map((sum) => `CREATE INDEX ${name}_${sum} ON ${name} (${sum})`),
      ...rollup.sources.flatMap(createTriggers),
    ],
  };
}
