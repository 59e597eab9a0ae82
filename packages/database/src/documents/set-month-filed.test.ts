import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import {
  addDocument,
  addNote,
  addParty,
  addProduct,
  addStaff,
  cancelAsMistake,
  getSummary,
  openTestShop,
  sellItems,
} from '../../test/index.ts';
import { setMonthFiled, startCorrection } from '../index.ts';

let shop, options, invoice;
beforeEach(async () => {
  shop = await openTestShop();
  options = { items: [{ product: await addProduct(shop) }], party: await addParty(shop), date: '2026-12-20' };
  invoice = await addDocument(shop, 'invoice', options);
  await setMonthFiled(shop, { month: '2026-12', isFiled: true });
});
afterEach(() => shop.database.close());

test('cancelling in a filed month is refused', () =>
  assert.rejects(cancelAsMistake(shop, invoice), { code: 'monthFiled' }));

test('correcting in a filed month is refused', () =>
  assert.rejects(startCorrection(shop, invoice.id), { code: 'monthFiled' }));

test('backdating into a filed month is refused', () =>
  assert.rejects(addDocument(shop, 'invoice', options), { code: 'monthFiled' }));

test('a counter sale is refused when the clock is set back into a filed month', async () => {
  shop.clock.setTime('2026-12-31T12:00:00+05:30');
  await assert.rejects(sellItems(shop, { items: options.items }), { code: 'monthFiled' });
});

test('a credit note against a filed invoice is dated today', async () => {
  assert.equal((await addNote(shop, invoice, { type: 'creditNote' })).date, '2027-01-09');
});

test('reopening the month allows cancelling', async () => {
  await setMonthFiled(shop, { month: '2026-12', isFiled: false });
  await cancelAsMistake(shop, invoice);
  assert.equal((await getSummary(shop, invoice)).status, 'cancelled');
});

test('the current month cannot be filed', () =>
  assert.rejects(setMonthFiled(shop, { month: '2027-01', isFiled: true }), { code: 'monthNotEnded' }));

test('a manager cannot reopen a month', async () => {
  await assert.rejects(setMonthFiled(await addStaff(shop, 'manager'), { month: '2026-12', isFiled: false }), {
    code: 'permissionDenied',
  });
});
