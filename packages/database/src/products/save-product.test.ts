import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import { addProduct, addStaff, openTestShop } from '../../test/index.ts';
import { countProducts, getProduct } from '../index.ts';

let shop;
beforeEach(async () => {
  shop = await openTestShop();
});
afterEach(() => shop.database.close());

test('saving twice adds the opening stock once', async () => {
  const product = await addProduct(shop, { openingStockMilli: 10_000 });
  await addProduct(shop, { ...product, openingStockMilli: 10_000 });
  assert.equal((await getProduct(shop.executor, product.id)).stockMilli, 10_000);
});

test('raising the reorder level to the stock makes the product low', async () => {
  const product = await addProduct(shop, { openingStockMilli: 10_000 });
  await addProduct(shop, { ...product, reorderLevelMilli: 10_000 });
  assert.equal((await countProducts(shop.executor)).lowStockCount, 1);
});

test('the UPC-A form of an existing EAN-13 barcode is a duplicate', async () => {
  await addProduct(shop, { barcode: '0012345678905' });
  await assert.rejects(addProduct(shop, { barcode: '012345678905' }), { code: 'duplicateBarcode' });
});

test('a price that exceeds the MRP once GST is added is refused', async () => {
  await assert.rejects(addProduct(shop, { mrpPaise: 110_00, gstRateBasisPoints: 1800 }), { code: 'priceAboveMrp' });
});

test('the stock unit cannot change after a movement', async () => {
  const product = await addProduct(shop, { openingStockMilli: 1000 });
  await assert.rejects(addProduct(shop, { ...product, unit: 'kilogram' }), { code: 'stockUnitLocked' });
});

test('a negative price is refused', async () => {
  await assert.rejects(addProduct(shop, { salePricePaise: -1 }), { code: 'invalidInput' });
});

test('a cashier cannot save a product', async () => {
  await assert.rejects(addProduct(await addStaff(shop, 'cashier')), { code: 'permissionDenied' });
});
