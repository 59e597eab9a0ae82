import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import { planPayment, summarizeCheckout } from '@pos/domain';
import {
  addDocument,
  addNote,
  addParty,
  addPayment,
  addProduct,
  addStaff,
  getBalance,
  getSummary,
  openTestShop,
  sellItems,
} from '../../test/index.ts';
import { listDailyReceipts, listOverdueDebits, sumAmounts } from '../index.ts';

let shop, customer, partyId, items, invoices;
beforeEach(async () => {
  shop = await openTestShop();
  customer = await addParty(shop, { creditLimitPaise: 250_00 });
  partyId = customer.id;
  items = [{ product: await addProduct(shop) }];
  invoices = [
    await sellItems(shop, { items, customer, payments: [] }),
    await sellItems(shop, { items, customer, payments: [] }),
  ];
});
afterEach(() => shop.database.close());

const listOutstandingAmounts = () =>
  Promise.all(invoices.map(async (invoice) => (await getSummary(shop, invoice)).outstandingPaise));
const sumReceipts = async () => sumAmounts(await listDailyReceipts(shop.executor, '2027-01-09'));

test('a payment that cites a bill settles it before an older one', async () => {
  await addPayment(shop, { documentId: invoices[1].id, amountPaise: 130_00 });
  assert.deepEqual(await listOutstandingAmounts(), [70_00, 0]);
});

test('a lump sum settles the oldest bill first', async () => {
  await addPayment(shop, { partyId, amountPaise: 130_00 });
  assert.deepEqual(await listOutstandingAmounts(), [0, 70_00]);
});

test('a repeated call records one payment', async () => {
  const payment = { id: shop.generateId(), partyId, amountPaise: 50_00 };
  await Promise.all([addPayment(shop, payment), addPayment(shop, payment)]);
  assert.equal(await getBalance(shop, customer), 150_00);
});

test('₹10 tendered for ₹7 is a payment of ₹7 and change of ₹3', async () => {
  const { payments, cashTenderedPaise } = planPayment(7_00, { cash: 10_00 });
  const invoice = await sellItems(shop, {
    items: [{ ...items[0], unitPricePaise: 7_00 }],
    payments: [{ ...payments[0], reference: null }],
    cashTenderedPaise,
  });
  assert.deepEqual([await sumReceipts(), summarizeCheckout(invoice).changePaise], [7_00, 3_00]);
});

test('a refund cannot exceed the advance', async () => {
  await addPayment(shop, { partyId, amountPaise: 230_00 });
  await assert.rejects(addPayment(shop, { partyId, kind: 'refund', amountPaise: 30_01 }), {
    details: { code: 'refundExceedsPaid', maxPaise: 30_00 },
  });
});

test('a refunded advance does not settle a backdated bill', async () => {
  await addPayment(shop, { partyId, amountPaise: 300_00 });
  await addPayment(shop, { partyId, kind: 'refund', amountPaise: 100_00 });
  invoices.unshift(await addDocument(shop, 'invoice', { items, party: customer, date: '2027-01-01' }));
  assert.deepEqual(await listOutstandingAmounts(), [0, 0, 100_00]);
});

test('a write-off clears the balance without counting as money received', async () => {
  await addPayment(shop, { partyId, kind: 'writeOff', amountPaise: 200_00 });
  assert.deepEqual([await getBalance(shop, customer), await sumReceipts()], [0, 0]);
});

test('a write-off cannot be refunded', async () => {
  await addPayment(shop, { partyId, kind: 'writeOff', amountPaise: 200_00 });
  await addNote(shop, invoices[0]);
  await assert.rejects(addPayment(shop, { partyId, kind: 'refund', amountPaise: 100_00 }), {
    code: 'refundExceedsPaid',
  });
});

test('an amount-only entry is overdue after seven days', async () => {
  const { id } = await addParty(shop);
  await addPayment(shop, { partyId: id, kind: 'charge', amountPaise: 40_00 });
  const countOverdueDebits = async (date) => (await listOverdueDebits(shop.executor, id, date)).length;
  assert.deepEqual([await countOverdueDebits('2027-01-16'), await countOverdueDebits('2027-01-17')], [0, 1]);
});

test('an amount-only entry above the credit limit needs the owner', async () => {
  await assert.rejects(addPayment(await addStaff(shop, 'cashier'), { partyId, kind: 'charge', amountPaise: 60_00 }), {
    details: { code: 'permissionDenied', permission: 'exceedCreditLimit' },
  });
});

test('a cashier cannot pay a supplier', async () => {
  const supplier = await addParty(shop, { type: 'supplier' });
  await assert.rejects(addPayment(await addStaff(shop, 'cashier'), { partyId: supplier.id, amountPaise: 1_00 }), {
    code: 'permissionDenied',
  });
});

test('a collection works after the license has expired', async () => {
  shop.clock.advanceTime({ days: 40 });
  await addPayment(shop, { partyId, amountPaise: 200_00 });
  assert.equal(await getBalance(shop, customer), 0);
});
