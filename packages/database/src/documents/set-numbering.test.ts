import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import { addProduct, openTestShop, sellItems } from '../../test/index.ts';
import { setNumbering } from '../index.ts';

let shop, items;
beforeEach(async () => {
  shop = await openTestShop();
  items = [{ product: await addProduct(shop) }];
  await sellItems(shop, { items });
});
afterEach(() => shop.database.close());

test('the next invoice takes the new prefix and number', async () => {
  await setNumbering(shop, { type: 'invoice', prefix: 'TK/26', nextSequenceNumber: 501 });
  assert.equal((await sellItems(shop, { items })).number, 'TK/26-0501');
});

test('a used number is refused', async () => {
  await assert.rejects(setNumbering(shop, { type: 'invoice', prefix: 'INV', nextSequenceNumber: 1 }), {
    code: 'numberAlreadyUsed',
  });
});

test('the prefix of another type is refused', async () => {
  await assert.rejects(setNumbering(shop, { type: 'return', prefix: 'cn', nextSequenceNumber: 1 }), {
    code: 'duplicatePrefix',
  });
});

test('a prefix that another type has issued this year is refused', async () => {
  await setNumbering(shop, { type: 'invoice', prefix: 'TK', nextSequenceNumber: 2 });
  await assert.rejects(setNumbering(shop, { type: 'creditNote', prefix: 'INV', nextSequenceNumber: 1 }), {
    code: 'duplicatePrefix',
  });
});
