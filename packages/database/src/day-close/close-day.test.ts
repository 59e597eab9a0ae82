import assert from 'node:assert/strict';
import { afterEach, beforeEach, describe, test } from 'node:test';
import { sumBy } from '@pos/domain';
import * as fc from 'fast-check';
import {
  addDocument,
  addNote,
  addParty,
  addPayment,
  addProduct,
  addStaff,
  cancelAsMistake,
  correctBill,
  openTestShop,
  sellItems,
} from '../../test/index.ts';
import { actionArbitrary, applyAction, createSimulation } from '../../test/shop-simulation.ts';
import {
  cancelExpense,
  cancelPayment,
  DEVICE_SETTING,
  readSetting,
  rebuildProjections,
  recordExpense,
  saveSetting,
} from '../index.ts';
import { closeDay, getDayClose, getFirstPeriodStart, getOpenPeriod, listDayCloses } from './index.ts';
import { readPeriodRecords } from './period-records.ts';

let shop, product;

async function saveClose(overrides = {}) {
  const input = {
    id: shop.generateId(),
    firstStartedAt: 0,
    openingCashPaise: 0,
    countedCashPaise: 0,
    note: '',
    ...overrides,
  };
  await closeDay(shop, input);
  return (await getDayClose(shop.executor, input.id)).details;
}

describe('a period', () => {
  beforeEach(async () => {
    shop = await openTestShop();
    product = await addProduct(shop, { purchasePricePaise: 70_00 });
  });
  afterEach(() => shop.database.close());

  const sellTea = (options = {}, context = shop) => sellItems(context, { items: [{ product }], ...options });
  const addExpense = () =>
    recordExpense(shop, {
      id: shop.generateId(),
      category: 'rent',
      date: '2026-12-01',
      amountPaise: 30_00,
      gstPaise: 0,
      mode: 'cash',
      note: '',
    });

  async function listOpenTotals(firstStartedAt = 0) {
    const { totals } = await getOpenPeriod(shop.executor, firstStartedAt);
    return totals.map(({ category, mode, amountPaise }) => `${category} ${mode} ${amountPaise / 100}`).sort();
  }

  async function runOnOtherPhone(performAction) {
    const device = await readSetting(shop.executor, DEVICE_SETTING);
    await saveSetting(shop.database, DEVICE_SETTING, { id: 'other-phone', seriesLetter: 'B' });
    await performAction();
    await saveSetting(shop.database, DEVICE_SETTING, device);
  }

  test('has every kind of money with its sign', async () => {
    await addNote(shop, await sellTea(), { refundMode: 'upi' });
    const party = await addParty(shop, { type: 'supplier' });
    const purchase = await addDocument(shop, 'purchase', {
      items: [{ product }],
      party,
      payment: { mode: 'bank', amountPaise: 70_00 },
    });
    await addNote(shop, purchase, { refundMode: 'cash' });
    await addPayment(shop, { partyId: (await addParty(shop)).id, amountPaise: 20_00 });
    await addExpense();
    assert.deepEqual(await listOpenTotals(), [
      'collections cash 20',
      'expenses cash -30',
      'refunds upi -100',
      'sales cash 100',
      'supplierPayments bank -70',
      'supplierRefunds cash 70',
    ]);
  });

  test('counts old dues that are paid with a sale as a collection', async () => {
    const customer = await addParty(shop, { openingBalancePaise: 50_00 });
    await sellTea({ customer, payments: [{ mode: 'cash', amountPaise: 150_00, reference: null }] });
    assert.deepEqual(await listOpenTotals(), ['collections cash 50', 'sales cash 100']);
  });

  test('leaves out credit and write-offs', async () => {
    const customer = await addParty(shop);
    await sellTea({ customer, payments: [] });
    await addPayment(shop, { partyId: customer.id, kind: 'writeOff', amountPaise: 100_00 });
    assert.deepEqual(await listOpenTotals(), []);
  });

  test('expects the opening cash plus the cash kept, without UPI or change', async () => {
    await sellTea({ cashTenderedPaise: 500_00 });
    await sellTea({ payments: [{ mode: 'upi', amountPaise: 100_00, reference: null }] });
    await addExpense();
    assert.equal((await saveClose({ openingCashPaise: 1000_00 })).expectedCashPaise, 1070_00);
  });

  test('has a total for each staff member', async () => {
    const cashier = await addStaff(shop, 'cashier');
    await sellTea();
    await sellTea({}, cashier);
    assert.deepEqual(
      (await saveClose()).totals.map((total) => total.staffId),
      [shop.staffId, cashier.staffId],
    );
  });

  test('includes a sale that is made with the clock set back', async () => {
    await sellTea();
    await saveClose();
    shop.clock.advanceTime({ seconds: -3600 });
    await sellTea();
    assert.deepEqual(await listOpenTotals(), ['sales cash 100']);
  });

  test('starts after a close that was made with the clock set back', async () => {
    await saveClose();
    shop.clock.advanceTime({ seconds: -3600 });
    await sellTea();
    await saveClose();
    await rebuildProjections(shop.database);
    assert.deepEqual(await listOpenTotals(), []);
  });

  test('leaves out an entry that is cancelled within it', async () => {
    await cancelExpense(shop, { id: (await addExpense()).id, reason: 'Mistake' });
    assert.deepEqual(await listOpenTotals(), []);
  });

  test('reverses once an expense that is cancelled after a close', async () => {
    const expense = await addExpense();
    await saveClose();
    await cancelExpense(shop, { id: expense.id, reason: 'Mistake' });
    assert.deepEqual(await listOpenTotals(), ['cancellations cash 30']);
    await saveClose();
    assert.deepEqual(await listOpenTotals(), []);
  });

  test("reverses a closed sale's payment that another phone cancels", async () => {
    const sale = await sellTea();
    await saveClose();
    await runOnOtherPhone(() => cancelPayment(shop, { id: sale.payments[0].id, reason: 'Mistake' }));
    assert.deepEqual(await listOpenTotals(), ['cancellations cash -100']);
  });

  test('has only the refund of a bill that is cancelled after a close', async () => {
    const sale = await sellTea();
    await saveClose();
    await cancelAsMistake(shop, sale, 'cash');
    assert.deepEqual(await listOpenTotals(), ['refunds cash -100']);
  });

  test('expects only the difference of a bill that is corrected after a close', async () => {
    const sale = await sellTea();
    await saveClose();
    await correctBill(shop, sale, { quantityMilli: 3000, payment: { mode: 'cash', amountPaise: 200_00 } });
    assert.equal((await saveClose()).expectedCashPaise, 200_00);
  });

  test("ignores another phone's money and closes", async () => {
    await sellTea();
    await runOnOtherPhone(async () => {
      await addExpense();
      await saveClose();
    });
    assert.deepEqual(await listOpenTotals(), ['sales cash 100']);
  });

  test('that is the first starts on the current day', async () => {
    await addExpense();
    shop.clock.advanceTime({ days: 1 });
    await sellTea();
    assert.deepEqual(await listOpenTotals(getFirstPeriodStart(shop.clock.getTimestamp())), ['sales cash 100']);
  });

  test('that is the first includes a backdated bill that was saved on the current day', async () => {
    await sellTea();
    shop.clock.advanceTime({ days: 1 });
    const payment = { mode: 'upi', amountPaise: 100_00 };
    await addDocument(shop, 'invoice', { items: [{ product }], date: '2026-12-20', payment });
    assert.deepEqual(await listOpenTotals(getFirstPeriodStart(shop.clock.getTimestamp())), ['sales upi 100']);
  });

  test("that is the first does not read another phone's history", async () => {
    await runOnOtherPhone(sellTea);
    shop.clock.advanceTime({ days: 1 });
    const sale = await sellTea();
    const period = { deviceId: sale.deviceId, startedAt: getFirstPeriodStart(sale.createdAt), previousRecordIds: null };
    const documents = await Array.fromAsync(readPeriodRecords(shop.executor, 'document', period));
    assert.deepEqual(
      documents.map((document) => document.id),
      [sale.id],
    );
  });

  test('is closed once by two calls with the same id', async () => {
    await saveClose({ id: 'close' });
    await saveClose({ id: 'close' });
    assert.equal((await listDayCloses(shop.executor, null)).items.length, 1);
  });
});

test('a first close at 00:30 covers the day that has just ended', () => {
  assert.equal(getFirstPeriodStart(Date.parse('2027-01-10T00:30+05:30')), Date.parse('2027-01-09T00:00+05:30'));
});

test('for any actions and clock changes, the closes add up to the money in the ledger', async () => {
  const stepArbitrary = fc.record({
    action: actionArbitrary,
    closesDay: fc.boolean(),
    seconds: fc.integer({ min: -9000, max: 0 }),
  });
  const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 15, maxLength: 30 }), async (steps) => {
    shop = await openTestShop();
    try {
      const simulation = await createSimulation(shop);
      const totals = [];
      for (const { action, closesDay, seconds } of steps) {
        await applyAction(simulation, action);
        shop.clock.advanceTime({ seconds });
        if (closesDay) totals.push(...(await saveClose()).totals);
        shop.clock.advanceTime({ seconds: -seconds });
      }
      totals.push(...(await saveClose()).totals);

      const entries = await shop.executor
        .selectFrom('ledgerEntries')
        .selectAll()
        .where('mode', 'is not', null)
        .execute();
      const expectedPaise = sumBy(entries, ({ partyType, amountPaise }) =>
        partyType === 'customer' ? -amountPaise : amountPaise,
      );
      assert.equal(
        sumBy(totals, (total) => total.amountPaise),
        expectedPaise,
      );
    } finally {
      await shop.database.close();
    }
  });
  await fc.assert(property, { numRuns: 25 });
});
