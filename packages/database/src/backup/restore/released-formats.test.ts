/** The fixture is a backup as users hold it. Never regenerate it: add one for each new format. */
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { beforeEach, describe, test } from 'node:test';
import { dumpProjections, getBalance, getStock, sellItems } from '../../../test/index.ts';
import { rebuildProjections, verifyPin } from '../../index.ts';
import { createPhone } from '../test/backup-phone.ts';

describe('a backup of format 1', () => {
  let phone, images, product, customer;
  beforeEach(async (context) => {
    phone = createPhone(context);
    await phone.restoreBytes(readFileSync(new URL('../test/format-1.zip', import.meta.url)));
    const data = await phone.readData();
    const findNamed = (name) => Object.values(data.records).find((record) => record.name === name);
    [images, product, customer] = [data.images, findNamed('Assam Tea'), findNamed('Meena Joshi')];
  });

  test('unlocks with its PIN', async () => {
    await assert.doesNotReject(phone.withShop((shop) => verifyPin(shop, { staffId: shop.staffId, pin: '1234' })));
  });

  test('has its photo', () => {
    assert.deepEqual(Object.keys(images), [`${product.images[0].id}.jpg`]);
  });

  test('has its stock', async () => {
    assert.equal(await phone.withShop((shop) => getStock(shop, product)), 8000);
  });

  test('has its balance', async () => {
    assert.equal(await phone.withShop((shop) => getBalance(shop, customer)), 118_00);
  });

  test('continues its invoice numbers', async () => {
    const invoice = await phone.withShop((shop) => sellItems(shop, { items: [{ product }] }));
    assert.equal(invoice.number, 'INV-0003');
  });

  test('has the projections that this release derives from its records', async () => {
    await phone.withShop(async ({ database, executor }) => {
      const projections = await dumpProjections(executor);
      await rebuildProjections(database);
      assert.deepEqual(projections, await dumpProjections(executor));
    });
  });
});
