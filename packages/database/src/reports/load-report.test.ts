import assert from 'node:assert/strict';
import { afterEach, beforeEach, describe, test } from 'node:test';
import { addToDate, AGE_COLUMNS, ALL_DATES, REPORT_NAMES } from '@pos/domain';
import { sql } from 'kysely';
import {
  addDocument,
  addNote,
  addParty,
  addProduct,
  cancelAsMistake,
  openTestShop,
  repeatOnOtherPhone,
  sellItems,
} from '../../test/index.ts';
import { getShop, loadReportPage, recordExpense, saveProduct, updateSummaries } from '../index.ts';
import {
  buildRequest,
  BUYER_GSTIN,
  DECEMBER,
  extendLicense,
  readColumns,
  readRows,
  readTotals,
} from './test/report-reading.ts';

let shop, product, items, party;
beforeEach(async () => {
  shop = await openTestShop();
  product = await addProduct(shop, {
    hsn: '0902',
    gstRateBasisPoints: 500,
    purchasePricePaise: 80_00,
    openingStockMilli: 900_000,
  });
  items = [{ product }];
  party = await addParty(shop);
});
afterEach(() => shop.database.close());

const readNetSales = async (range?) => (await readTotals(shop, 'sales', range)).netSalesPaise;
const editProduct = (saved, fields) => saveProduct(shop, { ...saved, ...fields, openingStockMilli: null });
const addExpense = (fields) =>
  recordExpense(shop, {
    id: shop.generateId(),
    category: 'Rent',
    date: '2027-01-05',
    gstPaise: 0,
    mode: 'cash',
    note: '',
    ...fields,
  });

test('no report has rows before the shop began', async () => {
  await sellItems(shop, { items, customer: party, payments: [] });
  for (const name of REPORT_NAMES) assert.deepEqual(await readRows(shop, name, DECEMBER), [], name);
});

describe('sales', () => {
  test('a quotation is not a sale', async () => {
    await addDocument(shop, 'quotation', { items, party });
    assert.deepEqual(await readRows(shop, 'salesByBill'), []);
  });

  test('a return in a later month lowers that month only', async () => {
    await addNote(shop, await addDocument(shop, 'invoice', { items, party, date: '2026-12-20' }));
    assert.deepEqual([await readNetSales(DECEMBER), await readNetSales()], [105_00, -105_00]);
  });

  test('a sale at 00:30 on 1 April belongs to the new financial year', async () => {
    await extendLicense(shop);
    shop.clock.setTime('2027-03-31T19:00:00Z');
    await sellItems(shop, { items });
    const readYear = (startDate, endDate) => readColumns(shop, 'hsn', ['taxablePaise'], { startDate, endDate });
    assert.deepEqual(await readYear('2026-04-01', '2027-03-31'), []);
    assert.deepEqual(await readYear('2027-04-01', '2028-03-31'), [[100_00]]);
  });
});

describe('summaries', () => {
  let invoice;
  beforeEach(async () => {
    invoice = await sellItems(shop, { items, customer: party });
    await updateSummaries(shop.database);
  });

  test('a cancelled bill leaves no row', async () => {
    await cancelAsMistake(shop, invoice);
    for (const name of ['sales', 'salesByBill', 'hsn', 'taxCollected', 'bestSellers'])
      assert.deepEqual(await readRows(shop, name), [], name);
  });

  test("another phone's bill is added", async () => {
    await repeatOnOtherPhone(shop, invoice);
    assert.deepEqual(await readColumns(shop, 'hsn', ['taxablePaise']), [[200_00]]);
  });

  test('a record that takes a new sequence counts once', async () => {
    await sql`UPDATE documentRecords SET sequence = sequence + 1200`.execute(shop.executor);
    assert.deepEqual(await readColumns(shop, 'hsn', ['taxablePaise']), [[100_00]]);
  });

  test('a long update reports its progress between batches', async () => {
    await sql`UPDATE documentRecords SET sequence = sequence + 1000`.execute(shop.executor);
    const fractions = [];
    await updateSummaries(shop.database, (fraction) => fractions.push(fraction));
    assert.deepEqual(fractions, [0.5]);
  });

  test('overlapping updates count a bill once', async () => {
    await sellItems(shop, { items });
    await Promise.all([updateSummaries(shop.database), updateSummaries(shop.database)]);
    assert.deepEqual(await readColumns(shop, 'hsn', ['taxablePaise']), [[200_00]]);
  });
});

describe('HSN', () => {
  test('a bill whose first line is at 0% gives each rate its own row', async () => {
    await sellItems(shop, {
      items: [{ product: await addProduct(shop, { hsn: '0902', gstRateBasisPoints: 0 }) }, ...items],
    });
    assert.deepEqual(await readColumns(shop, 'hsn', ['gstRateBasisPoints', 'taxablePaise', 'taxPaise']), [
      [0, 100_00, 0],
      [500, 100_00, 5_00],
    ]);
  });

  test("a line saved without an HSN takes its product's current one", async () => {
    const uncodedProduct = await addProduct(shop, { gstRateBasisPoints: 500 });
    await sellItems(shop, { items: [...items, { product: uncodedProduct }] });
    assert.deepEqual(await readColumns(shop, 'hsn', ['hsn', 'quantityMilli']), [
      ['0902', 1000],
      [null, 1000],
    ]);
    await editProduct(uncodedProduct, { hsn: '0902' });
    assert.deepEqual(await readColumns(shop, 'hsn', ['hsn', 'quantityMilli']), [['0902', 2000]]);
  });

  test('a saved HSN survives an edit of the product', async () => {
    await sellItems(shop, { items });
    await editProduct(product, { hsn: '2101' });
    assert.deepEqual(await readColumns(shop, 'hsn', ['hsn']), [['0902']]);
  });

  test('cartons and pieces of one product add up in pieces', async () => {
    const cartonLine = { product, unit: 'carton' as const, conversionFactor: 24 };
    await editProduct(product, { bulkUnit: { unit: 'carton', conversionFactor: 24, salePricePaise: 100_00 } });
    await sellItems(shop, { items: [cartonLine, ...items] });
    assert.deepEqual(await readColumns(shop, 'hsn', ['quantityMilli', 'unit']), [[25_000, 'pcs']]);
  });

  test('quantities in different units are listed in one row', async () => {
    const looseTea = await addProduct(shop, { hsn: '0902', gstRateBasisPoints: 500, unit: 'kilogram', isLoose: true });
    await sellItems(shop, { items: [...items, { product: looseTea, quantityMilli: 1500 }] });
    assert.deepEqual(await readColumns(shop, 'hsn', ['quantityMilli']), [['1.5 kg + 1 pc']]);
  });
});

describe('profit', () => {
  test('it uses the cost saved on the line', async () => {
    await sellItems(shop, { items });
    await editProduct(product, { purchasePricePaise: 95_00 });
    assert.deepEqual(await readColumns(shop, 'profit', ['profitPaise', 'marginBasisPoints']), [[20_00, 2000]]);
  });

  test('a line without a cost has no profit', async () => {
    await sellItems(shop, { items: [...items, { product: await addProduct(shop) }] });
    assert.deepEqual(await readColumns(shop, 'profitByProduct', ['profitPaise', 'uncostedPaise']), [
      [20_00, 0],
      [null, 100_00],
    ]);
  });

  test('a damaged return loses its cost', async () => {
    await addNote(shop, await sellItems(shop, { items, customer: party }), { reason: 'damaged' });
    assert.equal((await readTotals(shop, 'profit')).profitPaise, -80_00);
  });

  test("a regular shop's expenses count without their GST", async () => {
    await sellItems(shop, { items });
    await addExpense({ amountPaise: 11_80, gstPaise: 1_80 });
    assert.equal((await readTotals(shop, 'profit')).netProfitPaise, 10_00);
  });
});

test('expenses are summed by category, from the largest', async () => {
  await addExpense({ category: 'Packing', amountPaise: 50_00 });
  await addExpense({ amountPaise: 40_00 });
  await addExpense({ amountPaise: 30_00 });
  assert.deepEqual(await readColumns(shop, 'expenses', ['category', 'entryCount', 'totalPaise']), [
    ['Rent', 2, 70_00],
    ['Packing', 1, 50_00],
  ]);
});

test('purchase tax lists a supplier bill and its return', async () => {
  const supplier = await addParty(shop, { type: 'supplier', gstin: BUYER_GSTIN });
  const purchase = await addDocument(shop, 'purchase', {
    items,
    party: supplier,
    supplierBillNumber: 'S-17',
    supplierBillDate: '2027-01-07',
  });
  await addNote(shop, purchase);
  assert.deepEqual(
    await readColumns(shop, 'purchaseTax', [
      'gstin',
      'supplierBillNumber',
      'supplierBillDate',
      'cgstPaise',
      'sgstPaise',
    ]),
    [
      [BUYER_GSTIN, 'S-17', '2027-01-07', 2_00, 2_00],
      [BUYER_GSTIN, 'S-17', '2027-01-07', -2_00, -2_00],
    ],
  );
});

test('past stock is valued at the purchase cost of its time', async () => {
  const supplier = await addParty(shop, { type: 'supplier' });
  await addDocument(shop, 'purchase', {
    items: [{ product, unitPricePaise: 60_00 }],
    party: supplier,
    date: '2026-12-10',
  });
  await addDocument(shop, 'purchase', { items: [{ product, unitPricePaise: 90_00 }], party: supplier });
  assert.deepEqual(await readColumns(shop, 'stock', ['closingMilli', 'stockValuePaise'], DECEMBER), [[1000, 60_00]]);
});

test('past stock is not changed by a sale that is saved while the report loads', async () => {
  const supplier = await addParty(shop, { type: 'supplier' });
  await addDocument(shop, 'purchase', { items, party: supplier, date: '2026-12-10' });
  const invoice = await sellItems(shop, { items });
  await updateSummaries(shop.database);

  const loading = readColumns(shop, 'stock', ['closingMilli'], DECEMBER);
  await getShop(shop.executor);
  await repeatOnOtherPhone(shop, invoice);
  assert.deepEqual(await loading, [[1000]]);
});

for (const [dayCount, column] of [
  [0, 'notDuePaise'],
  [1, 'overdue30Paise'],
  [30, 'overdue30Paise'],
  [31, 'overdue60Paise'],
  [90, 'overdue90Paise'],
  [91, 'overdueLongerPaise'],
]) {
  test(`a bill that was due ${dayCount} days ago is in ${column} alone`, async () => {
    const date = addToDate('2027-01-09', { days: -dayCount });
    await addDocument(shop, 'invoice', { items, party, date, dueDate: date });
    const totals = await readTotals(shop, 'receivables', ALL_DATES);
    assert.deepEqual(
      AGE_COLUMNS.filter((ageColumn) => totals[ageColumn] > 0),
      [column],
    );
  });
}

test('two pages hold each row once, although their sort values are equal', async () => {
  const rowCount = 60;
  for (let index = 0; index < rowCount; index++) {
    const soldProduct = index === 0 ? product : await addProduct(shop, { openingStockMilli: 1000 });
    await sellItems(shop, { items: [{ product: soldProduct }], customer: await addParty(shop), payments: [] });
    await addExpense({ amountPaise: 10_00 });
  }
  for (const name of ['salesByBill', 'bestSellers', 'profitByProduct', 'expenseEntries', 'receivables', 'stock']) {
    const firstPage = await loadReportPage(shop.database, buildRequest(name));
    const secondPage = await loadReportPage(shop.database, buildRequest(name), firstPage.nextCursor);
    const keys = [...firstPage.items, ...secondPage.items].map((row) => row.key);
    assert.deepEqual([keys.length, new Set(keys).size, secondPage.nextCursor], [rowCount, rowCount, null], name);
  }
});
