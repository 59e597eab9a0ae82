import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import { addParty, addProduct, addStaff, openTestShop, sellItems } from '../../test/index.ts';
import { importParties, readActiveParties } from '../index.ts';

let shop;
beforeEach(async () => {
  shop = await openTestShop();
});
afterEach(() => shop.database.close());

function importRows(rows, { context = shop, partyType = 'byBalance' } = {}) {
  return importParties(context, {
    rows: rows.map((row, index) => ({ rowNumber: index + 2, name: 'Meena Joshi', fields: {}, ...row })),
    options: { partyType },
  });
}

async function listBalances() {
  return (await readActiveParties(shop.executor)).map((party) => [party.type, party.balancePaise]);
}

test('a party that the shop owes becomes a supplier', async () => {
  await importRows([{ receivablePaise: -500_00 }]);
  assert.deepEqual(await listBalances(), [['supplier', 500_00]]);
});

test('in a file of customers, money that the shop owes is an advance', async () => {
  await importRows([{ receivablePaise: -500_00 }], { partyType: 'customer' });
  assert.deepEqual(await listBalances(), [['customer', -500_00]]);
});

test('importing twice does not double a balance', async () => {
  await importRows([{ balancePaise: 500_00 }]);
  await importRows([{ balancePaise: 500_00 }]);
  assert.deepEqual(await listBalances(), [['customer', 500_00]]);
});

test('a file’s balance does not overwrite a ledger that has entries', async () => {
  await sellItems(shop, { items: [{ product: await addProduct(shop) }], customer: await addParty(shop), payments: [] });
  await importRows([{ balancePaise: 500_00 }]);
  assert.deepEqual(await listBalances(), [['customer', 100_00]]);
});

test('a phone number stays with the first party that has it', async () => {
  const fields = { phone: '9000000001' };
  const plan = await importRows([{ fields }, { name: 'Salim Khan', fields }]);
  assert.deepEqual(plan.problems, [{ rowNumber: 3, field: 'phone', code: 'duplicatePhone' }]);
});

test('a manager cannot raise a credit limit through an import', async () => {
  await addParty(shop, { creditLimitPaise: 100_00 });
  const context = await addStaff(shop, 'manager');
  await assert.rejects(importRows([{ fields: { creditLimitPaise: 900_00 } }], { context }), {
    code: 'permissionDenied',
  });
});
