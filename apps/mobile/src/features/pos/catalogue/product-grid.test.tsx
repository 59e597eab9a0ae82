import { writeFileSync } from 'node:fs';
import { addProduct } from '@pos/database/testing';
import { expectLabel, openShop, press } from '../../../../test';
import { ProductTile } from './product-tile';

jest.mock('./product-tile', () => ({ ProductTile: jest.fn(jest.requireActual('./product-tile').ProductTile) }));

test('adding a product to the cart renders only its tile', async () => {
  await openShop(async (shop) => {
    for (let index = 0; index < 12; index++) await addProduct(shop, { name: `Soap ${index}` });
  });
  await expectLabel('Soap 1, ₹100');

  ProductTile.mockClear();
  await press('Soap 1, ₹100');
  await expectLabel('Pay ₹100');

  const renderCount = ProductTile.mock.calls.length;
  // The benchmark reports this count.
  if (process.env.TILE_RENDER_COUNT_PATH) writeFileSync(process.env.TILE_RENDER_COUNT_PATH, String(renderCount));
  expect(renderCount).toBe(1);
});
