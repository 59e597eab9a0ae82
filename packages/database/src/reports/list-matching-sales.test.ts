import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addToDate } from '@pos/domain';
import { addDocument, addParty, addProduct, openTestShop } from '../../test/index.ts';
import { listMatchingSales } from '../index.ts';
import { PAGE_SIZE } from '../sql/index.ts';

const RANGE = { startDate: '2026-04-01', endDate: '2027-01-09' };
const SALE_COUNT = 2 * PAGE_SIZE + 1;

const shop = await openTestShop();
after(() => shop.database.close());
const tea = await addProduct(shop, { hsn: '0902', gstRateBasisPoints: 500, openingStockMilli: 1000 });
const delivery = await addProduct(shop, { name: 'Delivery', isService: true });
const customer = await addParty(shop);
const supplier = await addParty(shop, { type: 'supplier' });

// A day with one sale alternates with a day that has only a purchase.
for (let index = 0; index < SALE_COUNT; index++) {
  const date = addToDate(RANGE.startDate, { days: 2 * index });
  await addDocument(shop, 'invoice', { items: [{ product: tea }, { product: delivery }], party: customer, date });
  await addDocument(shop, 'purchase', {
    items: [{ product: tea }],
    party: supplier,
    date: addToDate(date, { days: 1 }),
  });
}

const FILTERS = {
  'a stocked product': { productId: tea.id },
  'a service': { productId: delivery.id },
  'an HSN': { hsn: '0902', gstRateBasisPoints: 500 },
  'a GST rate': { gstRateBasisPoints: 500 },
};

for (const [name, filter] of Object.entries(FILTERS)) {
  test(`the pages list every sale of ${name} when each is on its own day`, async () => {
    const ids = new Set();
    let page;
    do {
      page = await listMatchingSales(shop.database, RANGE, filter, page?.nextCursor);
      page.items.forEach((sale) => ids.add(sale.id));
    } while (page.nextCursor);
    assert.equal(ids.size, SALE_COUNT);
  });
}
