import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, afterEach, before, describe, test } from 'node:test';
import { startChildActor } from '../../../dev/tools/child-actor.ts';
import { startInProcessBackend } from './in-process-backend.ts';
import { startLossyProxy } from './lossy-proxy.ts';

const backend = await startInProcessBackend();
const proxy = await startLossyProxy(backend.server.url, 8);
const runningPhones = [];

afterEach(() => runningPhones.splice(0).forEach((phone) => phone.stop()));
after(async () => {
  runningPhones.forEach((phone) => phone.stop());
  proxy.stop();
  await backend.stop();
});

/** Returns one phone for each clock skew. The first creates the shop, and the others join it. */
async function startShop(clockSkews = [0, 0], productCount = 1) {
  const email = `${randomUUID()}@example.com`;
  const phones = clockSkews.map((clockSkewSeconds, seed) =>
    startChildActor(import.meta.resolve('./phone-actions.ts'), { baseUrl: proxy.url, seed, clockSkewSeconds }),
  );
  runningPhones.push(...phones);
  for (const phone of phones) {
    const signInInput = { email, code: await backend.requestCode(email), deviceName: 'Phone' };
    await phone.call(phone === phones[0] ? 'createShop' : 'joinShop', signInInput, productCount);
    await phone.call('replicate');
  }
  return phones;
}

async function replicateInOrder(...phones) {
  for (const phone of phones) await phone.call('replicate');
}

test('a sale made offline is pending, and becomes synced after reconnecting', async () => {
  const [phone] = await startShop([0]);
  proxy.lossRate = 1;
  const { id } = await phone.call('sellForCash');
  await assert.rejects(phone.call('replicate'), { code: 'serverUnreachable' });
  const offlineState = await phone.call('getSyncState', id);

  proxy.lossRate = 0;
  await phone.call('replicate');
  assert.deepEqual([offlineState, await phone.call('getSyncState', id)], ['pending', 'synced']);
});

test('a second phone numbers its invoices in its own series', async () => {
  const phones = await startShop();
  const invoices = await Promise.all(phones.map((phone) => phone.call('sellForCash')));
  assert.deepEqual(
    invoices.map((invoice) => invoice.number),
    ['INV-0001', 'INV-B-0001'],
  );
});

test('an idle cycle costs one request', async () => {
  const [phone] = await startShop([0]);
  await phone.call('replicate');
  backend.requestPaths.length = 0;
  await phone.call('replicate');
  assert.equal(backend.requestPaths.length, 1);
});

test('a product photo reaches the other phone', async () => {
  const [first, second] = await startShop();
  const imageId = await first.call('addPhoto', Uint8Array.of(255, 216, 0, 7));
  await replicateInOrder(first, second);
  assert.deepEqual([...(await second.call('readPhoto', imageId))], [255, 216, 0, 7]);
});

test('the later of two offline edits wins, even when it is pushed first', async () => {
  const [earlier, later] = await startShop([0, 60]);
  await earlier.call('editProduct', { name: 'Earlier' });
  await later.call('editProduct', { name: 'Later' });
  await replicateInOrder(later, earlier);
  assert.equal((await earlier.call('listRecords', 'product'))[0].name, 'Later');
});

test('a failed local write skips none of the pulled pages', async () => {
  const [first, second] = await startShop();
  for (let index = 0; index < 1200; index++) await first.call('addCustomer');
  await first.call('replicate');

  await second.call('failNextStatement', 'INSERT INTO "partyRecords"');
  await assert.rejects(second.call('replicate'), /disk I\/O error/);
  await second.call('replicate');
  assert.equal((await second.call('listRecords', 'party')).length, 1201);
});

test("a phone below the shop's format version pushes its sales and nothing else", async () => {
  const [phone] = await startShop([0]);
  const [shop] = await phone.call('listRecords', 'shop');
  await backend.runQuery('UPDATE shops SET format_version = 2 WHERE id = $1', [shop.id]);
  await phone.call('sellForCash');
  await phone.call('editProduct', { name: 'Renamed' });

  backend.requestPaths.length = 0;
  await assert.rejects(phone.call('replicate'), { code: 'updateRequired' });
  assert.deepEqual(backend.requestPaths, [`/shops/${shop.id}/status`, `/shops/${shop.id}/records/document`]);
});

describe('three phones with skewed clocks, losing a quarter of the requests and replies', () => {
  const MAX_ATTEMPT_COUNT = 500;
  const writtenIds = new Set();
  let dumps;

  async function replicateUntilSuccess(phone) {
    for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount++) {
      const error = await phone.call('replicate').catch((failure) => failure);
      if (!error) return;
      if (error.code !== 'serverUnreachable') throw error;
    }
    assert.fail(`No cycle succeeded in ${MAX_ATTEMPT_COUNT} attempts`);
  }

  async function workAndReplicate(phone) {
    writtenIds.add((await phone.call('sellForCash')).id);
    for (let roundCount = 0; roundCount < 4; roundCount++) {
      for (const id of await phone.call('runRandomOperations', 25)) writtenIds.add(id);
      await replicateUntilSuccess(phone);
    }
  }

  before(async () => {
    const phones = await startShop([0, -7200, 90_000], 4);
    proxy.lossRate = 0.25;
    await Promise.all(phones.map(workAndReplicate));
    await Promise.all(phones.map(replicateUntilSuccess));
    dumps = await Promise.all(phones.map((phone) => phone.call('dumpShop')));
  });

  test('they end with identical records, stock, balances and report totals', () => {
    assert.deepEqual(dumps.slice(1), [dumps[0], dumps[0]]);
  });

  test('no record is lost', () => {
    assert.deepEqual(writtenIds.difference(new Set(dumps[0].records.map((record) => record.id))), new Set());
  });

  test('no document is doubled and no number repeats', () => {
    const documents = dumps[0].records.filter((record) => record.number);
    const numbers = new Set(documents.filter(({ id }) => writtenIds.has(id)).map((document) => document.number));
    assert.equal(numbers.size, documents.length);
  });
});
