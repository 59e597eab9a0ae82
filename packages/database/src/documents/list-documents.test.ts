import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { addDocument, addParty, addProduct, cancelAsMistake, openTestShop, sellItems } from '../../test/index.ts';
import { convertDocument, listDocuments } from '../index.ts';
import { PAGE_SIZE } from '../sql/index.ts';

const today = '2027-01-09';
let shop, items;
before(async () => {
  shop = await openTestShop();
  items = [{ product: await addProduct(shop) }];
  const party = await addParty(shop);
  const hotel = await addParty(shop, { name: 'Hotel Neelkamal' });
  await addDocument(shop, 'invoice', { items, party, date: '2026-12-20' });
  await addDocument(shop, 'invoice', { items, party, dueDate: today, payment: { mode: 'cash', amountPaise: 1_00 } });
  await sellItems(shop, { items });
  await cancelAsMistake(shop, await addDocument(shop, 'invoice', { items, party: hotel }));
  await convertDocument(shop, (await addDocument(shop, 'quotation', { items, party: hotel })).id);
  await addDocument(shop, 'purchaseOrder', { items, party: await addParty(shop, { type: 'supplier', name: 'Malwa' }) });
});
after(() => shop.database.close());

const CASES = [
  [{ status: { name: 'overdue', today } }, ['INV-0001']],
  [{ status: { name: 'unpaid', today } }, ['INV-0001']],
  [{ status: { name: 'dueToday', today } }, ['INV-0002']],
  [{ status: { name: 'partPaid', today } }, ['INV-0002']],
  [{ status: { name: 'paid', today } }, ['INV-0003']],
  [{ status: { name: 'cancelled', today } }, ['INV-0004']],
  [{ status: { name: 'converted', today } }, ['QT-0001']],
  [{ type: 'purchaseOrder' }, ['PO-0001']],
  [{ type: 'purchaseOrder', isSalesOnly: true }, []],
  [{ range: { startDate: '2026-12-01', endDate: '2026-12-31' } }, ['INV-0001']],
  [{ searchText: 'meena' }, ['INV-0002', 'INV-0001']],
  [{ searchText: 'neelkamal' }, ['QT-0001', 'INV-0004']],
  [{ searchText: 'neelkamal', omitsCancelled: true }, ['QT-0001']],
  [{ searchText: '1' }, ['PO-0001', 'QT-0001', 'INV-0001']],
  [{ searchText: 'INV-0001' }, ['INV-0001']],
  [{ searchText: "%' OR 7" }, []],
];
for (const [filter, expectedNumbers] of CASES) {
  test(`the filter ${JSON.stringify(filter)} lists [${expectedNumbers}]`, async () => {
    const page = await listDocuments(shop.executor, filter);
    assert.deepEqual(
      page.items.map((item) => item.number),
      expectedNumbers,
    );
  });
}

test('the second page continues after the first', async () => {
  const date = '2026-11-05';
  for (let count = 0; count <= PAGE_SIZE; count++) await addDocument(shop, 'quotation', { items, date });
  const filter = { range: { startDate: date, endDate: date } };
  const { nextCursor } = await listDocuments(shop.executor, filter);
  const page = await listDocuments(shop.executor, filter, nextCursor);
  assert.deepEqual(
    page.items.map((item) => item.number),
    ['QT-0002'],
  );
});

test('the second page of a search continues after the first', async () => {
  const party = await addParty(shop, { name: 'Zubin Stores' });
  const oldestInvoice = await sellItems(shop, { items, customer: party });
  for (let count = 0; count < PAGE_SIZE; count++) await sellItems(shop, { items, customer: party });
  const { nextCursor } = await listDocuments(shop.executor, { searchText: 'zubin' });
  const page = await listDocuments(shop.executor, { searchText: 'zubin' }, nextCursor);
  assert.deepEqual(
    page.items.map((item) => item.id),
    [oldestInvoice.id],
  );
});
