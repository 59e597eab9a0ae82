import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { ALL_DATES, calculateGstr3b, getTaxPaise, isInRange, isSaleType, sumBy } from '@pos/domain';
import { createGstr1Json } from '@pos/formats';
import * as fc from 'fast-check';
import { addParty, addProduct, openTestShop } from '../../test/index.ts';
import { actionArbitrary, applyAction, createSimulation, readAllRecords } from '../../test/shop-simulation.ts';
import { listMatchingSales, loadGstReturnData, rebuildProjections, updateSummaries } from '../index.ts';
import { BUYER_GSTIN, extendLicense, readRows, readTotals } from './test/report-reading.ts';

const SEEDS = [1, 2, 3];
const ACTION_COUNT = 200;
const RANGES = [
  ['2026-04-01', '2029-03-31'],
  ['2027-04-01', '2028-03-31'],
  ['2027-01-17', '2028-05-12'],
  ['2027-03-10', '2027-04-20'],
  ['2027-07-01', '2027-09-30'],
].map(([startDate, endDate]) => ({ startDate, endDate }));

/** Simulates about 20 months. The summaries catch up now and then, so cancellations meet both states of a bill. */
async function simulateShop(seed) {
  const shop = await openTestShop();
  await extendLicense(shop);
  const simulation = await createSimulation(shop);
  simulation.products.push(
    await addProduct(shop, { hsn: '0713', gstRateBasisPoints: 0, zeroRateType: 'exempt', purchasePricePaise: 70_00 }),
    await addProduct(shop, { hsn: '7113', gstRateBasisPoints: 300, salePricePaise: 31_234_56 }),
  );
  simulation.parties.push(await addParty(shop, { gstin: BUYER_GSTIN }));
  const actions = await fc.sample(actionArbitrary, { seed, numRuns: ACTION_COUNT, plugins: [fc.unbiased()] });
  for (const [index, action] of actions.entries()) {
    shop.clock.advanceTime({ days: 3 });
    await applyAction(simulation, action);
    if (index % 25 === 0) await updateSummaries(shop.database);
  }
  return simulation;
}

const sumColumn = (rows, column) => sumBy(rows, ({ cells }) => cells[column] ?? 0);

/** Returns the taxable value and the tax of GSTR-1 `entries` in paise. */
function sumPortalEntries(entries, noteEntries = []) {
  const sumKey = (key) =>
    sumBy(entries, (entry) => Math.round((entry[key] ?? 0) * 100)) -
    sumBy(noteEntries, (entry) => Math.round((entry[key] ?? 0) * 100));
  return [sumBy(['txval', 'nil_amt', 'expt_amt', 'ngsup_amt'], sumKey), sumBy(['iamt', 'camt', 'samt'], sumKey)];
}

for (const seed of SEEDS) {
  describe(`the random shop of seed ${seed}`, () => {
    let shop, model, parties;
    before(async () => ({ shop, model, parties } = await simulateShop(seed)));
    after(() => shop.database.close());

    const listActiveDocuments = () => model.documents.filter(({ id }) => !model.cancelledIds.has(id));
    const sumSales = (range, getAmount) =>
      sumBy(
        listActiveDocuments().filter(({ type, date }) => isSaleType(type) && isInRange(date, range)),
        (sale) => (sale.type === 'invoice' ? 1 : -1) * getAmount(sale),
      );
    const sumLines = (range, getAmount) => sumSales(range, (sale) => sumBy(sale.lines, getAmount));
    const sumTaxableAndTax = (range) => [sumLines(range, (line) => line.taxablePaise), sumLines(range, getTaxPaise)];

    function testRanges(title, checkRange) {
      test(title, async () => {
        for (const range of RANGES) await checkRange(range);
      });
    }

    for (const name of ['sales', 'salesByBill', 'hsn', 'taxCollected']) {
      testRanges(`the rows and totals of ${name} equal the tax amounts of the records`, async (range) => {
        const rows = await readRows(shop, name, range);
        const totals = await readTotals(shop, name, range);
        for (const column of ['taxablePaise', 'cgstPaise', 'sgstPaise', 'igstPaise']) {
          const expectedPaise = sumLines(range, (line) => line[column]);
          assert.deepEqual([sumColumn(rows, column), totals[column]], [expectedPaise, expectedPaise]);
        }
      });
    }

    testRanges('net sales equal the totals of the documents', async (range) => {
      const { netSalesPaise } = await readTotals(shop, 'sales', range);
      assert.equal(
        netSalesPaise,
        sumSales(range, (sale) => sale.totals.totalPaise),
      );
    });

    const readGstr1 = async (range) => JSON.parse(createGstr1Json('', await loadGstReturnData(shop.database, range)));

    testRanges('the supply tables of GSTR-1 equal the records', async (range) => {
      const { b2b = [], b2cl = [], b2cs = [], cdnr = [], cdnur = [], nil } = await readGstr1(range);
      const listItems = (documents) => documents.flatMap(({ itms }) => itms.map((item) => item.itm_det));
      const invoiceItems = listItems([...b2b, ...b2cl].flatMap(({ inv }) => inv));
      const noteItems = listItems([...cdnr.flatMap(({ nt }) => nt), ...cdnur]);
      assert.deepEqual(
        sumPortalEntries([...invoiceItems, ...b2cs, ...(nil?.inv ?? [])], noteItems),
        sumTaxableAndTax(range),
      );
    });

    testRanges('the HSN tables of GSTR-1 equal the records', async (range) => {
      const { hsn = {} } = await readGstr1(range);
      assert.deepEqual(sumPortalEntries(Object.values(hsn).flat()), sumTaxableAndTax(range));
    });

    testRanges('GSTR-3B equals the records', async (range) => {
      const { taxed, nilRatedAndExempt, nonGst } = calculateGstr3b(await loadGstReturnData(shop.database, range));
      const taxablePaise = taxed.taxablePaise + nilRatedAndExempt.taxablePaise + nonGst.taxablePaise;
      assert.deepEqual([taxablePaise, getTaxPaise(taxed)], sumTaxableAndTax(range));
    });

    testRanges('profit by date and by product equal that of the lines with a cost', async (range) => {
      const expectedPaise = sumLines(range, (line) =>
        line.costPaise === null ? 0 : line.taxablePaise - line.costPaise,
      );
      for (const name of ['profit', 'profitByProduct'])
        assert.equal(sumColumn(await readRows(shop, name, range), 'profitPaise'), expectedPaise);
    });

    testRanges('the bills behind a row add up to it', async (range) => {
      for (const name of ['hsn', 'taxCollected', 'bestSellers']) {
        for (const { cells, link } of await readRows(shop, name, range)) {
          const sales = [];
          let page;
          do {
            page = await listMatchingSales(shop.database, range, link.filter, page?.nextCursor);
            sales.push(...page.items);
          } while (page.nextCursor);
          assert.equal(
            sumBy(sales, (sale) => sale.amountPaise),
            cells.totalPaise ?? cells.netSalesPaise,
          );
        }
      }
    });

    testRanges('opening, incoming and closing stock equal the recorded movements', async (range) => {
      const movements = [
        ...(await readAllRecords(shop, 'stockAdjustment')),
        ...listActiveDocuments().flatMap(({ lines, date }) => lines.map((line) => ({ ...line, date }))),
      ];
      const rows = await readRows(shop, 'stock', range);
      assert.ok(rows.length >= 3);
      for (const { key, cells } of rows) {
        const sumMovements = (isIncluded) =>
          sumBy(movements, (movement) =>
            movement.productId === key && isIncluded(movement) ? movement.stockDeltaMilli : 0,
          );
        assert.deepEqual(
          [cells.openingMilli, cells.inMilli, cells.closingMilli],
          [
            sumMovements(({ date }) => date < range.startDate),
            sumMovements(({ date, stockDeltaMilli }) => isInRange(date, range) && stockDeltaMilli > 0),
            sumMovements(({ date }) => date <= range.endDate),
          ],
        );
      }
    });

    testRanges('the stock value is the sum of its rows', async (range) => {
      const { stockValuePaise } = await readTotals(shop, 'stock', range);
      assert.equal(stockValuePaise, sumColumn(await readRows(shop, 'stock', range), 'stockValuePaise'));
    });

    test('the dues of each party equal its positive balance', async () => {
      const rows = [
        ...(await readRows(shop, 'receivables', ALL_DATES)),
        ...(await readRows(shop, 'payables', ALL_DATES)),
      ];
      for (const { id: partyId } of parties) {
        const outstandingPaise = rows.find(({ key }) => key === partyId)?.cells.outstandingPaise ?? 0;
        assert.equal(outstandingPaise, Math.max(0, model.sumEntries({ partyId })));
      }
    });

    test('a rebuild gives the same report', async () => {
      const expectedRows = await readRows(shop, 'profitByProduct', RANGES[0]);
      await rebuildProjections(shop.database);
      assert.deepEqual(await readRows(shop, 'profitByProduct', RANGES[0]), expectedRows);
    });
  });
}
