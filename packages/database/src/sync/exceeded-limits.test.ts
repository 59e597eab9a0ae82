import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import { addNote, addProduct, cancelAsMistake, openTestShop, repeatOnOtherPhone, sellItems } from '../../test/index.ts';
import { listOverReturnedBills, listOversoldProducts } from './exceeded-limits.ts';

let shop, product, invoice;
beforeEach(async () => {
  shop = await openTestShop();
  product = await addProduct(shop, { openingStockMilli: 2000 });
  invoice = await sellItems(shop, { items: [{ product, quantityMilli: 2000 }] });
});
afterEach(() => shop.database.close());

const returnQuantity = (quantityMilli) => addNote(shop, invoice, { values: [quantityMilli], refundMode: 'cash' });

test('a product that is only sold out is not oversold', async () => {
  assert.deepEqual(await listOversoldProducts(shop.executor), []);
});

test('a product whose last pieces two phones sold is oversold', async () => {
  await repeatOnOtherPhone(shop, invoice);
  assert.partialDeepStrictEqual(await listOversoldProducts(shop.executor), [{ id: product.id, stockMilli: -2000 }]);
});

test('two returns that together fit the bill are no excess', async () => {
  await repeatOnOtherPhone(shop, await returnQuantity(1000));
  assert.deepEqual(await listOverReturnedBills(shop.executor, invoice.date), []);
});

test('a bill that two phones each took back in full is listed', async () => {
  await repeatOnOtherPhone(shop, await returnQuantity(2000));
  assert.deepEqual(await listOverReturnedBills(shop.executor, invoice.date), [invoice]);
});

test('cancelling one of the two returns clears the excess', async () => {
  await cancelAsMistake(shop, await repeatOnOtherPhone(shop, await returnQuantity(2000)));
  assert.deepEqual(await listOverReturnedBills(shop.executor, invoice.date), []);
});
