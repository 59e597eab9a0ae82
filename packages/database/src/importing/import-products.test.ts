import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import { addProduct, addStaff, dumpDatabase, observeDriver, openTestShop, sellItems } from '../../test/index.ts';
import { exportCatalogue, importProducts, listCategories, readCatalogue } from '../index.ts';
import { createNodeSqlDriver } from '../node/index.ts';

let driver;
let shop;
beforeEach(async () => {
  driver = observeDriver(createNodeSqlDriver(':memory:'));
  shop = await openTestShop({ driver });
});
afterEach(() => shop.database.close());

function importRows(rows, { context = shop, updatesStock = true, ...progress } = {}) {
  return importProducts(context, {
    rows: rows.map((row, index) => ({ rowNumber: index + 2, name: 'Assam Tea', fields: {}, ...row })),
    options: { taxInclusive: false, updatesStock },
    ...progress,
  });
}

async function listValues(key) {
  return (await readCatalogue(shop.executor)).products.map((product) => product[key]);
}

test('importing twice neither duplicates a product nor doubles its stock', async () => {
  await importRows([{ stockMilli: 5000 }]);
  await importRows([{ stockMilli: 5000 }]);
  assert.deepEqual(await listValues('stockMilli'), [5000]);
});

test('products of one name keep their own prices on a second import', async () => {
  const rows = [{ fields: { salePricePaise: 10_00 } }, { fields: { salePricePaise: 20_00 } }];
  await importRows(rows);
  assert.equal((await importRows(rows.reverse())).unchangedCount, 2);
});

test('a row’s stock replaces the current stock', async () => {
  await addProduct(shop, { openingStockMilli: 10_000 });
  await importRows([{ stockMilli: -4000 }]);
  assert.deepEqual(await listValues('stockMilli'), [-4000]);
});

test('the current stock stays when updatesStock is off', async () => {
  await addProduct(shop, { openingStockMilli: 10_000 });
  await importRows([{ stockMilli: 4000 }], { updatesStock: false });
  assert.deepEqual(await listValues('stockMilli'), [10_000]);
});

test('an unedited stock cell does not undo a sale made after the export', async () => {
  const product = await addProduct(shop, { openingStockMilli: 10_000 });
  await sellItems(shop, { items: [{ product }] });
  await importRows([{ id: product.id, stockMilli: 10_000, exportedStockMilli: 10_000 }]);
  assert.deepEqual(await listValues('stockMilli'), [9000]);
});

test('an empty cell keeps the saved value', async () => {
  await addProduct(shop, { hsn: '0902' });
  await importRows([{ fields: { salePricePaise: 120_00, hsn: undefined } }]);
  assert.deepEqual(await listValues('hsn'), ['0902']);
});

const MRP_ROW = { isPriceFromMrp: true, fields: { salePricePaise: 120_00, mrpPaise: 120_00 } };

test('a file with only MRPs keeps a price that is below the MRP', async () => {
  await addProduct(shop, { salePricePaise: 100_00, mrpPaise: 110_00 });
  await importRows([MRP_ROW]);
  assert.deepEqual(await listValues('salePricePaise'), [100_00]);
});

test('a file with only MRPs updates a price that equals the MRP', async () => {
  await addProduct(shop, { salePricePaise: 110_00, mrpPaise: 110_00 });
  await importRows([MRP_ROW]);
  assert.deepEqual(await listValues('salePricePaise'), [120_00]);
});

test('a copied row with a new name is a new product', async () => {
  const { id } = await addProduct(shop);
  const plan = await importRows([{ id, name: 'Green Tea' }, { id }]);
  assert.partialDeepStrictEqual(plan.changes, [{ previous: null, fields: { name: 'Green Tea' } }]);
});

test('the same name with another barcode is another product', async () => {
  await addProduct(shop, { barcode: 'A1' });
  await importRows([{ fields: { barcode: 'B2' } }]);
  assert.deepEqual(await listValues('barcode'), ['A1', 'B2']);
});

test('a row cannot change the unit that stock is counted in', async () => {
  await addProduct(shop, { openingStockMilli: 1000 });
  await importRows([{ fields: { unit: 'kilogram' } }]);
  assert.deepEqual(await listValues('unit'), ['piece']);
});

test('a tax-inclusive purchase price is saved without its GST', async () => {
  await importRows([
    { isPurchaseTaxInclusive: true, fields: { purchasePricePaise: 118_00, gstRateBasisPoints: 1800 } },
  ]);
  assert.deepEqual(await listValues('purchasePricePaise'), [100_00]);
});

test('category names that differ in letter case make one category', async () => {
  await importRows([{ categoryName: 'Snacks' }, { name: 'Sev', categoryName: 'SNACKS' }]);
  assert.equal((await listCategories(shop.executor)).length, 1);
});

test('a cancelled import saves nothing', async () => {
  const expectedDump = await dumpDatabase(shop.executor);
  const controller = new AbortController();
  const progress = { signal: controller.signal, onProgress: () => controller.abort() };
  await assert.rejects(importRows([{ categoryName: 'Snacks' }], progress), { code: 'importCancelled' });
  assert.deepEqual(await dumpDatabase(shop.executor), expectedDump);
});

test('a failed write saves nothing', async () => {
  const expectedDump = await dumpDatabase(shop.executor);
  driver.shouldFail = (statement) => statement.startsWith('INSERT INTO productSearch');
  await assert.rejects(importRows([{ categoryName: 'Snacks', stockMilli: 1000 }]), driver.error);
  assert.deepEqual(await dumpDatabase(shop.executor), expectedDump);
});

test('a cashier cannot import', async () => {
  await assert.rejects(importRows([{}], { context: await addStaff(shop, 'cashier') }), { code: 'permissionDenied' });
});

test('an export hides costs from a role that may not see them', async () => {
  await addProduct(shop, { purchasePricePaise: 80_00 });
  const { products } = await exportCatalogue(await addStaff(shop, 'custom', { customPermissions: ['manageProducts'] }));
  assert.equal(products[0].purchasePricePaise, null);
});
