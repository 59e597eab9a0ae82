import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';
import { isDeepStrictEqual } from 'node:util';
import { startChildActor } from '../../dev/tools/child-actor.ts';
import { createPhone } from '../../packages/database/src/backup/test/backup-phone.ts';
import { addSaleWithPhoto } from '../../packages/database/src/backup/test/shop-history.ts';
import { killDuring, KILLS_PER_SCENARIO } from './kill-loop.ts';

// With three, a lost restore differs from one that was committed but not yet acknowledged.
const SHOP_COUNT = 3;

async function createBackedUpShop(context) {
  const phone = createPhone(context);
  for (const name of ['Tea', 'Rice', 'Soap']) await phone.withShop((shop) => addSaleWithPhoto(shop, name));
  return { ...(await phone.readData()), bytes: await phone.createBackupBytes() };
}

test(`after each of ${KILLS_PER_SCENARIO} kills during restores, the phone has the old shop or the new one, whole`, async (context) => {
  const shops = [];
  while (shops.length < SHOP_COUNT) shops.push(await createBackedUpShop(context));
  const { rootDirectory } = createPhone(context);
  process.env.NODE_COMPILE_CACHE = join(rootDirectory, 'compile-cache');
  const startPhone = () => startChildActor(import.meta.resolve('./restore-actions.ts'), { rootDirectory });

  let phone = startPhone();
  context.after(() => phone.stop());
  let [currentShop] = shops;
  const getNextShop = () => shops[(shops.indexOf(currentShop) + 1) % SHOP_COUNT];
  await phone.call('restoreArchive', currentShop.bytes);

  for (let index = 0; index < KILLS_PER_SCENARIO; index++) {
    await killDuring(phone, 600, async () => {
      await phone.call('restoreArchive', getNextShop().bytes);
      currentShop = getNextShop();
    });
    phone = startPhone();
    const { records, images, integrity, projections, rebuiltProjections } = await phone.call('inspectShop');
    if (isDeepStrictEqual(records, getNextShop().records)) currentShop = getNextShop();
    assert.equal(integrity, 'ok');
    assert.deepEqual(projections, rebuiltProjections);
    assert.deepEqual(records, currentShop.records);
    assert.partialDeepStrictEqual(images, currentShop.images);
  }
});
