import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createNodeSqlDriver } from '../node/index.ts';
import { createRowSource } from './bulk-statements.ts';

const RECORD = {
  name: 'चाय "A"\\\n\u0000\u2028🙂',
  amountPaise: Number.MAX_SAFE_INTEGER,
  lwt: 1799526973371.01,
  images: [],
  sku: null,
};

for (const rowCount of [1, 50]) {
  test(`an object in a list of ${rowCount} rows reaches SQLite as its exact JSON text`, async () => {
    const { text, parameters } = createRowSource(Array(rowCount).fill([RECORD]));
    const rows = await createNodeSqlDriver(':memory:').executeQuery(text, parameters);
    assert.deepEqual(rows.flatMap(Object.values), Array(rowCount).fill(JSON.stringify(RECORD)));
  });
}
