import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import { addProduct, openTestShop } from '../../test/index.ts';
import {
  archiveCategory,
  createCategory,
  getProduct,
  listCategories,
  moveCategoryUp,
  renameCategory,
} from '../index.ts';

let shop;
let snacks;
beforeEach(async () => {
  shop = await openTestShop();
  await createCategory(shop, { name: 'Dairy' });
  snacks = await createCategory(shop, { name: 'Snacks' });
});
afterEach(() => shop.database.close());

test('a category cannot take the name of another', async () => {
  await assert.rejects(renameCategory(shop, { id: snacks.id, name: 'DAIRY' }), { code: 'duplicateCategory' });
});

test('moving a category up changes the order', async () => {
  await moveCategoryUp(shop, snacks.id);
  assert.deepEqual(
    (await listCategories(shop.executor)).map((category) => category.name),
    ['Snacks', 'Dairy'],
  );
});

test('the products of a deleted category stay without one', async () => {
  const product = await addProduct(shop, { categoryId: snacks.id });
  await archiveCategory(shop, snacks.id);
  assert.partialDeepStrictEqual(await getProduct(shop.executor, product.id), { categoryId: null, archived: false });
});
