import assert from 'node:assert/strict';
import { afterEach, beforeEach, describe, test } from 'node:test';
import { addProduct, addStaff, dumpProjections, openTestShop, sellItems } from '../../test/index.ts';
import {
  archiveProduct,
  findProductsByCode,
  getBestSellerIds,
  listAllProductIds,
  listArchivedProducts,
  listProducts,
  rebuildProjections,
} from '../index.ts';

let shop;
beforeEach(async () => {
  shop = await openTestShop();
});
afterEach(() => shop.database.close());

async function addNames(names) {
  const products = [];
  for (const name of names) products.push(await addProduct(shop, { name }));
  return products;
}

async function listNames(filter) {
  const names = [];
  let cursor = null;
  do {
    const page = await listProducts(shop.executor, filter, cursor);
    names.push(...page.items.map((product) => product.name));
    cursor = page.nextCursor;
  } while (cursor);
  return names;
}

describe('search', () => {
  for (const [searchText, expectedName] of Object.entries({
    chini: 'चीनी',
    आटा: 'Chakki Atta',
    aata: 'Chakki Atta',
    'atta chakki': 'Chakki Atta',
    akk: 'Chakki Atta',
    kk: 'Chakki Atta',
    '5kg': 'Chakki Atta',
    nestle: 'Nestlé Milk',
    '0123': 'Nestlé Milk',
    'dr-7': 'Nestlé Milk',
    '"milk*': 'Nestlé Milk',
  })) {
    test(`${searchText} finds only ${expectedName}`, async () => {
      await addProduct(shop, { name: 'चीनी' });
      await addProduct(shop, { name: 'Chakki Atta', packSize: { quantityMilli: 5000, unit: 'kilogram' } });
      await addProduct(shop, { name: 'Nestlé Milk', barcode: '8900000123483', sku: 'DR-77' });
      assert.deepEqual(await listNames({ searchText }), [expectedName]);
    });
  }

  test('the start of a name comes first, then the start of a word, then any part', async () => {
    await addNames(['Sandal Soap', 'Toor Dal', 'Dalia']);
    assert.deepEqual(await listNames({ searchText: 'dal' }), ['Dalia', 'Toor Dal', 'Sandal Soap']);
  });

  test('a half-typed word finds a name in the other script', async () => {
    await addNames(['चावल']);
    assert.deepEqual(await listNames({ searchText: 'chawa' }), ['चावल']);
  });

  test('a word that only starts with a similar sound does not match', async () => {
    await addNames(['Thermal Flask', 'Tender Coconut']);
    assert.deepEqual(await listNames({ searchText: 'tea' }), []);
  });

  test('the pages of a search hold each match once', async () => {
    const names = ['Dal', 'Toor Dal', 'Sandal'].flatMap((name) =>
      Array.from({ length: 35 }, (_, index) => `${name} ${index}`),
    );
    await addNames(names);
    assert.deepEqual((await listNames({ searchText: 'dal' })).sort(), names.sort());
  });

  test('a product that was saved again is found once', async () => {
    await addProduct(shop, await addProduct(shop));
    assert.deepEqual(await listNames({ searchText: 'tea' }), ['Assam Tea']);
  });

  test('a rebuild after edits gives the same index', async () => {
    const [tea, salt] = await addNames(['Tea', 'Salt', 'Rice']);
    await addProduct(shop, { ...tea, name: 'Green Tea' });
    await archiveProduct(shop, salt.id);
    const expectedDump = await dumpProjections(shop.executor);
    await rebuildProjections(shop.database);
    assert.deepEqual(await dumpProjections(shop.executor), expectedDump);
  });
});

describe('best sellers', () => {
  const listGrid = async (date) => listNames({ pinnedIds: await getBestSellerIds(shop.database, date) });

  beforeEach(async () => {
    const [, salt, tea] = await addNames(['Rice', 'Salt', 'Tea']);
    await sellItems(shop, { items: [{ product: tea }, { product: salt }] });
    await sellItems(shop, { items: [{ product: tea }] });
  });

  test('today’s sales do not move a product', async () => {
    assert.deepEqual(await listGrid('2027-01-09'), ['Rice', 'Salt', 'Tea']);
  });

  test('the next day, the product on the most bills is first', async () => {
    await listGrid('2027-01-09');
    assert.deepEqual(await listGrid('2027-01-10'), ['Tea', 'Salt', 'Rice']);
  });
});

describe('archiving', () => {
  const barcode = '8900000123483';
  let product;
  beforeEach(async () => {
    product = await archiveProduct(shop, (await addProduct(shop, { barcode })).id);
  });

  test('an archived product cannot be scanned', async () => {
    assert.deepEqual(await findProductsByCode(shop.executor, barcode), []);
  });

  test('an archived product is in the archive', async () => {
    assert.equal((await listArchivedProducts(shop.executor, 'tea')).items[0].id, product.id);
  });

  test('restoring is refused while another product has the barcode', async () => {
    await addProduct(shop, { name: 'Salt', barcode });
    await assert.rejects(addProduct(shop, product), { code: 'duplicateBarcode' });
  });

  test('a manager cannot archive', async () => {
    await assert.rejects(archiveProduct(await addStaff(shop, 'manager'), product.id), { code: 'permissionDenied' });
  });
});

test('listAllProductIds returns the matches of every page and section', async () => {
  const names = Array.from({ length: 60 }, (_, index) => (index % 2 === 0 ? `Soap ${index}` : `Neem Soap ${index}`));
  const [, ...soaps] = await addNames(['Salt', ...names]);
  const ids = await listAllProductIds(shop.executor, { searchText: 'soap' });
  assert.deepEqual(ids.sort(), soaps.map((soap) => soap.id).sort());
});
