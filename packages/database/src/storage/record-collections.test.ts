import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import { productSchema } from '@pos/domain';
import { buildProduct } from '@pos/domain/testing';
import { addProduct, openTestShop } from '../../test/index.ts';
import { listProducts, saveProduct } from '../index.ts';

let shop, collection;
beforeEach(async () => {
  shop = await openTestShop();
  collection = shop.database.collections.product;
});
afterEach(() => shop.database.close());

test('RxDB reads the record that a command wrote', async () => {
  const product = await addProduct(shop);
  assert.deepEqual((await collection.findOne(product.id).exec()).toJSON(), product);
});

test('a write through RxDB updates the projections', async () => {
  await collection.insert(productSchema.parse(buildProduct({ name: 'Pulled Tea' })));
  assert.equal((await listProducts(shop.executor, {})).items[0].name, 'Pulled Tea');
});

test('a write through RxDB publishes its topics', async () => {
  const publishedTopics = [];
  shop.database.subscribeToChanges((topics) => publishedTopics.push(...topics));
  await collection.insert(productSchema.parse(buildProduct()));
  assert.ok(publishedTopics.includes('products'));
});

test('an edited record is returned again after the checkpoint', async () => {
  const product = await addProduct(shop);
  const { checkpoint } = await collection.storageInstance.getChangedDocumentsSince(10);
  await saveProduct(shop, { ...product, name: 'Green Tea', openingStockMilli: null });

  const { documents } = await collection.storageInstance.getChangedDocumentsSince(10, checkpoint);
  assert.deepEqual(
    documents.map((document) => document.name),
    ['Green Tea'],
  );
});

test('updatedAt rises even when the clock was set back', async () => {
  const product = await addProduct(shop);
  shop.clock.advanceTime({ days: -1 });
  const editedProduct = await saveProduct(shop, { ...product, openingStockMilli: null });
  assert.equal(editedProduct.updatedAt, product.updatedAt + 1);
});
