import { writeFileSync } from 'node:fs';
import { createCategory } from '@pos/database';
import { addProduct } from '@pos/database/testing';
import { expectLabel, fillFields, openShop, pressControl } from '../../../../test';
import { ProductTile } from './product-tile';

jest.mock('./product-tile', () => ({ ProductTile: jest.fn(jest.requireActual('./product-tile').ProductTile) }));

test('adding a product to the cart renders only its tile', async () => {
  await openShop(async (shop) => {
    for (let index = 0; index < 12; index++) await addProduct(shop, { name: `Soap ${index}` });
  });
  await expectLabel('Soap 1, ₹100');

  ProductTile.mockClear();
  await pressControl('Soap 1, ₹100');
  await expectLabel('Pay ₹100');

  const renderCount = ProductTile.mock.calls.length;
  // The benchmark reports this count.
  if (process.env.TILE_RENDER_COUNT_PATH) writeFileSync(process.env.TILE_RENDER_COUNT_PATH, String(renderCount));
  expect(renderCount).toBe(1);
});

describe('with a category selected', () => {
  beforeEach(async () => {
    await openShop(async (shop) => {
      const { id: categoryId } = await createCategory(shop, { name: 'Dairy' });
      await addProduct(shop, { name: 'Ghee', categoryId });
      await addProduct(shop);
    });
    await pressControl('Dairy');
  });

  test('a search looks in all categories', async () => {
    await fillFields({ 'Name or barcode': 'tea' });
    await expectLabel('Assam Tea, ₹100');
  });

  test('the next bill starts with all categories', async () => {
    await pressControl('Ghee, ₹100');
    await pressControl('View bill');
    await pressControl('Hold bill');
    await expectLabel('Assam Tea, ₹100');
  });
});
