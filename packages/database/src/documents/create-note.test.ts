import assert from 'node:assert/strict';
import { afterEach, beforeEach, describe, test } from 'node:test';
import { isOverdue } from '@pos/domain';
import {
  addDocument,
  addNote,
  addParty,
  addPayment,
  addProduct,
  addStaff,
  cancelAsMistake,
  dumpDatabase,
  getBalance,
  getStock,
  getSummary,
  openStockedShop,
  sellItems,
} from '../../test/index.ts';
import { adjustStock, saveProduct, sumAmounts } from '../index.ts';

let shop, product, customer, items;
beforeEach(async () => {
  ({ shop, product, customer } = await openStockedShop());
  items = [{ product, quantityMilli: 5000 }];
});
afterEach(() => shop.database.close());

/** Sells five pieces for ₹500. */
const sellOnCredit = () => sellItems(shop, { items, customer, payments: [] });
const listAmounts = ({ totals }) => [
  totals.taxablePaise,
  totals.cgstPaise,
  totals.sgstPaise,
  totals.roundOffPaise,
  totals.totalPaise,
];

describe('amounts', () => {
  test('a refused return changes nothing', async () => {
    const invoice = await sellOnCredit();
    const expectedDump = await dumpDatabase(shop.executor);
    await assert.rejects(addNote(shop, invoice, { values: [6000] }), { code: 'returnExceedsQuantity' });
    assert.deepEqual(await dumpDatabase(shop.executor), expectedDump);
  });

  test('repeated returns stop at the quantity sold', async () => {
    const invoice = await sellItems(shop, { items: [{ product, quantityMilli: 2000 }], customer });
    await addNote(shop, invoice, { values: [1000] });
    await addNote(shop, invoice, { values: [1000] });

    await assert.rejects(addNote(shop, invoice, { values: [1000] }), {
      details: { code: 'returnExceedsQuantity', itemName: 'Assam Tea', remainingMilli: 0 },
    });
  });

  test('each returned line carries its share of the bill discount', async () => {
    const taxedProduct = await addProduct(shop, { gstRateBasisPoints: 1800, taxInclusive: true });
    const invoice = await sellItems(shop, {
      items: [100_00, 200_00, 250_00].map((unitPricePaise) => ({ product: taxedProduct, unitPricePaise })),
      billDiscount: { type: 'amount', amountPaise: 70_00 },
      customer,
    });
    assert.deepEqual(listAmounts(invoice), [406_78, 36_61, 36_61, 0, 480_00]);
    assert.deepEqual(listAmounts(await addNote(shop, invoice, { values: [1000] })), [73_95, 6_66, 6_66, -27, 87_00]);
    assert.deepEqual(
      listAmounts(await addNote(shop, invoice, { values: [0, 1000] })),
      [147_93, 13_31, 13_31, 45, 175_00],
    );
    assert.deepEqual(
      listAmounts(await addNote(shop, invoice, { values: [0, 0, 1000] })),
      [184_90, 16_64, 16_64, -18, 218_00],
    );
  });

  test('a price adjustment of ₹118 credits ₹100 and its tax', async () => {
    const taxedProduct = await addProduct(shop, { gstRateBasisPoints: 1800, openingStockMilli: 10_000 });
    const invoice = await sellItems(shop, { items: [{ product: taxedProduct, quantityMilli: 10_000 }], customer });
    const note = await addNote(shop, invoice, { type: 'creditNote', reason: 'priceAdjustment', values: [118_00] });
    assert.deepEqual(listAmounts(note), [100_00, 9_00, 9_00, 0, 118_00]);
  });

  test('the rounding of a return’s taxes is not a discount', async () => {
    const taxedProduct = await addProduct(shop, { gstRateBasisPoints: 1800, salePricePaise: 12_50 });
    const invoice = await sellItems(shop, { items: [{ product: taxedProduct, quantityMilli: 2000 }], customer });
    const returnOnePiece = async () => (await addNote(shop, invoice, { values: [1000] })).totals.discountPaise;
    assert.deepEqual([await returnOnePiece(), await returnOnePiece()], [0, 0]);
  });

  test('a price adjustment above the line is refused', async () => {
    await assert.rejects(addNote(shop, await sellOnCredit(), { reason: 'priceAdjustment', values: [500_01] }), {
      code: 'creditExceedsAmount',
    });
  });

  test('a return uses the price and rate of the invoice', async () => {
    const invoice = await sellOnCredit();
    await saveProduct(shop, { ...product, salePricePaise: 900_00, gstRateBasisPoints: 1800, openingStockMilli: null });
    assert.equal((await addNote(shop, invoice, { values: [1000] })).totals.totalPaise, 100_00);
  });

  test('cancelling a return makes its quantity returnable again', async () => {
    const invoice = await sellOnCredit();
    await cancelAsMistake(shop, await addNote(shop, invoice));
    assert.equal((await addNote(shop, invoice)).totals.totalPaise, 500_00);
  });

  test('an unpaid invoice that is returned is no longer overdue', async () => {
    const invoice = await addDocument(shop, 'invoice', {
      items,
      party: customer,
      date: '2026-12-25',
      dueDate: '2027-01-01',
    });
    await addNote(shop, invoice);
    const summary = await getSummary(shop, invoice);
    assert.deepEqual([summary.outstandingPaise, isOverdue(summary, '2027-01-09')], [0, false]);
  });
});

describe('stock', () => {
  test('returned goods are restocked, fractions included', async () => {
    await addNote(shop, await sellOnCredit(), { values: [500] });
    assert.equal(await getStock(shop, product), 5500);
  });

  test('a price adjustment moves no stock', async () => {
    await addNote(shop, await sellOnCredit(), { reason: 'priceAdjustment', values: [118_00] });
    assert.equal(await getStock(shop, product), 5000);
  });

  test('damaged goods are not restocked', async () => {
    await addNote(shop, await sellOnCredit(), { reason: 'damaged' });
    assert.equal(await getStock(shop, product), 5000);
  });

  test('a purchase return lowers the stock and what the supplier is owed', async () => {
    const supplier = await addParty(shop, { type: 'supplier' });
    const purchase = await addDocument(shop, 'purchase', {
      items: [{ ...items[0], unitPricePaise: 80_00 }],
      party: supplier,
    });
    await addNote(shop, purchase, { values: [2000] });
    assert.deepEqual([await getStock(shop, product), await getBalance(shop, supplier)], [13_000, 240_00]);
  });

  test('a purchase return of more than is in stock is refused', async () => {
    const purchase = await addDocument(shop, 'purchase', { items, party: await addParty(shop, { type: 'supplier' }) });
    await adjustStock(shop, { productId: product.id, stockDeltaMilli: -14_000, reason: 'damage', note: '' });
    await assert.rejects(addNote(shop, purchase), { code: 'insufficientStock' });
  });
});

describe('two cartons of 24 pieces at ₹1,100', () => {
  let invoice;
  beforeEach(async () => {
    product = await addProduct(shop, {
      openingStockMilli: 48_000,
      bulkUnit: { unit: 'carton', conversionFactor: 24, salePricePaise: 1100_00 },
    });
    const cartons = { unit: 'carton' as const, conversionFactor: 24, quantityMilli: 2000, unitPricePaise: 1100_00 };
    invoice = await sellItems(shop, { items: [{ product, ...cartons }], customer });
  });

  test('five returned pieces are restocked exactly', async () => {
    await addNote(shop, invoice, { values: [5000] });
    assert.equal(await getStock(shop, product), 5000);
  });

  test('five returned pieces are credited in pieces, at the carton price', async () => {
    const [line] = (await addNote(shop, invoice, { values: [5000] })).lines;
    assert.deepEqual([line.quantityMilli, line.unit, line.totalPaise], [5000, 'piece', 229_17]);
  });

  test('24 returned pieces are credited as one carton', async () => {
    const [line] = (await addNote(shop, invoice, { values: [24_000] })).lines;
    assert.deepEqual([line.quantityMilli, line.unit, line.totalPaise], [1000, 'carton', 1100_00]);
  });

  test('returned pieces and cartons both lower what remains', async () => {
    await addNote(shop, invoice, { values: [5000] });
    await addNote(shop, invoice, { values: [24_000] });
    await assert.rejects(addNote(shop, invoice, { values: [20_000] }), {
      details: { code: 'returnExceedsQuantity', itemName: 'Assam Tea', remainingMilli: 19_000 },
    });
  });
});

describe('refunds', () => {
  const refundAll = async (invoice) => sumAmounts((await addNote(shop, invoice, { refundMode: 'cash' })).payments);

  test('a part-paid invoice is credited in full, and only what was paid is refunded', async () => {
    const invoice = await sellOnCredit();
    await addPayment(shop, { documentId: invoice.id, amountPaise: 250_00 });
    const note = await addNote(shop, invoice, { refundMode: 'cash' });
    assert.deepEqual(
      [note.totals.totalPaise, sumAmounts(note.payments), await getBalance(shop, customer)],
      [500_00, 250_00, 0],
    );
  });

  test('a lump sum that settled the invoice is refunded', async () => {
    const invoice = await sellOnCredit();
    await addPayment(shop, { partyId: customer.id, amountPaise: 300_00 });
    assert.equal(await refundAll(invoice), 300_00);
  });

  test('a paid invoice is refunded although another is unpaid', async () => {
    await sellOnCredit();
    assert.equal(await refundAll(await sellItems(shop, { items, customer })), 500_00);
  });

  test('a written-off invoice is not refunded from what was paid for an earlier one', async () => {
    await sellOnCredit();
    await addPayment(shop, { partyId: customer.id, amountPaise: 500_00 });
    const invoice = await sellOnCredit();
    await addPayment(shop, { partyId: customer.id, kind: 'writeOff', amountPaise: 500_00 });
    assert.equal(await refundAll(invoice), 0);
  });

  test('money that is not refunded becomes an advance', async () => {
    await addNote(shop, await sellItems(shop, { items, customer }));
    assert.equal(await getBalance(shop, customer), -500_00);
  });

  test('a walk-in must be refunded', async () => {
    await assert.rejects(addNote(shop, await sellItems(shop, { items })), { code: 'walkInRefundRequired' });
  });
});

test('a repeated call saves one note', async () => {
  const invoice = await sellOnCredit();
  const options = { id: shop.generateId(), values: [1000] };
  await addNote(shop, invoice, options);
  await addNote(shop, invoice, options);
  assert.equal(await getBalance(shop, customer), 400_00);
});

test('a cashier cannot make a return', async () => {
  await assert.rejects(addNote(await addStaff(shop, 'cashier'), await sellOnCredit()), { code: 'permissionDenied' });
});
