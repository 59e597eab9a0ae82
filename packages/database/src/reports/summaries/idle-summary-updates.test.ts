import assert from 'node:assert/strict';
import { afterEach, beforeEach, mock, test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { addProduct, openTestShop, sellItems } from '../../../test/index.ts';
import { startIdleSummaryUpdates } from './idle-summary-updates.ts';

let shop;
let product;
let stopUpdates;
beforeEach(async () => {
  shop = await openTestShop();
  product = await addProduct(shop, { openingStockMilli: 100_000 });
  mock.timers.enable({ apis: ['setTimeout'] });
  stopUpdates = startIdleSummaryUpdates(shop.database, assert.ifError);
});
afterEach(() => {
  stopUpdates();
  mock.timers.reset();
  return shop.database.close();
});

const makeSale = () => sellItems(shop, { items: [{ product }] });

async function advanceTimers(durationMs) {
  mock.timers.tick(durationMs);
  await setImmediate();
}

async function countSummedDocuments() {
  return (await shop.executor.selectFrom('reportDocuments').select('id').execute()).length;
}

test('a sale is added to the summaries after 30 idle seconds', async () => {
  await makeSale();
  await advanceTimers(30_000);
  assert.equal(await countSummedDocuments(), 1);
});

test('another sale postpones the update', async () => {
  await makeSale();
  await advanceTimers(20_000);
  await makeSale();
  await advanceTimers(20_000);
  assert.equal(await countSummedDocuments(), 0);
});

test('a backlog is added in batches of 50', async () => {
  for (let saleCount = 0; saleCount < 51; saleCount++) await makeSale();
  await advanceTimers(30_000);
  const firstCount = await countSummedDocuments();
  await advanceTimers(250);
  assert.deepEqual([firstCount, await countSummedDocuments()], [50, 51]);
});

test('nothing is added after the updates are stopped', async () => {
  await makeSale();
  stopUpdates();
  await advanceTimers(30_000);
  assert.equal(await countSummedDocuments(), 0);
});
