import assert from 'node:assert/strict';
import { test } from 'node:test';
import { RECORD_TYPES, sumBy } from '@pos/domain';
import * as fc from 'fast-check';
import {
  addNote,
  dumpProjections,
  getBalance,
  getStock,
  getSummary,
  openTestDevice,
  openTestShop,
} from '../../test/index.ts';
import {
  actionArbitrary,
  applyAction,
  createSimulation,
  OPENING_STOCK_MILLI,
  readAllRecords,
} from '../../test/shop-simulation.ts';
import { rebuildProjections } from '../index.ts';

const SEED = Number(process.env.MODEL_SEED ?? 2027);
const RUN_COUNT = Number(process.env.MODEL_RUN_COUNT ?? 8);
const ACTION_COUNT = 80;

/** Runs random histories, calling `checkStep` after every action and `checkEnd` after the last. */
function checkHistories({ checkStep = async (_simulation) => {}, checkEnd = async (_simulation) => {} }) {
  const historyArbitrary = fc.array(actionArbitrary, { maxLength: ACTION_COUNT, size: 'max' });
  const property = fc.asyncProperty(historyArbitrary, async (actions) => {
    const shop = await openTestShop();
    try {
      const simulation = await createSimulation(shop);
      for (const action of actions) {
        await applyAction(simulation, action);
        await checkStep(simulation);
      }
      await checkEnd(simulation);
    } finally {
      await shop.database.close();
    }
  });
  return fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true, plugins: [fc.unbiased()] });
}

const sumNotes = (model, bill) => sumBy(model.listNotes(bill), (note) => note.totals.totalPaise);

test('stock, balances and statuses agree with the model after every action', () =>
  checkHistories({
    async checkStep({ shop, model, products, parties }) {
      for (const product of products)
        assert.equal(await getStock(shop, product), OPENING_STOCK_MILLI + model.getStockChange(product.id));
      for (const party of parties) assert.equal(await getBalance(shop, party), model.sumEntries({ partyId: party.id }));
      for (const bill of model.listBills()) {
        const { outstandingPaise, status } = await getSummary(shop, bill);
        assert.deepEqual([outstandingPaise, status], [model.getOutstanding(bill), model.getStatus(bill)]);
      }
    },
  }));

test('no settlement is refunded more than was paid into it', () =>
  checkHistories({
    async checkStep({ model }) {
      for (const { settlementId } of model.listEntries({ kind: 'refund' })) {
        assert.ok(sumBy(['opening', 'payment', 'refund'], (kind) => model.sumEntries({ settlementId, kind })) <= 0);
      }
    },
  }));

test('notes never exceed their bill, and sum to it exactly once everything is returned', () =>
  checkHistories({
    async checkStep({ model }) {
      for (const bill of model.listBills()) assert.ok(sumNotes(model, bill) <= bill.totals.totalPaise);
    },
    async checkEnd({ shop, model }) {
      for (const bill of model.listBills().filter(({ id }) => !model.cancelledIds.has(id))) {
        const values = model.getRemainders(bill, 'quantityMilli');
        if (values.some((value) => value > 0))
          model.addDocument(await addNote(shop, bill, { values, refundMode: 'cash' }));
        assert.equal(sumNotes(model, bill), bill.totals.totalPaise);
      }
    },
  }));

test('shuffled records give identical tables, as they arrive and after a rebuild', () =>
  checkHistories({
    async checkEnd({ shop }) {
      const expectedDump = await dumpProjections(shop.executor);
      const records = [];
      for (const recordType of RECORD_TYPES) {
        for (const record of await readAllRecords(shop, recordType)) records.push({ recordType, record });
      }
      await shop.database.close();

      const [shuffledRecords] = await fc.sample(fc.shuffledSubarray(records, { minLength: records.length }), {
        seed: SEED,
        numRuns: 1,
      });
      const { database, executor } = await openTestDevice();
      try {
        for (const { recordType, record } of shuffledRecords)
          await database.runTransaction((transaction) => transaction.insertRecords(recordType, [record]));
        assert.deepEqual(await dumpProjections(executor), expectedDump);
        await rebuildProjections(database);
        assert.deepEqual(await dumpProjections(executor), expectedDump);
      } finally {
        await database.close();
      }
    },
  }));
