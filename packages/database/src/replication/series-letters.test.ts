import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import { addDocument, addProduct, openTestShop, sellItems } from '../../test/index.ts';
import { DEVICE_SETTING, saveSetting } from '../index.ts';
import { listUsedSeriesLetters } from './series-letters.ts';

let shop;
beforeEach(async () => {
  shop = await openTestShop();
});
afterEach(() => shop.database.close());

const setSeriesLetter = (seriesLetter) => saveSetting(shop.database, DEVICE_SETTING, { id: 'phone', seriesLetter });

test("the phone's letter is in use before it has a document", async () => {
  await setSeriesLetter('C');
  assert.deepEqual(await listUsedSeriesLetters(shop.executor), ['C']);
});

test('the letter of a document of any type is in use', async () => {
  const items = [{ product: await addProduct(shop) }];
  await sellItems(shop, { items });
  await setSeriesLetter('Z');
  await addDocument(shop, 'quotation', { items });
  await setSeriesLetter('C');
  assert.deepEqual((await listUsedSeriesLetters(shop.executor)).sort(), ['', 'C', 'Z']);
});
