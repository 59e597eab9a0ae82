import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import { addProduct, addStaff, openTestShop } from '../../test/index.ts';
import { getProduct } from '../products/index.ts';
import { DEVICE_SETTING, saveSetting } from '../settings/index.ts';
import { assignBarcodes } from './assign-barcodes.ts';

let shop;
beforeEach(async () => (shop = await openTestShop()));
afterEach(() => shop.database.close());

/** Returns the barcode of a new product, when the random source yields `serials` in turn. */
async function assignWithSerials(...serials) {
  const getRandomBytes = () => Uint8Array.from(serials.shift(), Number);
  const { id } = await addProduct(shop);
  await assignBarcodes({ ...shop, cryptography: { ...shop.cryptography, getRandomBytes } }, [id]);
  return (await getProduct(shop.executor, id)).barcode;
}

test('a product without a barcode gets an in-store EAN-13', async () => {
  assert.equal(await assignWithSerials('12345678'), '2000123456782');
});

test("the second phone's code differs for the same serial", async () => {
  await saveSetting(shop.database, DEVICE_SETTING, { id: 'device-2', seriesLetter: 'B' });
  assert.equal(await assignWithSerials('12345678'), '2001123456789');
});

test('a code that is in use is skipped', async () => {
  await addProduct(shop, { barcode: '2000123456782' });
  assert.equal(await assignWithSerials('12345678', '00000001'), '2000000000015');
});

test('an existing barcode is kept', async () => {
  const { id } = await addProduct(shop, { barcode: '8900000123483' });
  await assignBarcodes(shop, [id]);
  assert.equal((await getProduct(shop.executor, id)).barcode, '8900000123483');
});

test('a cashier cannot assign barcodes', async () => {
  const { id } = await addProduct(shop);
  await assert.rejects(assignBarcodes(await addStaff(shop, 'cashier'), [id]), { code: 'permissionDenied' });
});
