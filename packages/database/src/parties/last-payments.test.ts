import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import { addParty, addPayment, openTestShop } from '../../test/index.ts';
import { cancelPayment, getLastPaymentDates } from '../index.ts';

let shop;
beforeEach(async () => {
  shop = await openTestShop();
  await addParty(shop, { id: 'meena', openingBalancePaise: 100_00 });
});
afterEach(() => shop.database.close());

function addEntry(overrides) {
  return addPayment(shop, { partyId: 'meena', amountPaise: 10_00, ...overrides });
}

async function getLastPaymentDate() {
  return (await getLastPaymentDates(shop.executor, ['meena'])).get('meena');
}

test('the last payment is the one with the latest date, not the one entered last', async () => {
  await addEntry({ date: '2027-01-05' });
  await addEntry({ date: '2027-01-02' });
  assert.equal(await getLastPaymentDate(), '2027-01-05');
});

test('a later write-off does not count as a payment', async () => {
  await addEntry({ date: '2027-01-02' });
  await addEntry({ date: '2027-01-05', kind: 'writeOff' });
  assert.equal(await getLastPaymentDate(), '2027-01-02');
});

test('a cancelled payment does not count', async () => {
  await addEntry({ id: 'payment' });
  await cancelPayment(shop, { id: 'payment', reason: 'Mistake' });
  assert.equal(await getLastPaymentDate(), null);
});

test('another party’s payment does not count', async () => {
  await addParty(shop, { id: 'imran', openingBalancePaise: 100_00 });
  await addEntry({ partyId: 'imran' });
  assert.equal(await getLastPaymentDate(), null);
});
