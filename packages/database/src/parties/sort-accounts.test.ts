import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import { addParty, addPayment, openTestShop } from '../../test/index.ts';
import { listSortedAccounts } from '../index.ts';
import { PAGE_SIZE } from '../sql/index.ts';

const FILTER = { type: 'customer', isArchived: false, today: '2027-01-09', sortField: 'balance' } as const;
let shop;
beforeEach(async () => {
  shop = await openTestShop();
});
afterEach(() => shop.database.close());

async function listNames(filter = {}, cursor = null) {
  const { items } = await listSortedAccounts(shop.executor, { ...FILTER, ...filter }, cursor);
  return items.map((account) => account.name);
}

test('the order by balance runs from the highest due, through settled accounts, to advances', async () => {
  await addParty(shop, { name: 'Asha', openingBalancePaise: -90_00 });
  await addParty(shop, { name: 'Bina' });
  await addParty(shop, { name: 'Chetan', openingBalancePaise: 10_00 });
  await addParty(shop, { name: 'Deepa', openingBalancePaise: 50_00 });
  assert.deepEqual(await listNames(), ['Deepa', 'Chetan', 'Bina', 'Asha']);
});

test('a page that ends among equal balances continues with the next older party', async () => {
  await addParty(shop, { name: 'Asha', openingBalancePaise: -1_00 });
  await addParty(shop, { name: 'Chetan' });
  for (let index = 0; index < PAGE_SIZE; index++) await addParty(shop, { name: 'Bina' });
  const { nextCursor } = await listSortedAccounts(shop.executor, FILTER);
  assert.deepEqual(await listNames({}, nextCursor), ['Chetan', 'Asha']);
});

test('the order by balance lists only the matches of searchText', async () => {
  await addParty(shop, { name: 'Asha' });
  await addParty(shop, { name: 'Chetan' });
  assert.deepEqual(await listNames({ searchText: 'chetan' }), ['Chetan']);
});

test('the order by name does not move an overdue account up', async () => {
  const { id: partyId } = await addParty(shop, { name: 'Bina' });
  await addPayment(shop, { partyId, kind: 'charge', amountPaise: 10_00, date: '2027-01-01', dueDate: '2027-01-02' });
  await addParty(shop, { name: 'Asha' });
  assert.deepEqual(await listNames({ sortField: 'name' }), ['Asha', 'Bina']);
});
