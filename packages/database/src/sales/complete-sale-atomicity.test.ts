import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import { addParty, addProduct, buildSaleInput, dumpDatabase, observeDriver, openTestShop } from '../../test/index.ts';
import { completeSale, findActiveCart, listDocuments, saveActiveCart } from '../index.ts';
import { createNodeSqlDriver } from '../node/index.ts';

let driver, shop, product, customer;
beforeEach(async () => {
  driver = observeDriver(createNodeSqlDriver(':memory:'));
  shop = await openTestShop({ driver });
  product = await addProduct(shop, { openingStockMilli: 1_000_000 });
  customer = await addParty(shop);
});
afterEach(() => shop.database.close());

const buildCreditSale = (lineCount = 1) =>
  buildSaleInput(shop, { items: Array(lineCount).fill({ product }), customer, payments: [] });

async function countSaleStatements(lineCount) {
  const input = await buildCreditSale(lineCount);
  driver.statements = [];
  await completeSale(shop, input);
  return driver.statements.length;
}

test('two concurrent checkouts of one cart save one sale', async () => {
  const input = await buildCreditSale();
  await Promise.all([completeSale(shop, input), completeSale(shop, input)]);
  assert.equal((await listDocuments(shop.executor)).items.length, 1);
});

test('a failure at any statement of a sale leaves the database unchanged', async () => {
  const statementCount = await countSaleStatements(1);
  const input = await buildCreditSale();
  await saveActiveCart(shop, input.cart);
  const expectedDump = await dumpDatabase(shop.executor);

  for (let failingIndex = 0; failingIndex < statementCount; failingIndex++) {
    let statementIndex = 0;
    driver.shouldFail = () => statementIndex++ === failingIndex;
    await assert.rejects(completeSale(shop, input), driver.error);
    assert.deepEqual(await dumpDatabase(shop.executor), expectedDump);
  }
});

test('a failed sale consumes no number', async () => {
  driver.shouldFail = (statement) => statement === 'COMMIT';
  await assert.rejects(completeSale(shop, await buildCreditSale()));

  driver.shouldFail = () => false;
  assert.equal((await completeSale(shop, await buildCreditSale())).number, 'INV-0001');
});

test('a failed sale publishes no change', async () => {
  const publishedTopics = [];
  shop.database.subscribeToChanges((topics) => publishedTopics.push(...topics));
  driver.shouldFail = (statement) => statement === 'COMMIT';
  await assert.rejects(completeSale(shop, await buildCreditSale()));
  assert.deepEqual(publishedTopics, []);
});

test('a sale deletes its cart', async () => {
  const input = await buildCreditSale();
  await saveActiveCart(shop, input.cart);
  await completeSale(shop, input);
  assert.equal(await findActiveCart(shop.executor), null);
});

test('a cart write that arrives after the sale does not restore the cart', async () => {
  const input = await buildCreditSale();
  await completeSale(shop, input);
  await saveActiveCart(shop, input.cart);
  assert.equal(await findActiveCart(shop.executor), null);
});

test('a sale of 50 lines takes as many driver calls as a sale of one', async () => {
  assert.equal(await countSaleStatements(50), await countSaleStatements(1));
});

test('a sale takes at most 20 driver calls', async () => {
  assert.ok((await countSaleStatements(1)) <= 20);
});
