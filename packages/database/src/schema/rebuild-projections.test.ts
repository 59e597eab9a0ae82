import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addParty, addProduct, dumpProjections, openTestShop, sellItems } from '../../test/index.ts';
import { rebuildProjections } from './rebuild-projections.ts';

test('a rebuild gives the tables that the commands maintained', async (context) => {
  const shop = await openTestShop();
  context.after(() => shop.database.close());
  const items = [{ product: await addProduct(shop, { openingStockMilli: 4000, reorderLevelMilli: 1000 }) }];
  const customer = await addParty(shop, { openingBalancePaise: 40_00 });
  await sellItems(shop, { items });
  await sellItems(shop, { items, customer, payments: [] });
  await sellItems(shop, { items, customer, payments: [{ mode: 'upi', amountPaise: 170_00, reference: null }] });
  const expectedDump = await dumpProjections(shop.executor);

  await rebuildProjections(shop.database);
  assert.deepEqual(await dumpProjections(shop.executor), expectedDump);
});
