import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import { addParty, addProduct, addStaff, openTestShop, sellItems } from '../../test/index.ts';
import { recordClockReading } from '../index.ts';

let owner, cashier, product;
beforeEach(async () => {
  owner = await openTestShop();
  cashier = await addStaff(owner, 'cashier');
  product = await addProduct(owner);
});
afterEach(() => owner.database.close());

const assertDenied = (sale, permission) => assert.rejects(sale, { details: { code: 'permissionDenied', permission } });

test('a custom role without the sell permission cannot sell', async () => {
  await assertDenied(sellItems(await addStaff(owner, 'custom'), { items: [{ product }] }), 'sell');
});

test('a cashier cannot override a price', async () => {
  await assertDenied(sellItems(cashier, { items: [{ product, unitPricePaise: 90_00 }] }), 'overridePrices');
});

test('an approved override names the approver on the invoice', async () => {
  const invoice = await sellItems(
    { ...cashier, approverIds: [owner.staffId] },
    { items: [{ product, unitPricePaise: 90_00 }] },
  );
  assert.deepEqual(invoice.approvals, [{ permission: 'overridePrices', staffId: owner.staffId }]);
});

test('a cashier can price a product that has no price', async () => {
  const unpricedProduct = await addProduct(owner, { salePricePaise: null });
  const invoice = await sellItems(cashier, { items: [{ product: unpricedProduct, unitPricePaise: 45_00 }] });
  assert.equal(invoice.totals.totalPaise, 45_00);
});

test('a cashier can give exactly 10% off', async () => {
  const invoice = await sellItems(cashier, { items: [{ product, discountBasisPoints: 1000 }] });
  assert.equal(invoice.totals.totalPaise, 90_00);
});

test('line and bill discounts count together towards the 10% limit', async () => {
  const sale = sellItems(cashier, {
    items: [{ product, discountBasisPoints: 600 }],
    billDiscount: { type: 'percent', basisPoints: 600 },
  });
  await assertDenied(sale, 'giveLargeDiscounts');
});

test('a cashier cannot take a customer above the credit limit', async () => {
  const customer = await addParty(owner, { creditLimitPaise: 99_00 });
  await assertDenied(sellItems(cashier, { items: [{ product }], customer, payments: [] }), 'exceedCreditLimit');
});

test('a sale succeeds on the 30th day of the trial', async () => {
  owner.clock.advanceTime({ days: 29 });
  assert.equal((await sellItems(owner, { items: [{ product }] })).date, '2027-02-07');
});

test('a sale is refused after the trial', async () => {
  owner.clock.advanceTime({ days: 30 });
  await assert.rejects(sellItems(owner, { items: [{ product }] }), { code: 'licenseExpired' });
});

test('setting the clock back does not reopen an expired trial', async () => {
  await recordClockReading(owner.database, { date: '2027-01-09', hour: 10 });
  await recordClockReading(owner.database, { date: '2027-02-08', hour: 10 });
  await assert.rejects(sellItems(owner, { items: [{ product }] }), { code: 'licenseExpired' });
});
