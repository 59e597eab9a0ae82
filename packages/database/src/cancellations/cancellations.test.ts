import assert from 'node:assert/strict';
import { afterEach, beforeEach, describe, test } from 'node:test';
import {
  addDocument,
  addNote,
  addParty,
  addPayment,
  addStaff,
  cancelAsMistake,
  dumpDatabase,
  getBalance,
  getStock,
  getSummary,
  openStockedShop,
  sellItems,
} from '../../test/index.ts';
import { cancelDocument, cancelPayment } from '../index.ts';

let shop, product, customer, items, invoice;
beforeEach(async () => {
  ({ shop, product, customer } = await openStockedShop());
  items = [{ product }];
  invoice = await sellItems(shop, { items, customer });
});
afterEach(() => shop.database.close());

describe('cancelDocument', () => {
  test('restores the stock', async () => {
    await cancelAsMistake(shop, invoice);
    assert.equal(await getStock(shop, product), 10_000);
  });

  test('keeps the number', async () => {
    await cancelAsMistake(shop, invoice);
    assert.equal((await sellItems(shop, { items })).number, 'INV-0002');
  });

  test('leaves the payment as an advance', async () => {
    await cancelAsMistake(shop, invoice);
    assert.equal(await getBalance(shop, customer), -100_00);
  });

  test('refunds the payment when a mode is given', async () => {
    await cancelAsMistake(shop, invoice, 'upi');
    assert.equal(await getBalance(shop, customer), 0);
  });

  test('is refused the second time, and changes nothing', async () => {
    await cancelAsMistake(shop, invoice, 'cash');
    const expectedDump = await dumpDatabase(shop.executor);
    await assert.rejects(cancelAsMistake(shop, invoice, 'cash'), { code: 'documentCancelled' });
    assert.deepEqual(await dumpDatabase(shop.executor), expectedDump);
  });

  test('is refused while a return cites the invoice', async () => {
    await addNote(shop, invoice);
    await assert.rejects(cancelAsMistake(shop, invoice), {
      details: { code: 'documentHasNotes', noteNumber: 'SR-0001' },
    });
  });

  test('is refused for a purchase whose goods are sold', async () => {
    const purchase = await addDocument(shop, 'purchase', { items, party: await addParty(shop, { type: 'supplier' }) });
    await sellItems(shop, { items: [{ product, quantityMilli: 10_000 }] });
    await assert.rejects(cancelAsMistake(shop, purchase), { code: 'insufficientStock' });
  });

  test('needs a reason', async () => {
    await assert.rejects(cancelDocument(shop, { id: invoice.id, reason: ' ', refundMode: null }), {
      code: 'invalidInput',
    });
  });

  test('is refused for a manager', async () => {
    await assert.rejects(cancelAsMistake(await addStaff(shop, 'manager'), invoice), { code: 'permissionDenied' });
  });
});

describe('cancelPayment', () => {
  const cancelEntry = (id) => cancelPayment(shop, { id, reason: 'Mistake' });

  test('reopens the invoice that the payment was taken with', async () => {
    await cancelEntry(invoice.payments[0].id);
    assert.equal((await getSummary(shop, invoice)).outstandingPaise, 100_00);
  });

  test('is refused the second time', async () => {
    const paymentId = await addPayment(shop, { partyId: customer.id, amountPaise: 50_00 });
    await cancelEntry(paymentId);
    await assert.rejects(cancelEntry(paymentId), { code: 'alreadyCancelled' });
  });

  test('is refused once the payment has been refunded', async () => {
    await addNote(shop, invoice, { refundMode: 'cash' });
    await assert.rejects(cancelEntry(invoice.payments[0].id), { code: 'paymentRefunded' });
  });

  test('does not accept the id of a document', async () => {
    await assert.rejects(cancelEntry(invoice.id), { code: 'recordNotFound' });
  });
});
