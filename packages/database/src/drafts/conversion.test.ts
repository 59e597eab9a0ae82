import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import {
  addDocument,
  addParty,
  addProduct,
  addStaff,
  cancelAsMistake,
  correctBill,
  finalizeAtCurrentTotal,
  getStock,
  getSummary,
  openTestShop,
} from '../../test/index.ts';
import { convertDocument, deleteDraft, saveProduct } from '../index.ts';

let shop, product, quotation, draft;
beforeEach(async () => {
  shop = await openTestShop();
  product = await addProduct(shop);
  quotation = await addDocument(shop, 'quotation', { items: [{ product }], party: await addParty(shop) });
  draft = await convertDocument(shop, quotation.id);
});
afterEach(() => shop.database.close());

const getQuotationStatus = async () => (await getSummary(shop, quotation)).status;

test('the quotation is converted as soon as the draft exists', async () => {
  assert.equal(await getQuotationStatus(), 'converted');
});

test('a second conversion is refused', async () => {
  await assert.rejects(convertDocument(shop, quotation.id), { code: 'documentConverted' });
});

test('a converted quotation cannot be cancelled', async () => {
  await assert.rejects(cancelAsMistake(shop, quotation), { code: 'documentConverted' });
});

test('deleting the draft reverts the quotation', async () => {
  await deleteDraft(shop, draft);
  assert.equal(await getQuotationStatus(), 'final');
});

test('cancelling the invoice reverts the quotation', async () => {
  await cancelAsMistake(shop, await finalizeAtCurrentTotal(shop, draft));
  assert.equal(await getQuotationStatus(), 'final');
});

test('correcting the invoice leaves the quotation converted', async () => {
  await correctBill(shop, await finalizeAtCurrentTotal(shop, draft));
  assert.equal(await getQuotationStatus(), 'converted');
});

test('the quoted price holds after a price rise, without an override permission', async () => {
  await saveProduct(shop, { ...product, salePricePaise: 150_00, openingStockMilli: null });
  const invoice = await finalizeAtCurrentTotal(await addStaff(shop, 'cashier'), draft);
  assert.equal(invoice.totals.totalPaise, 100_00);
});

test('a purchase order converts to a purchase that raises the stock', async () => {
  const order = await addDocument(shop, 'purchaseOrder', {
    items: [{ product }],
    party: await addParty(shop, { type: 'supplier' }),
  });
  await finalizeAtCurrentTotal(shop, await convertDocument(shop, order.id));
  assert.deepEqual([(await getSummary(shop, order)).status, await getStock(shop, product)], ['converted', 1000]);
});
