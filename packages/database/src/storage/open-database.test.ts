import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { afterEach, beforeEach, test } from 'node:test';
import { addProduct, openTestDevice, openTestShop, sellItems } from '../../test/index.ts';
import { getRecord, NewerDatabaseError } from '../index.ts';
import { createNodeSqlDriver } from '../node/index.ts';

let directory, path;
beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'shop-'));
  path = join(directory, 'shop.db');
});
afterEach(() => rmSync(directory, { recursive: true }));

const openFile = () => openTestDevice({ driver: createNodeSqlDriver(path) });

test('a sale is there after the database is reopened', async (context) => {
  const shop = await openTestShop({ driver: createNodeSqlDriver(path) });
  const invoice = await sellItems(shop, { items: [{ product: await addProduct(shop) }] });
  await shop.database.close();

  const device = await openFile();
  context.after(() => device.database.close());
  assert.deepEqual(await getRecord(device.executor, 'document', invoice.id), invoice);
});

test('a database from a newer release is refused and left unchanged', async () => {
  const connection = new DatabaseSync(path);
  connection.exec('PRAGMA user_version = 999');
  connection.close();
  const expectedBytes = readFileSync(path);

  await assert.rejects(openFile(), NewerDatabaseError);
  assert.deepEqual(readFileSync(path), expectedBytes);
});

test('a corrupt file is refused and left unchanged', async () => {
  const expectedBytes = Buffer.alloc(8192, 'not a database');
  writeFileSync(path, expectedBytes);

  await assert.rejects(openFile(), { code: 'databaseCorrupt' });
  assert.deepEqual(readFileSync(path), expectedBytes);
});
