import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import { addProduct, openTestShop } from '../../test/index.ts';
import { getProduct, setGstRates, updateMrp } from '../index.ts';

let shop;
beforeEach(async () => {
  shop = await openTestShop();
});
afterEach(() => shop.database.close());

test('a price that is already above its MRP does not block an inclusive rate', async () => {
  const { id } = await addProduct(shop, { salePricePaise: 55_00 });
  await updateMrp(shop, { productId: id, mrpPaise: 50_00 });
  await setGstRates(shop, { productIds: [id], gstRateBasisPoints: 500, taxInclusive: true });
  assert.equal((await getProduct(shop.executor, id)).gstRateBasisPoints, 500);
});

test('a rate that takes the price of a carton above the MRP is refused', async () => {
  const bulkUnit = { unit: 'carton', conversionFactor: 10, salePricePaise: 500_00 };
  const { id } = await addProduct(shop, { salePricePaise: null, mrpPaise: 50_00, bulkUnit });
  await assert.rejects(setGstRates(shop, { productIds: [id], gstRateBasisPoints: 500, taxInclusive: false }), {
    code: 'priceAboveMrp',
  });
});
