import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import {
  addNote,
  addParty,
  addPayment,
  addProduct,
  addStaff,
  cancelAsMistake,
  openTestShop,
  sellItems,
} from '../../test/index.ts';
import { adjustStock, cancelPayment, listActivities, saveProduct } from '../index.ts';

let shop, product;
beforeEach(async () => {
  shop = await openTestShop();
  product = await addProduct(shop, { openingStockMilli: 100_000, gstRateBasisPoints: 1800, taxInclusive: true });
});
afterEach(() => shop.database.close());

const sellTea = (line = {}, context = shop) => sellItems(context, { items: [{ product, ...line }] });
const loadPage = (filter = {}, cursor = null) =>
  listActivities(shop.executor, { kind: null, staffId: null, ...filter }, cursor);

async function assertOnlyActivity(expectedFields, filter = {}) {
  const { items } = await loadPage(filter);
  assert.equal(items.length, 1);
  assert.partialDeepStrictEqual(items[0], expectedFields);
}

test('opening stock and an ordinary sale are not logged', async () => {
  await sellTea();
  assert.deepEqual((await loadPage()).items, []);
});

test('an approved price override names the cashier and the approver', async () => {
  const cashier = await addStaff(shop, 'cashier');
  await sellTea({ unitPricePaise: 80_00 }, { ...cashier, approverIds: [shop.staffId] });
  await assertOnlyActivity({
    action: 'priceOverridden',
    subject: 'INV-0001',
    staffId: cashier.staffId,
    approverIds: [shop.staffId],
  });
});

test('a discount is logged with its amount', async () => {
  await sellTea({ discountBasisPoints: 500 });
  await assertOnlyActivity({ action: 'discountGiven', amountPaise: 5_00 });
});

test('a cancelled bill is logged with its reason', async () => {
  await cancelAsMistake(shop, await sellTea(), 'cash');
  await assertOnlyActivity({ action: 'documentCancelled', subject: 'INV-0001', amountPaise: 100_00, note: 'Mistake' });
});

test('a cancelled payment of a sale cites its bill', async () => {
  const sale = await sellTea();
  await cancelPayment(shop, { id: sale.payments[0].id, reason: 'Fake note' });
  await assertOnlyActivity({ action: 'paymentCancelled', documentId: sale.id, amountPaise: 100_00 });
});

test('a return is logged', async () => {
  await addNote(shop, await sellTea(), { refundMode: 'cash' });
  await assertOnlyActivity({ action: 'returnTaken', amountPaise: 100_00 });
});

test('a write-off names the customer', async () => {
  const party = await addParty(shop, { openingBalancePaise: 50_00 });
  await addPayment(shop, { partyId: party.id, kind: 'writeOff', amountPaise: 50_00 });
  await assertOnlyActivity({ action: 'duesWrittenOff', subject: 'Meena Joshi' }, { kind: 'credit' });
});

test('a stock adjustment is logged with its quantity', async () => {
  await adjustStock(shop, { productId: product.id, stockDeltaMilli: -2000, reason: 'damage', note: '' });
  await assertOnlyActivity({ subject: 'Assam Tea', stockChange: { stockDeltaMilli: -2000, reason: 'damage' } });
});

test('a catalogue price change is logged with both prices', async () => {
  await saveProduct(shop, { ...product, salePricePaise: 90_00, openingStockMilli: null });
  await assertOnlyActivity({ action: 'priceChanged', previousPaise: 100_00, amountPaise: 90_00 });
});

test('the staff filter leaves out other people', async () => {
  const cashier = await addStaff(shop, 'cashier');
  await sellTea({ discountBasisPoints: 500 });
  await sellTea({ discountBasisPoints: 500 }, cashier);
  await assertOnlyActivity({ subject: 'INV-0002' }, { staffId: cashier.staffId });
});

test('pages neither repeat nor skip entries with the same time', async () => {
  for (let index = 0; index < 25; index++) await sellTea({ unitPricePaise: 80_00, discountBasisPoints: 500 });
  await sellTea({ discountBasisPoints: 500 });
  const firstPage = await loadPage();
  const secondPage = await loadPage({}, firstPage.nextCursor);
  const keys = [...firstPage.items, ...secondPage.items].map(({ recordId, kind }) => recordId + kind);
  assert.deepEqual([keys.length, new Set(keys).size], [51, 51]);
});

test("a cancellation that another phone's replaces is logged once", async () => {
  await cancelAsMistake(shop, await sellTea(), 'cash');
  const { data } = await shop.executor.selectFrom('cancellationRecords').select('data').executeTakeFirstOrThrow();
  await shop.database.runTransaction((transaction) =>
    transaction.upsertRecords('cancellation', [{ ...JSON.parse(data), createdAt: 1000 }]),
  );
  await assertOnlyActivity({ kind: 'cancellation', createdAt: 1000 });
});
