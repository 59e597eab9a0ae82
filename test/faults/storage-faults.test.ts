import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, describe, test } from 'node:test';
import { completeSale, findActiveCart, listDocuments, saveActiveCart } from '@pos/database';
import { createNodeSqlDriver } from '@pos/database/node';
import {
  addProduct,
  buildSaleInput,
  dumpDatabase,
  openTestDevice,
  openTestShop,
  sellItems,
} from '@pos/database/testing';
import { sql } from 'kysely';

let directory, path, shop, product;
beforeEach(async () => {
  directory = mkdtempSync(join(tmpdir(), 'storage-faults-'));
  path = join(directory, 'shop.db');
  shop = await openTestShop({ driver: createNodeSqlDriver(path) });
  product = await addProduct(shop);
  await sellItems(shop, { items: [{ product }] });
});
afterEach(async () => {
  await shop.database.close();
  rmSync(directory, { recursive: true });
});

describe('on a full disk', () => {
  // SQLite raises a lower limit to the current size, and then fails as it does on a full disk.
  const setMaxPageCount = (pageCount) => sql.raw(`PRAGMA max_page_count = ${pageCount}`).execute(shop.executor);
  let largeSale;
  beforeEach(async () => {
    largeSale = await buildSaleInput(shop, { items: Array(100).fill({ product }) });
    await saveActiveCart(shop, largeSale.cart);
    await setMaxPageCount(1);
  });

  test('a sale is refused with its cause', async () => {
    await assert.rejects(completeSale(shop, largeSale), { code: 'storageFull' });
  });

  test('a refused sale changes nothing, and so keeps its cart', async () => {
    const expectedDump = await dumpDatabase(shop.executor);
    await assert.rejects(completeSale(shop, largeSale));
    assert.deepEqual(await dumpDatabase(shop.executor), expectedDump);
  });

  test('the same cart sells under the next number once there is space', async () => {
    await assert.rejects(completeSale(shop, largeSale));
    await setMaxPageCount(1_000_000);
    const invoice = await completeSale(shop, { ...largeSale, cart: await findActiveCart(shop.executor) });
    assert.equal(invoice.number, 'INV-0002');
  });
});

describe('with a damaged page in the file', () => {
  let damagedBytes;
  beforeEach(async () => {
    const { rows } =
      await sql`SELECT rootpage, page_size FROM sqlite_schema, pragma_page_size WHERE name = 'documents'`.execute(
        shop.executor,
      );
    const [{ rootpage: pageNumber, page_size: pageSize }] = rows;
    await shop.database.close();
    damagedBytes = readFileSync(path).fill(0xff, (pageNumber - 1) * pageSize, pageNumber * pageSize);
    writeFileSync(path, damagedBytes);
    shop = { ...shop, ...(await openTestDevice({ driver: createNodeSqlDriver(path) })) };
  });

  test('a list fails with its cause', async () => {
    await assert.rejects(listDocuments(shop.executor), { code: 'databaseCorrupt' });
  });

  test('a sale is refused and leaves the file as it was', async () => {
    await assert.rejects(sellItems(shop, { items: [{ product }] }), { code: 'databaseCorrupt' });
    await sql`PRAGMA wal_checkpoint`.execute(shop.executor);
    assert.deepEqual(readFileSync(path), damagedBytes);
  });
});
