import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import { addParty, addProduct, addStaff, openTestShop, sellItems } from '../../test/index.ts';
import {
  authorizeReminder,
  findCustomerToRemind,
  getReminderDues,
  getReminderProgress,
  listOverdueCustomers,
  recordReminder,
} from './index.ts';

const DUE_DATE = '2027-01-16';
const NEXT_DAY = '2027-01-17';

let shop;
beforeEach(async () => (shop = await openTestShop()));
afterEach(() => shop.database.close());

/** Adds a customer with an invoice of ₹100 that is due on `DUE_DATE`. */
async function addDebtor(fields) {
  const customer = await addParty(shop, fields);
  const invoice = await sellItems(shop, { items: [{ product: await addProduct(shop) }], customer, payments: [] });
  return { partyId: customer.id, documentId: invoice.id };
}

function remindOnNextDay(target) {
  shop.clock.setTime(`${NEXT_DAY}T10:00:00+05:30`);
  return recordReminder(shop, { ...target, channel: 'sms', body: 'Namaste' });
}

test('a customer is not listed on the due date', async () => {
  await addDebtor({});
  assert.deepEqual((await listOverdueCustomers(shop.executor, DUE_DATE)).items, []);
});

test('a customer is listed with the overdue amount on the next day', async () => {
  await addDebtor({ name: 'Asha' });
  const { items } = await listOverdueCustomers(shop.executor, NEXT_DAY);
  assert.partialDeepStrictEqual(items, [{ name: 'Asha', overduePaise: 100_00, earliestDueDate: DUE_DATE }]);
});

test('the next customer to remind has a phone number and no reminder today', async () => {
  const reminded = await addDebtor({ name: 'Asha', phone: '9000000001' });
  await addDebtor({ name: 'Bimla' });
  await addDebtor({ name: 'Chetan', phone: '9000000003' });
  await remindOnNextDay(reminded);
  assert.equal((await findCustomerToRemind(shop.executor, NEXT_DAY, null)).name, 'Chetan');
});

test("yesterday's reminder does not count as progress", async () => {
  await remindOnNextDay(await addDebtor({ phone: '9000000001' }));
  assert.partialDeepStrictEqual(await getReminderProgress(shop.executor, '2027-01-18'), {
    reachableCount: 1,
    remindedCount: 0,
  });
});

test('a reminder for an invoice asks only for that invoice', async () => {
  const target = await addDebtor({ openingBalancePaise: 50_00 });
  assert.equal((await getReminderDues(shop.executor, target, NEXT_DAY)).amountPaise, 100_00);
});

test('a reminder for a party asks for the whole balance', async () => {
  const { partyId } = await addDebtor({ openingBalancePaise: 50_00 });
  assert.equal((await getReminderDues(shop.executor, { partyId, documentId: null }, NEXT_DAY)).amountPaise, 150_00);
});

test('a cashier cannot send reminders', async () => {
  await assert.rejects(authorizeReminder(await addStaff(shop, 'cashier')), { code: 'permissionDenied' });
});
