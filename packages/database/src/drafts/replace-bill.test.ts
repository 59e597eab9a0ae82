import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import { summarizeCheckout } from '@pos/domain';
import {
  addDocument,
  addParty,
  addProduct,
  addStaff,
  correctBill,
  getBalance,
  getStock,
  getSummary,
  openStockedShop,
  sellItems,
} from '../../test/index.ts';
import { adjustStock, listDailyReceipts, saveParty, startCorrection, sumAmounts } from '../index.ts';

let shop, product, customer, items;
beforeEach(async () => {
  ({ shop, product, customer } = await openStockedShop({ openingStockMilli: 6000 }));
  items = [{ product, quantityMilli: 5000 }];
});
afterEach(() => shop.database.close());

const sumReceipts = async (date = '2027-01-09') => sumAmounts(await listDailyReceipts(shop.executor, date));
const getStatus = async (document) => (await getSummary(shop, document)).status;

test('the copy cancels the original and is settled by its payment', async () => {
  const original = await sellItems(shop, { items, customer });
  const copy = await correctBill(shop, original);
  assert.deepEqual(
    [await getStatus(original), await getStatus(copy), copy.replacesDocumentId],
    ['cancelled', 'paid', original.id],
  );
});

test('the receipt of a paid copy shows no credit', async () => {
  const copy = await correctBill(shop, await sellItems(shop, { items }));
  assert.equal(summarizeCheckout(copy).creditPaise, 0);
});

test('the original stands while the copy is a draft', async () => {
  const original = await sellItems(shop, { items });
  await startCorrection(shop, original.id);
  assert.equal(await getStatus(original), 'paid');
});

test('only the difference in quantity must be in stock', async () => {
  await correctBill(shop, await sellItems(shop, { items, customer }), { quantityMilli: 6000 });
  assert.equal(await getStock(shop, product), 0);
});

test('the difference is collected on the day of the correction', async () => {
  const original = await sellItems(shop, { items });
  shop.clock.advanceTime({ days: 1 });
  await correctBill(shop, original, { quantityMilli: 6000, payment: { mode: 'cash', amountPaise: 100_00 } });
  assert.deepEqual([await sumReceipts('2027-01-09'), await sumReceipts('2027-01-10')], [500_00, 100_00]);
});

test('a lower total refunds only the difference', async () => {
  await correctBill(shop, await sellItems(shop, { items }), { quantityMilli: 4000, refundMode: 'cash' });
  assert.equal(await sumReceipts(), 400_00);
});

test('naming the customer of a walk-in bill moves the payment to that customer', async () => {
  const copy = await correctBill(shop, await sellItems(shop, { items }), { partyId: customer.id });
  assert.deepEqual([await getStatus(copy), await getBalance(shop, customer), await sumReceipts()], ['paid', 0, 500_00]);
});

test('a credit bill moves to the right customer', async () => {
  const otherCustomer = await addParty(shop);
  await correctBill(shop, await sellItems(shop, { items, customer, payments: [] }), { partyId: otherCustomer.id });
  assert.deepEqual([await getBalance(shop, customer), await getBalance(shop, otherCustomer)], [0, 500_00]);
});

test('the copy follows the corrected state of the customer', async () => {
  const original = await sellItems(shop, { items, customer });
  await saveParty(shop, { ...customer, stateCode: '27' });
  assert.equal((await correctBill(shop, original)).placeOfSupplyStateCode, '27');
});

test('the copy keeps a place of supply that was chosen on the bill', async () => {
  const original = await addDocument(shop, 'invoice', { items, party: customer, partyStateCode: '29' });
  assert.equal((await correctBill(shop, original)).placeOfSupplyStateCode, '29');
});

test('a purchase can be corrected after its goods are sold', async () => {
  const purchase = await addDocument(shop, 'purchase', { items, party: await addParty(shop, { type: 'supplier' }) });
  await sellItems(shop, { items: [{ product, quantityMilli: 11_000 }] });
  await correctBill(shop, purchase, { supplierBillNumber: '104' });
  assert.equal(await getStock(shop, product), 0);
});

test('goods sold before their first stock count are not deducted by the copy', async () => {
  const untrackedProduct = await addProduct(shop);
  const original = await sellItems(shop, { items: [{ product: untrackedProduct }] });
  await adjustStock(shop, { productId: untrackedProduct.id, stockDeltaMilli: 3000, reason: 'opening', note: '' });
  await correctBill(shop, original);
  assert.equal(await getStock(shop, untrackedProduct), 3000);
});

test('finalizing the copy needs the permission to cancel', async () => {
  await assert.rejects(correctBill(await addStaff(shop, 'manager'), await sellItems(shop, { items })), {
    details: { code: 'permissionDenied', permission: 'cancelRecords' },
  });
});
