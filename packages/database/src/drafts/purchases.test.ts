import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import {
  addDocument,
  addNote,
  addParty,
  addProduct,
  addStaff,
  getBalance,
  getStock,
  openTestShop,
} from '../../test/index.ts';
import {
  createLowStockDraft,
  findLastBilledLine,
  findRepeatedPurchase,
  getProduct,
  updateShopProfile,
} from '../index.ts';

let shop, product, party, items;
beforeEach(async () => {
  shop = await openTestShop();
  product = await addProduct(shop, { gstRateBasisPoints: 500 });
  party = await addParty(shop, { type: 'supplier' });
  items = [{ product, quantityMilli: 10_000, unitPricePaise: 80_00, taxInclusive: false }];
});
afterEach(() => shop.database.close());

/** Ten pieces at ₹80 plus 5%: ₹840. */
const addPurchase = (options = {}) => addDocument(shop, 'purchase', { items, party, ...options });
const getUnitCost = async () => (await getProduct(shop.executor, product.id)).unitCostPaise;

test('a purchase starts stock tracking', async () => {
  await addPurchase();
  assert.equal(await getStock(shop, product), 10_000);
});

test('a purchase order moves no stock', async () => {
  await addDocument(shop, 'purchaseOrder', { items, party });
  assert.equal(await getStock(shop, product), null);
});

test('the latest cost excludes GST in a regular shop', async () => {
  await addPurchase();
  assert.equal(await getUnitCost(), 80_00);
});

test('the latest cost includes GST in a composition shop', async () => {
  await updateShopProfile(shop, { registration: 'composition' });
  await addPurchase();
  assert.equal(await getUnitCost(), 84_00);
});

test('cartons are counted and costed in pieces', async () => {
  await addPurchase({ items: [{ product, unit: 'carton', conversionFactor: 24, unitPricePaise: 240_00 }] });
  assert.deepEqual([await getStock(shop, product), await getUnitCost()], [24_000, 10_00]);
});

test('a supplier in another state charges IGST, and the place of supply stays the shop’s', async () => {
  const purchase = await addPurchase({ party: await addParty(shop, { type: 'supplier', stateCode: '27' }) });
  assert.deepEqual([purchase.totals.igstPaise, purchase.placeOfSupplyStateCode], [40_00, '23']);
});

test('an edited round-off changes what the supplier is owed', async () => {
  await addPurchase({ roundOffPaise: -1_50 });
  assert.equal(await getBalance(shop, party), 838_50);
});

test('returning a purchase with an edited round-off clears the balance', async () => {
  await addNote(shop, await addPurchase({ roundOffPaise: 2_25 }));
  assert.equal(await getBalance(shop, party), 0);
});

test('a round-off above ₹10 is refused', async () => {
  await assert.rejects(addPurchase({ roundOffPaise: 10_01 }), { code: 'roundOffTooLarge' });
});

test('a purchase needs a supplier', async () => {
  await assert.rejects(addPurchase({ party: undefined }), { code: 'supplierRequired' });
});

test('a cashier cannot record a purchase', async () => {
  await assert.rejects(addDocument(await addStaff(shop, 'cashier'), 'purchase', { items, party }), {
    code: 'permissionDenied',
  });
});

test('a repeated bill number is found whatever its letter case, for that supplier only', async () => {
  const purchase = await addPurchase({ supplierBillNumber: 'MW/104' });
  const draft = { partyId: party.id, supplierBillNumber: ' mw/104', replacesDocumentId: null };
  assert.equal((await findRepeatedPurchase(shop.executor, draft)).id, purchase.id);
  assert.equal(await findRepeatedPurchase(shop.executor, { ...draft, partyId: 'another-supplier' }), null);
});

test('the last price is that of the latest bill by date', async () => {
  await addPurchase();
  await addPurchase({ items: [{ product, unitPricePaise: 70_00 }], date: '2027-01-02' });
  assert.equal((await findLastBilledLine(shop.executor, party.id, product.id)).line.unitPricePaise, 80_00);
});

test('the low-stock order raises each low product to twice its reorder level', async () => {
  await addProduct(shop, { name: 'Salt', openingStockMilli: 2500, reorderLevelMilli: 5000 });
  await addProduct(shop, { name: 'Sugar', openingStockMilli: 6000, reorderLevelMilli: 5000 });
  const { lines } = await createLowStockDraft(shop.executor, shop.generateId);
  assert.deepEqual(
    lines.map((line) => [line.name, line.quantityMilli]),
    [['Salt', 8000]],
  );
});
