import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import { LICENSE_SETTING, recordClockReading, saveSetting } from '@pos/database';
import { addProduct, openTestShop, sellItems } from '@pos/database/testing';
import { getClockReading } from '@pos/domain';

let shop, product;

/** The app records the clock whenever its hour changes. */
async function setClock(localTime) {
  shop.clock.setTime(`${localTime}+05:30`);
  await recordClockReading(shop.database, getClockReading(shop.clock.getTimestamp()));
}

async function sellAt(localTime) {
  await setClock(localTime);
  return sellItems(shop, { items: [{ product }] });
}

beforeEach(async () => {
  shop = await openTestShop();
  await saveSetting(shop.database, LICENSE_SETTING, { paidUntil: '2027-12-31', clockHistory: null });
  product = await addProduct(shop);
});
afterEach(() => shop.database.close());

test('numbers go on after the clock is set back', async () => {
  await sellAt('2027-02-10T10:00');
  assert.equal((await sellAt('2027-02-03T10:00')).number, 'INV-0002');
});

test('numbers restart at midnight on 31 March, Indian time', async () => {
  await sellAt('2027-03-31T23:59');
  const { number, date } = await sellAt('2027-04-01T00:00');
  assert.deepEqual({ number, date }, { number: 'INV-0001', date: '2027-04-01' });
});

test('each financial year keeps its own series when the clock crosses 31 March both ways', async () => {
  const numbers = [];
  for (const localTime of [
    '2027-03-31T10:00',
    '2027-03-31T11:00',
    '2027-04-01T10:00',
    '2027-03-31T12:00',
    '2027-04-01T11:00',
  ])
    numbers.push((await sellAt(localTime)).sequenceNumber);
  assert.deepEqual(numbers, [1, 2, 1, 3, 2]);
});

test('a sale made after the clock is set back still reaches replication', async () => {
  const { storageInstance } = shop.database.collections.document;
  await sellAt('2027-02-10T10:00');
  const { checkpoint } = await storageInstance.getChangedDocumentsSince(10);

  const invoice = await sellAt('2027-02-03T10:00');
  const { documents } = await storageInstance.getChangedDocumentsSince(10, checkpoint);
  assert.deepEqual(
    documents.map((document) => document.id),
    [invoice.id],
  );
});

test('an edit made after the clock is set back is still the newest version', async () => {
  await setClock('2027-02-10T10:00');
  const firstEdit = await addProduct(shop, product);
  await setClock('2027-02-03T10:00');
  assert.ok((await addProduct(shop, product)).updatedAt > firstEdit.updatedAt);
});

test('a paid shop bills again once a clock that ran years ahead is corrected', async () => {
  await sellAt('2027-02-10T10:00');
  await assert.rejects(sellAt('2037-02-10T10:00'), { code: 'licenseExpired' });
  assert.equal((await sellAt('2027-02-10T11:00')).number, 'INV-0002');
});
