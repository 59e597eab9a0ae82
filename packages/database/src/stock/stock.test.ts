import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import { addProduct, openTestShop, sellItems } from '../../test/index.ts';
import { adjustStock, cancelDocument, getStockValuePaise, listStockMovements } from '../index.ts';

let shop;
let product;
beforeEach(async () => {
  shop = await openTestShop();
  product = await addProduct(shop, { openingStockMilli: 10_000, purchasePricePaise: 80_00 });
});
afterEach(() => shop.database.close());

const changeStock = (stockDeltaMilli, reason = 'correction') =>
  adjustStock(shop, { productId: product.id, stockDeltaMilli, reason, note: '' });

test('the history has sales and entries, newest first, with the stock after each', async () => {
  await sellItems(shop, { items: [{ product }] });
  await changeStock(-2000, 'damage');
  const { items } = await listStockMovements(shop.database, product.id);
  assert.deepEqual(
    items.map(({ kind, stockMilli }) => [kind, stockMilli]),
    [
      ['damage', 7000],
      ['invoice', 9000],
      ['opening', 10_000],
    ],
  );
});

test('a cancelled sale leaves a history that has already shown it', async () => {
  const invoice = await sellItems(shop, { items: [{ product }] });
  await listStockMovements(shop.database, product.id);
  await cancelDocument(shop, { id: invoice.id, reason: 'Mistake', refundMode: 'cash' });
  const { items } = await listStockMovements(shop.database, product.id);
  assert.deepEqual(
    items.map((movement) => movement.kind),
    ['opening'],
  );
});

test('the running stock continues on the next page', async () => {
  for (let entryCount = 0; entryCount < 49; entryCount++) await changeStock(1000);
  const { nextCursor } = await listStockMovements(shop.database, product.id);
  const { items } = await listStockMovements(shop.database, product.id, nextCursor);
  assert.deepEqual(
    items.map((movement) => movement.stockMilli),
    [11_000, 10_000],
  );
});

test('removing more than the stock is refused', async () => {
  await assert.rejects(changeStock(-11_000), { code: 'insufficientStock' });
});

test('the stock value is the stock at its cost', async () => {
  await changeStock(500);
  assert.equal(await getStockValuePaise(shop.executor), 840_00);
});
