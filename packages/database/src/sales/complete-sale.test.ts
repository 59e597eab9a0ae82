import assert from 'node:assert/strict';
import { afterEach, beforeEach, describe, test } from 'node:test';
import { summarizeCheckout } from '@pos/domain';
import { addParty, addProduct, buildSaleInput, openTestShop, sellItems } from '../../test/index.ts';
import {
  completeSale,
  getHomeFigures,
  getParty,
  getProduct,
  getRecord,
  listDocuments,
  saveProduct,
  setNegativeStockAllowed,
  updateShopProfile,
} from '../index.ts';

let shop;
beforeEach(async () => {
  shop = await openTestShop();
});
afterEach(() => shop.database.close());

const getStock = async (product) => (await getProduct(shop.executor, product.id)).stockMilli;
const getBalance = async (party) => (await getParty(shop.executor, party.id)).balancePaise;
const createCashPayment = (amountPaise) => ({ mode: 'cash', amountPaise, reference: null });

describe('tax', () => {
  test('a walk-in pays CGST and SGST', async () => {
    const product = await addProduct(shop, { gstRateBasisPoints: 1800 });
    const { totals } = await sellItems(shop, { items: [{ product, quantityMilli: 2000 }] });
    assert.partialDeepStrictEqual(totals, { cgstPaise: 18_00, sgstPaise: 18_00, igstPaise: 0, totalPaise: 236_00 });
  });

  test('a customer from another state pays IGST', async () => {
    const product = await addProduct(shop, { gstRateBasisPoints: 1800 });
    const customer = await addParty(shop, { stateCode: '27' });
    const { totals } = await sellItems(shop, { items: [{ product }], customer });
    assert.partialDeepStrictEqual(totals, { cgstPaise: 0, sgstPaise: 0, igstPaise: 18_00 });
  });

  test('a composition shop charges no GST', async () => {
    await updateShopProfile(shop, { registration: 'composition' });
    const product = await addProduct(shop, { gstRateBasisPoints: 1800 });
    const { totals } = await sellItems(shop, { items: [{ product }] });
    assert.equal(totals.totalPaise, 100_00);
  });
});

describe('stock', () => {
  test('a fractional quantity lowers stock exactly', async () => {
    const product = await addProduct(shop, { openingStockMilli: 10_000 });
    await sellItems(shop, { items: [{ product, quantityMilli: 500 }] });
    assert.equal(await getStock(product), 9500);
  });

  test('lines that together exceed the stock are refused', async () => {
    const product = await addProduct(shop, { openingStockMilli: 1000 });
    await assert.rejects(sellItems(shop, { items: [{ product }, { product }] }), { code: 'insufficientStock' });
  });

  test('stock goes negative when the owner allows it', async () => {
    const product = await addProduct(shop, { openingStockMilli: 100_000 });
    await setNegativeStockAllowed(shop, true);
    await sellItems(shop, { items: [{ product, quantityMilli: 200_000 }] });
    assert.equal(await getStock(product), -100_000);
  });

  test('an untracked product sells and stays untracked', async () => {
    const product = await addProduct(shop);
    await sellItems(shop, { items: [{ product }] });
    assert.equal(await getStock(product), null);
  });

  test('reaching the reorder level counts as low stock', async () => {
    const product = await addProduct(shop, { openingStockMilli: 6000, reorderLevelMilli: 5000 });
    await sellItems(shop, { items: [{ product }] });
    assert.equal((await getHomeFigures(shop.executor, '2027-01-09')).lowStockCount, 1);
  });
});

describe('prices', () => {
  test('a price above the MRP is refused', async () => {
    const product = await addProduct(shop, { mrpPaise: 110_00 });
    await assert.rejects(sellItems(shop, { items: [{ product, unitPricePaise: 110_01 }] }), { code: 'priceAboveMrp' });
  });

  test('a sale is refused when the catalogue price changed after the total was shown', async () => {
    const product = await addProduct(shop);
    const input = await buildSaleInput(shop, { items: [{ product }] });
    await saveProduct(shop, { ...product, salePricePaise: 120_00, openingStockMilli: null });
    await assert.rejects(completeSale(shop, input), { details: { code: 'totalChanged', totalPaise: 120_00 } });
  });

  test('each line saves its cost', async () => {
    const product = await addProduct(shop, { purchasePricePaise: 80_00 });
    const { lines } = await sellItems(shop, { items: [{ product, quantityMilli: 1500 }] });
    assert.equal(lines[0].costPaise, 120_00);
  });
});

describe('payments', () => {
  test('the cash kept is the payment, and the rest is change', async () => {
    const product = await addProduct(shop, { salePricePaise: 7_00 });
    const invoice = await sellItems(shop, { items: [{ product }], cashTenderedPaise: 10_00 });
    assert.partialDeepStrictEqual(summarizeCheckout(invoice), {
      payments: [{ mode: 'cash', amountPaise: 7_00 }],
      changePaise: 3_00,
    });
  });

  test('credit needs a named customer', async () => {
    const product = await addProduct(shop);
    await assert.rejects(sellItems(shop, { items: [{ product }], payments: [] }), { code: 'customerRequired' });
  });

  test('credit is due in seven days by default', async () => {
    const invoice = await sellItems(shop, {
      items: [{ product: await addProduct(shop) }],
      customer: await addParty(shop),
      payments: [],
    });
    assert.equal(invoice.dueDate, '2027-01-16');
  });

  test('the unpaid part of a split payment is added to the balance', async () => {
    const customer = await addParty(shop);
    await sellItems(shop, {
      items: [{ product: await addProduct(shop) }],
      customer,
      payments: [createCashPayment(30_00)],
    });
    assert.equal(await getBalance(customer), 70_00);
  });

  test('a payment above the total settles old dues', async () => {
    const customer = await addParty(shop, { openingBalancePaise: 50_00 });
    await sellItems(shop, {
      items: [{ product: await addProduct(shop) }],
      customer,
      payments: [createCashPayment(130_00)],
    });
    assert.equal(await getBalance(customer), 20_00);
  });

  test('a payment above the total and the old dues is refused', async () => {
    const sale = sellItems(shop, {
      items: [{ product: await addProduct(shop) }],
      payments: [createCashPayment(101_00)],
    });
    await assert.rejects(sale, { code: 'paymentExceedsDues' });
  });
});

describe('numbering', () => {
  test('invoices are numbered consecutively', async () => {
    const items = [{ product: await addProduct(shop) }];
    await sellItems(shop, { items });
    await sellItems(shop, { items });
    const page = await listDocuments(shop.executor);
    assert.deepEqual(
      page.items.map((document) => document.number),
      ['INV-0002', 'INV-0001'],
    );
  });

  test('a sale at 00:30 on 1 April starts the series of the new financial year', async () => {
    await shop.database.close();
    shop.clock.setTime('2027-03-31T12:00:00Z');
    shop = await openTestShop({ clock: shop.clock });
    const items = [{ product: await addProduct(shop) }];
    await sellItems(shop, { items });

    shop.clock.setTime('2027-03-31T19:00:00Z');
    assert.partialDeepStrictEqual(await sellItems(shop, { items }), { date: '2027-04-01', number: 'INV-0001' });
  });
});

test('an invoice keeps the name that the shop had at the sale', async () => {
  const { id } = await sellItems(shop, { items: [{ product: await addProduct(shop) }] });
  await updateShopProfile(shop, { name: 'New Name' });
  assert.equal((await getRecord(shop.executor, 'document', id)).shop.name, 'Tulsi Kirana Store');
});

test('an empty cart is refused', async () => {
  await assert.rejects(sellItems(shop, { items: [] }), { code: 'documentEmpty' });
});
