import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import { addDocument, addParty, addPayment, addProduct, openTestShop } from '../../test/index.ts';
import { getPartyStatement, listLedgerEntries } from '../index.ts';
import { PAGE_SIZE } from '../sql/index.ts';

let shop, partyId;
beforeEach(async () => {
  shop = await openTestShop();
  const party = await addParty(shop, { openingBalancePaise: 50_00 });
  partyId = party.id;
  await addDocument(shop, 'invoice', {
    items: [{ product: await addProduct(shop) }],
    party,
    date: '2026-12-10',
    payment: { mode: 'upi', amountPaise: 30_00 },
  });
  await addPayment(shop, { partyId, amountPaise: 20_00 });
});
afterEach(() => shop.database.close());

const listBalances = (entries) => entries.map(({ kind, balancePaise }) => `${kind} ${balancePaise / 100}`);

test('the ledger shows the balance after each entry, from the newest', async () => {
  const { items } = await listLedgerEntries(shop.executor, partyId);
  assert.deepEqual(listBalances(items), ['payment 100', 'payment 120', 'invoice 150', 'opening 50']);
});

test('the running balance continues on the next page', async () => {
  for (let count = 0; count < PAGE_SIZE - 2; count++) await addPayment(shop, { partyId, amountPaise: 1_00 });
  const { nextCursor } = await listLedgerEntries(shop.executor, partyId);
  const { items } = await listLedgerEntries(shop.executor, partyId, nextCursor);
  assert.deepEqual(listBalances(items), ['invoice 150', 'opening 50']);
});

test('a statement has the entries of its range between the balances around them', async () => {
  const statement = await getPartyStatement(shop.executor, partyId, { startDate: '2026-12-01', endDate: '2026-12-31' });
  assert.deepEqual(
    [statement.openingBalancePaise, listBalances(statement.entries), statement.closingBalancePaise],
    [50_00, ['invoice 150', 'payment 120'], 120_00],
  );
});

test('a statement without entries carries the balance through', async () => {
  const statement = await getPartyStatement(shop.executor, partyId, { startDate: '2027-01-01', endDate: '2027-01-05' });
  assert.deepEqual([statement.openingBalancePaise, statement.closingBalancePaise], [120_00, 120_00]);
});
