import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import { addDocument, addParty, addProduct, cancelAsMistake, openTestShop, sellItems } from '../../../test/index.ts';
import { listFilingProblems, saveProduct, setNumbering } from '../../index.ts';
import { JANUARY } from '../test/report-reading.ts';

let shop;
beforeEach(async () => (shop = await openTestShop()));
afterEach(() => shop.database.close());

const listProblems = async (range = JANUARY) =>
  (await listFilingProblems(shop.database, range)).map((problem) => ({ ...problem }));
const listProblemTypes = async (range?) => (await listProblems(range)).map((problem) => problem.type);
const sellNewProduct = async (fields = {}) =>
  sellItems(shop, { items: [{ product: await addProduct(shop, { hsn: '0902', ...fields }) }] });
const setNextNumber = (nextSequenceNumber) =>
  setNumbering(shop, { type: 'invoice', prefix: 'INV', nextSequenceNumber });

test('a missing HSN is listed until the product has one', async () => {
  const product = await addProduct(shop);
  await sellItems(shop, { items: [{ product }] });
  assert.deepEqual(await listProblems(), [{ type: 'missingHsn', productId: product.id, itemName: 'Assam Tea' }]);
  await saveProduct(shop, { ...product, hsn: '0902', openingStockMilli: null });
  assert.deepEqual(await listProblems(), []);
});

for (const gstRateBasisPoints of [1200, 2800]) {
  test(`tea at ${gstRateBasisPoints} basis points has a withdrawn rate`, async () => {
    await sellNewProduct({ gstRateBasisPoints });
    assert.deepEqual(await listProblemTypes(), ['withdrawnRate']);
  });
}

test('bricks are still at 12%', async () => {
  await sellNewProduct({ gstRateBasisPoints: 1200, hsn: '69041000' });
  assert.deepEqual(await listProblemTypes(), []);
});

test('28% was valid until January 2026', async () => {
  const items = [{ product: await addProduct(shop, { hsn: '2402', gstRateBasisPoints: 2800 }) }];
  await addDocument(shop, 'invoice', { items, party: await addParty(shop), date: '2026-01-31' });
  assert.deepEqual(await listProblemTypes({ startDate: '2026-01-01', endDate: '2026-03-31' }), []);
});

test('skipped numbers are a gap', async () => {
  await sellNewProduct();
  await setNextNumber(5);
  await sellNewProduct();
  assert.deepEqual(await listProblems(), [{ type: 'numberGap', number: 'INV-0005', missingCount: 3 }]);
});

test('a series that starts above 1 has no gap', async () => {
  await setNextNumber(500);
  await sellNewProduct();
  assert.deepEqual(await listProblems(), []);
});

test('a cancelled bill leaves no gap', async () => {
  await sellNewProduct();
  await cancelAsMistake(shop, await sellNewProduct(), 'cash');
  await sellNewProduct();
  assert.deepEqual(await listProblems(), []);
});

test('a number that is on two bills is listed', async () => {
  const invoice = await sellNewProduct();
  const id = shop.generateId();
  await shop.database.runTransaction((transaction) =>
    transaction.insertRecords('document', [{ ...invoice, id, settlementId: id, payments: [] }]),
  );
  assert.deepEqual(await listProblemTypes(), ['repeatedNumber']);
});
