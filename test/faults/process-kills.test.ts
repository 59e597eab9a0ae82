import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, describe, test } from 'node:test';
import { startInProcessBackend } from '../../apps/server/test/in-process-backend.ts';
import { timeCall } from '../../bench/timing.ts';
import { startChildActor } from '../../dev/tools/child-actor.ts';
import { assertDatabaseIntact, killDuring, KILLS_PER_SCENARIO, random } from './kill-loop.ts';

// A new shop follows after this many kills, because each check reads the whole database.
const MAX_KILLS_PER_SHOP = 20;
const IMPORT_ROW_COUNT = 600;
const SUMMARY_UPDATE_PROBABILITY = 0.25;

const directory = mkdtempSync(join(tmpdir(), 'process-kills-'));
process.env.NODE_COMPILE_CACHE = join(directory, 'compile-cache');
const backend = await startInProcessBackend();
after(async () => {
  await backend.stop();
  rmSync(directory, { recursive: true });
});

/** Sets a phone up with `action`, and returns it with a function that starts it again on the same storage. */
async function installApp(context, action, email = `${randomUUID()}@example.com`) {
  const options = { baseUrl: backend.server.url, databasePath: join(directory, `${randomUUID()}.db`) };
  function startPhone() {
    const phone = startChildActor(import.meta.resolve('./killed-phone-actions.ts'), {
      ...options,
      seed: random.getInteger(1, 1e6),
    });
    context.after(() => phone.stop());
    return phone;
  }
  const phone = startPhone();
  await phone.call(action, { email, code: await backend.requestCode(email), deviceName: 'Phone' }, 3);
  options.secretEntries = await phone.call('getSecretEntries');
  await phone.call('sellForCash');
  await phone.call('replicate');
  return { phone, startPhone };
}

function createWriteScenario(writeRecords) {
  return async (context, killCount) => {
    let { phone, startPhone } = await installApp(context, 'createShop');
    const acknowledgedIds = new Set();
    for (let index = 0; index < killCount; index++) {
      await killDuring(phone, 150, async () => {
        (await writeRecords(phone)).forEach((id) => acknowledgedIds.add(id));
        if (random.getFraction() < SUMMARY_UPDATE_PROBABILITY) await phone.call('updateSummaries');
      });
      phone = startPhone();
      await assertDatabaseIntact(phone, acknowledgedIds);
    }
  };
}

const SCENARIOS = {
  sales: createWriteScenario(async (phone) => [
    (await phone.call(random.pickItem(['sellForCash', 'sellOnCredit']))).id,
  ]),
  'returns, cancellations and payments': createWriteScenario(async (phone) => {
    if (random.getFraction() < 0.5) return phone.call('runRandomOperations', 1);
    const invoice = await phone.call('sellForCash');
    return [invoice.id, (await phone.call('returnInvoice', invoice)).id];
  }),

  async imports(context, killCount) {
    let { phone, startPhone } = await installApp(context, 'createShop');
    let acknowledgedRowCount = IMPORT_ROW_COUNT;
    await phone.call('importPriceList', acknowledgedRowCount);
    for (let index = 0; index < killCount; index++) {
      await killDuring(phone, 400, async () => {
        await phone.call('importPriceList', acknowledgedRowCount + 1);
        acknowledgedRowCount++;
      });
      phone = startPhone();
      const products = (await assertDatabaseIntact(phone)).filter((record) => record.name?.startsWith('Imported'));
      const prices = new Set(products.map((product) => product.salePricePaise));
      assert.deepEqual([...prices], [products.length], 'An import was saved in part');
      assert.ok(products.length >= acknowledgedRowCount, 'An acknowledged import is lost');
      acknowledgedRowCount = products.length;
    }
  },

  async replication(context, killCount) {
    const email = `${randomUUID()}@example.com`;
    const { phone: otherPhone } = await installApp(context, 'createShop', email);
    let { phone, startPhone } = await installApp(context, 'joinShop', email);
    const acknowledgedIds = new Set();
    async function writeOnBothPhones() {
      for (const writer of [phone, otherPhone])
        (await writer.call('runRandomOperations', 8)).forEach((id) => acknowledgedIds.add(id));
      await otherPhone.call('replicate');
    }

    await writeOnBothPhones();
    const cycleDurationMs = await timeCall(() => phone.call('replicate'));
    for (let index = 0; index < killCount; index++) {
      await writeOnBothPhones();
      await killDuring(phone, cycleDurationMs, () => phone.call('replicate'));
      phone = startPhone();
      await assertDatabaseIntact(phone);
    }
    for (const replica of [phone, otherPhone]) await replica.call('replicate');
    assert.deepEqual(await assertDatabaseIntact(phone, acknowledgedIds), await assertDatabaseIntact(otherPhone));
  },
};

describe('nothing is lost, partial or misnumbered', { concurrency: 3 }, () => {
  for (let doneCount = 0; doneCount < KILLS_PER_SCENARIO; doneCount += MAX_KILLS_PER_SHOP) {
    const killCount = Math.min(MAX_KILLS_PER_SHOP, KILLS_PER_SCENARIO - doneCount);
    for (const [name, runScenario] of Object.entries(SCENARIOS)) {
      test(`after ${killCount} kills during ${name}`, { timeout: 600_000 }, (context) =>
        runScenario(context, killCount),
      );
    }
  }
});
