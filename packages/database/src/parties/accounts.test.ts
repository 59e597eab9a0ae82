import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import { addParty, addPayment, openTestShop } from '../../test/index.ts';
import { getAccount, getPartyTotals, listAccounts, setPartyArchived, sumAccountSections } from '../index.ts';
import { PAGE_SIZE } from '../sql/index.ts';

const FILTER = { type: 'customer', isArchived: false, today: '2027-01-09' } as const;
let shop;
beforeEach(async () => {
  shop = await openTestShop();
});
afterEach(() => shop.database.close());

async function addDebtor(name, dueDate) {
  const { id } = await addParty(shop, { name });
  await addPayment(shop, { partyId: id, kind: 'charge', amountPaise: 10_00, date: '2027-01-01', dueDate });
}

async function listNames(filter = {}, cursor = null) {
  return (await listAccounts(shop.executor, { ...FILTER, ...filter }, cursor)).items.map((account) => account.name);
}

test('accounts due today come first, then overdue ones, then the rest', async () => {
  await addDebtor('Asha', '2027-01-10');
  await addDebtor('Bina', '2027-01-08');
  await addDebtor('Chetan', '2027-01-09');
  assert.deepEqual(await listNames(), ['Chetan', 'Bina', 'Asha']);
});

test('a page that ends inside a section continues there, and starts the next section from its first name', async () => {
  await addParty(shop, { name: 'Asha' });
  for (let index = 0; index < PAGE_SIZE; index++) await addDebtor('Bina', '2027-01-08');
  await addDebtor('Chetan', '2027-01-08');
  const { nextCursor } = await listAccounts(shop.executor, FILTER);
  assert.deepEqual(await listNames({}, nextCursor), ['Chetan', 'Asha']);
});

test('a section’s total is the sum of its dues, without advances', async () => {
  await addDebtor('Asha', '2027-01-09');
  await addDebtor('Bina', '2027-01-08');
  await addDebtor('Chetan', '2027-01-02');
  await addParty(shop, { openingBalancePaise: 70_00 });
  await addParty(shop, { openingBalancePaise: -5_00 });
  assert.deepEqual(await sumAccountSections(shop.executor, FILTER), { dueToday: 10_00, overdue: 20_00, other: 70_00 });
});

test('a customer’s advance counts as payable, and is not netted against dues', async () => {
  await addParty(shop, { openingBalancePaise: 100_00 });
  await addParty(shop, { openingBalancePaise: -20_00 });
  await addParty(shop, { type: 'supplier', openingBalancePaise: 300_00 });
  const totals = await getPartyTotals(shop.executor, { includesSuppliers: true });
  assert.deepEqual([totals.receivablePaise, totals.payablePaise], [100_00, 320_00]);
});

test('paying the old dues clears what is overdue, despite an opening balance', async () => {
  const { id: partyId } = await addParty(shop, { openingBalancePaise: 50_00 });
  await addPayment(shop, { partyId, kind: 'charge', amountPaise: 10_00, date: '2027-01-01' });
  const { oldDuesPaise } = await getAccount(shop.executor, partyId, FILTER.today);
  await addPayment(shop, { partyId, amountPaise: oldDuesPaise });
  assert.equal((await getAccount(shop.executor, partyId, FILTER.today)).overdue, null);
});

test('an archived party moves to the archived list', async () => {
  await setPartyArchived(shop, { id: (await addParty(shop)).id, archived: true });
  assert.deepEqual([await listNames(), await listNames({ isArchived: true })], [[], ['Meena Joshi']]);
});

test('a party with a balance cannot be archived', async () => {
  const { id } = await addParty(shop, { openingBalancePaise: 1_00 });
  await assert.rejects(setPartyArchived(shop, { id, archived: true }), { code: 'partyHasBalance' });
});
