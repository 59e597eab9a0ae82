import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import { addStaff, openTestShop } from '../../test/index.ts';
import { cancelExpense, recordExpense, setMonthFiled, sumExpenses } from '../index.ts';

const range = { startDate: '2027-01-01', endDate: '2027-01-31' };
let shop;
beforeEach(async () => {
  shop = await openTestShop();
});
afterEach(() => shop.database.close());

function addExpense(overrides = {}, context = shop) {
  return recordExpense(context, {
    id: shop.generateId(),
    category: 'Rent',
    date: '2027-01-09',
    amountPaise: 118_00,
    gstPaise: 18_00,
    mode: 'cash',
    note: '',
    ...overrides,
  });
}

test('the sum covers only the range and the category', async () => {
  await addExpense();
  await addExpense({ category: 'Salary' });
  await addExpense({ date: '2026-12-31' });
  assert.deepEqual(
    { ...(await sumExpenses(shop.executor, { range, category: 'Rent' })) },
    { amountPaise: 118_00, gstPaise: 18_00 },
  );
});

test('a cancelled expense leaves the sum', async () => {
  await cancelExpense(shop, { id: (await addExpense()).id, reason: 'Mistake' });
  assert.equal((await sumExpenses(shop.executor, { range, category: null })).amountPaise, 0);
});

test('GST above the amount is refused', () =>
  assert.rejects(addExpense({ gstPaise: 118_01 }), { code: 'gstExceedsAmount' }));

test('an expense with GST cannot be backdated into a filed month', async () => {
  await setMonthFiled(shop, { month: '2026-12', isFiled: true });
  await assert.rejects(addExpense({ date: '2026-12-31' }), { code: 'monthFiled' });
});

test('a cashier cannot record an expense', async () => {
  await assert.rejects(addExpense({}, await addStaff(shop, 'cashier')), { code: 'permissionDenied' });
});
