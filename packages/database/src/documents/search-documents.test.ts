import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { addParty, addProduct, observeDriver, openTestShop, sellItems } from '../../test/index.ts';
import { listDocuments } from '../index.ts';
import { createNodeSqlDriver } from '../node/index.ts';
import { MAX_PARTY_COUNT } from './search-documents.ts';

describe('with more than MAX_PARTY_COUNT phone numbers that share their fragments', () => {
  const driver = observeDriver(createNodeSqlDriver(':memory:'));
  let shop;
  before(async () => {
    shop = await openTestShop({ driver });
    const customers = [];
    for (let index = 0; index <= MAX_PARTY_COUNT; index++)
      customers.push(await addParty(shop, { phone: String(9_000_000_000 + index) }));
    const items = [{ product: await addProduct(shop) }];
    await sellItems(shop, { items, customer: customers[0] });
    await sellItems(shop, { items, customer: customers.at(-1) });
    await sellItems(shop, { items });
  });
  after(() => shop.database.close());

  async function searchNumbers(searchText) {
    const page = await listDocuments(shop.executor, { searchText });
    return page.items.map((item) => item.number);
  }

  test("a whole number finds only its party's documents", async () => {
    assert.deepEqual(await searchNumbers('9000000000'), ['INV-0001']);
  });

  test("a whole number reads its party's documents from documents_party", async () => {
    driver.statements.length = 0;
    await searchNumbers('9000000000');
    const steps = [];
    for (const { sql, parameters } of [...driver.statements])
      steps.push(...(await driver.executeQuery(`EXPLAIN QUERY PLAN ${sql}`, parameters)));
    assert.match(steps.map((step) => step.detail).join('\n'), /INDEX documents_party\b/);
  });

  test('a prefix of every number finds the documents of every party', async () => {
    assert.deepEqual(await searchNumbers('9000'), ['INV-0002', 'INV-0001']);
  });
});
