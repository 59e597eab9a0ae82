import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import { addParty, addProduct, openTestShop, sellItems } from '../../test/index.ts';
import { saveParty } from '../index.ts';
import { createDocumentEntries } from './create-entries.ts';
import { deleteLedgerEntries, insertLedgerEntries } from './write-entries.ts';

let shop, items;
beforeEach(async () => {
  shop = await openTestShop();
  items = [{ product: await addProduct(shop) }];
});
afterEach(() => shop.database.close());

async function listOutstandingAmounts() {
  const rows = await shop.executor.selectFrom('documents').select('outstandingPaise').orderBy('id').execute();
  return rows.map((row) => row.outstandingPaise);
}

test('an advance settles the next invoice', async () => {
  const customer = await addParty(shop, { openingBalancePaise: -30_00 });
  await sellItems(shop, { items, customer, payments: [] });
  assert.deepEqual(await listOutstandingAmounts(), [70_00]);
});

test('an uncited payment settles the opening balance and then the oldest invoice', async () => {
  const customer = await addParty(shop, { openingBalancePaise: 40_00 });
  await sellItems(shop, { items, customer, payments: [] });
  await sellItems(shop, { items, customer, payments: [] });
  await sellItems(shop, { items, customer, payments: [{ mode: 'cash', amountPaise: 165_00, reference: null }] });
  assert.deepEqual(await listOutstandingAmounts(), [75_00, 100_00, 0]);
});

test('a refund that is pulled before its paid invoice makes that invoice outstanding', async () => {
  const [invoiceEntry, paymentEntry] = createDocumentEntries(await sellItems(shop, { items }));
  await deleteLedgerEntries(shop.executor, [invoiceEntry.id, paymentEntry.id]);

  await insertLedgerEntries(shop.executor, [{ ...paymentEntry, id: 'refund', kind: 'refund', amountPaise: 40_00 }]);
  await insertLedgerEntries(shop.executor, [invoiceEntry, paymentEntry]);

  assert.deepEqual(await listOutstandingAmounts(), [40_00]);
});

test('removing a credit reopens every invoice that it settled', async () => {
  const customer = await addParty(shop, { openingBalancePaise: -600_00 });
  for (let saleCount = 0; saleCount < 6; saleCount++) await sellItems(shop, { items, customer, payments: [] });
  await saveParty(shop, { ...customer, openingBalancePaise: 0 });
  assert.deepEqual(await listOutstandingAmounts(), Array(6).fill(100_00));
});
