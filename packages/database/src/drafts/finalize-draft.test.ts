import assert from 'node:assert/strict';
import { afterEach, beforeEach, describe, test } from 'node:test';
import { createFreightLine } from '@pos/domain';
import {
  addDocument,
  addParty,
  addProduct,
  addStaff,
  buildDraft,
  dumpDatabase,
  finalizeAtCurrentTotal,
  getBalance,
  getStock,
  getSummary,
  openStockedShop,
  openTestShop,
} from '../../test/index.ts';
import {
  finalizeDraft,
  getDocumentDetail,
  listDrafts,
  saveDraft,
  saveParty,
  saveProduct,
  setNegativeStockAllowed,
  updateShopProfile,
} from '../index.ts';

let shop, product, party, items;
beforeEach(async () => {
  ({
    shop,
    product,
    customer: party,
  } = await openStockedShop({ openingStockMilli: 100_000, gstRateBasisPoints: 1800 }));
  items = [{ product }];
});
afterEach(() => shop.database.close());

const addInvoice = (options = {}) => addDocument(shop, 'invoice', { items, party, ...options });

describe('an invoice', () => {
  test('is due in seven days by default', async () => {
    assert.equal((await addInvoice()).dueDate, '2027-01-16');
  });

  test('takes the payment made with it', async () => {
    await addInvoice({ payment: { mode: 'bank', amountPaise: 18_00 } });
    assert.equal(await getBalance(shop, party), 100_00);
  });

  test('charges IGST when the place of supply is changed to another state', async () => {
    const { totals } = await addInvoice({ partyStateCode: '27' });
    assert.deepEqual([totals.cgstPaise, totals.igstPaise], [0, 18_00]);
  });

  test('taxes freight at the rate of the goods', async () => {
    const draft = await buildDraft(shop, 'invoice', { items, party });
    const freight = { ...createFreightLine('freight', 'Freight', draft.lines, 'regular'), unitPricePaise: 50_00 };
    const invoice = await finalizeAtCurrentTotal(shop, { ...draft, lines: [...draft.lines, freight] });
    assert.equal(invoice.totals.totalPaise, 177_00);
  });

  test('is numbered in the financial year of its date', async () => {
    await addInvoice();
    assert.equal((await addInvoice({ date: '2026-03-31' })).number, 'INV-0001');
  });

  test('reads the same after its product, party and shop are edited', async () => {
    const invoice = await addInvoice();
    const expectedDetail = await getDocumentDetail(shop.executor, invoice.id);
    await saveProduct(shop, {
      ...product,
      name: 'Green Tea',
      salePricePaise: 1_00,
      gstRateBasisPoints: 500,
      openingStockMilli: null,
    });
    await saveParty(shop, { ...party, name: 'Meena Sharma', stateCode: '27', address: 'Pune' });
    await updateShopProfile(shop, { name: 'New Name', registration: 'unregistered', gstin: null, stateCode: '29' });
    assert.deepEqual(await getDocumentDetail(shop.executor, invoice.id), expectedDetail);
  });
});

describe('stock', () => {
  test('a quotation needs none, and changes neither stock nor balance', async () => {
    await addDocument(shop, 'quotation', { items: [{ product, quantityMilli: 200_000 }], party });
    assert.deepEqual([await getStock(shop, product), await getBalance(shop, party)], [100_000, 0]);
  });

  test('selling 0.5 of 10 leaves 9.5', async () => {
    const looseProduct = await addProduct(shop, { openingStockMilli: 10_000 });
    await addInvoice({ items: [{ product: looseProduct, quantityMilli: 500 }] });
    assert.equal(await getStock(shop, looseProduct), 9500);
  });

  test('selling 200 of 100 is refused', async () => {
    await assert.rejects(addInvoice({ items: [{ product, quantityMilli: 200_000 }] }), { code: 'insufficientStock' });
    assert.equal(await getStock(shop, product), 100_000);
  });

  test('selling 200 of 100 leaves −100 where the owner allows it', async () => {
    await setNegativeStockAllowed(shop, true);
    await addInvoice({ items: [{ product, quantityMilli: 200_000 }] });
    assert.equal(await getStock(shop, product), -100_000);
  });
});

describe('refusals keep the draft and change nothing', () => {
  const CHANGES_BY_CODE = {
    dueDateBeforeDate: { dueDate: '2027-01-08' },
    dateInFuture: { date: '2027-01-10' },
    customerRequired: { partyId: null },
    documentEmpty: { lines: [] },
    invalidInput: { notes: 'x'.repeat(1001) },
  };
  for (const [code, changes] of Object.entries(CHANGES_BY_CODE)) {
    test(code, async () => {
      const draft = await buildDraft(shop, 'invoice', { items, party, ...changes });
      await saveDraft(shop, draft);
      const expectedDump = await dumpDatabase(shop.executor);
      await assert.rejects(finalizeAtCurrentTotal(shop, draft), { code });
      assert.deepEqual(await dumpDatabase(shop.executor), expectedDump);
    });
  }
});

test('a total that the user was not shown is refused', async () => {
  const draft = await buildDraft(shop, 'invoice', { items, party });
  await assert.rejects(finalizeDraft(shop, { draft, expectedTotalPaise: 100_00, payment: null, refundMode: null }), {
    code: 'totalChanged',
  });
});

test('credit above the limit needs the owner', async () => {
  const limitedParty = await addParty(shop, { creditLimitPaise: 100_00 });
  await assert.rejects(addDocument(await addStaff(shop, 'manager'), 'invoice', { items, party: limitedParty }), {
    details: { code: 'permissionDenied', permission: 'exceedCreditLimit' },
  });
});

test('finalizing a draft twice saves one document', async () => {
  const draft = await buildDraft(shop, 'invoice', { items, party });
  await Promise.all([finalizeAtCurrentTotal(shop, draft), finalizeAtCurrentTotal(shop, draft)]);
  assert.equal(await getBalance(shop, party), 118_00);
});

test('a finalized draft is gone, even after a late save', async () => {
  const draft = await buildDraft(shop, 'invoice', { items, party });
  await saveDraft(shop, draft);
  await finalizeAtCurrentTotal(shop, draft);
  await saveDraft(shop, draft);
  assert.deepEqual(await listDrafts(shop.executor), []);
});

test('19:00 UTC on 31 March is 1 April in India, in the next financial year', async () => {
  await shop.database.close();
  shop.clock.setTime('2027-03-31T19:00:00Z');
  shop = await openTestShop({ clock: shop.clock });
  const invoice = await addInvoice({ items: [{ product: await addProduct(shop) }], party: await addParty(shop) });
  const { date, financialYear } = await getSummary(shop, invoice);
  assert.deepEqual([date, financialYear], ['2027-04-01', '2027-28']);
});
