import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import { addNote, addPayment, cancelAsMistake, correctBill, openStockedShop, sellItems } from '../../test/index.ts';
import { getParty, planAdvanceRefund, sumAmounts } from '../index.ts';

let shop, product, customer;
beforeEach(async () => ({ shop, product, customer } = await openStockedShop()));
afterEach(() => shop.database.close());

/** Sells one piece for ₹100. */
const sellOnCredit = () => sellItems(shop, { items: [{ product }], customer, payments: [] });
const payLumpSum = (amountPaise) => addPayment(shop, { partyId: customer.id, amountPaise });
const addWriteOff = (amountPaise) => addPayment(shop, { partyId: customer.id, kind: 'writeOff', amountPaise });
const getRefundableAmount = async () =>
  sumAmounts(await planAdvanceRefund(shop.executor, await getParty(shop.executor, customer.id)));

for (const [name, reduceBill] of Object.entries({
  returning: addNote,
  cancelling: cancelAsMistake,
  lowering: (context, bill) => correctBill(context, bill, { quantityMilli: 500 }),
})) {
  test(`${name} a written-off bill does not free the lump sum that paid another`, async () => {
    const invoice = await sellOnCredit();
    await addWriteOff(100_00);
    shop.clock.advanceTime({ days: 1 });
    await sellOnCredit();
    await payLumpSum(100_00);
    await reduceBill(shop, invoice);
    assert.equal(await getRefundableAmount(), 0);
  });
}

test('returning a partly written-off bill frees only what was paid beyond the goods kept', async () => {
  const invoice = await sellOnCredit();
  await payLumpSum(60_00);
  await addWriteOff(40_00);
  await addNote(shop, invoice, { values: [500] });
  assert.equal(await getRefundableAmount(), 10_00);
});

test('an advance is refundable in full after a write-off whose bill stands', async () => {
  await sellOnCredit();
  await addWriteOff(100_00);
  await payLumpSum(500_00);
  assert.equal(await getRefundableAmount(), 500_00);
});

test('the payment of a returned bill is refundable although another bill was written off', async () => {
  const paidInvoice = await sellItems(shop, { items: [{ product }], customer });
  await sellOnCredit();
  await addWriteOff(100_00);
  await addNote(shop, paidInvoice);
  assert.equal(await getRefundableAmount(), 100_00);
});

test('an advance of several payments is refundable in full', async () => {
  await sellOnCredit();
  for (const amountPaise of [150_00, 20_00, 30_00]) await payLumpSum(amountPaise);
  assert.equal(await getRefundableAmount(), 100_00);
});
