import { globSync } from 'node:fs';
import { closeDay, PRODUCT_DRAFT_SETTING, saveDraft, saveSetting } from '@pos/database';
import {
  addDocument,
  addParty,
  addProduct,
  addStaff,
  buildDraft,
  OWNER_PIN,
  sellItems,
  STAFF_PIN,
} from '@pos/database/testing';
import { ASSIGNABLE_PERMISSIONS, getPermissions } from '@pos/domain';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { advanceTimers, expectText, openShop } from '../../../test';

const COST_REPORT = ['viewReports', 'viewCosts'];

/** For each route file, its URLs with the permissions that each needs. Null admits everyone; `:name` is a seeded id. */
const ROUTES: Record<string, Record<string, string | string[] | null>> = {
  '(tabs)/(pos)/index': { '/': null },
  '(tabs)/(pos)/today': { '/today': null },
  '(tabs)/documents': { '/documents': null, '/documents?type=purchase': null },
  '(tabs)/more': { '/more': null },
  '(tabs)/parties': { '/parties': null },
  '(tabs)/products': { '/products': null },
  'cart/index': { '/cart': null },
  'cart/new-product': { '/cart/new-product': null },
  collect: { '/collect': null },
  'day-close/[id]': { '/day-close/close': 'viewReports' },
  'day-close/history': { '/day-close/history': 'viewReports' },
  'day-close/index': { '/day-close': 'viewReports' },
  'document/[id]': { '/document/:invoice': null, '/document/:purchase': 'managePurchases' },
  'document/low-stock': { '/document/low-stock': 'managePurchases' },
  'document/new': {
    '/document/new?type=invoice': 'sell',
    '/document/new?type=purchase': 'managePurchases',
    '/document/new?type=return&billId=:invoice': 'createReturns',
    '/document/new?type=return&billId=:purchase': 'createReturns',
    '/document/new?type=invoice&partyId=:supplier': 'sell',
    '/document/new?type=purchaseReturn&billId=:purchase': 'managePurchases',
  },
  'draft/[id]': { '/draft/:purchaseDraft': 'managePurchases' },
  'expense/new': { '/expense/new': 'manageExpenses' },
  expenses: { '/expenses': 'manageExpenses' },
  'import/parties': { '/import/parties': 'manageParties' },
  'import/products': { '/import/products': 'manageProducts' },
  labels: { '/labels': 'manageProducts' },
  'party/[id]': { '/party/:customer': null, '/party/:supplier': 'managePurchases' },
  'party/edit/[id]': { '/party/edit/:customer': 'manageParties' },
  'party/new': { '/party/new': 'addCustomers', '/party/new?type=supplier': 'manageParties' },
  'product/[id]': { '/product/:product': 'manageProducts' },
  'product/archived': { '/product/archived': 'manageProducts' },
  'product/categories': { '/product/categories': 'manageProducts' },
  'product/gst-rates': { '/product/gst-rates': 'manageProducts' },
  'product/new': { '/product/new': null },
  'product/recovered': { '/product/recovered': null },
  'receipt/[id]': { '/receipt/:invoice': null, '/receipt/:purchase': 'managePurchases' },
  reminders: { '/reminders': 'sendReminders' },
  'reports/[name]': {
    '/reports/sales': 'viewReports',
    '/reports/salesByBill': 'viewReports',
    '/reports/bestSellers': 'viewReports',
    '/reports/profit': COST_REPORT,
    '/reports/profitByProduct': COST_REPORT,
    '/reports/hsn': 'viewReports',
    '/reports/taxCollected': 'viewReports',
    '/reports/purchaseTax': COST_REPORT,
    '/reports/expenses': 'viewReports',
    '/reports/expenseEntries': 'viewReports',
    '/reports/receivables': 'viewReports',
    '/reports/payables': COST_REPORT,
    '/reports/stock': COST_REPORT,
  },
  'reports/accountant': { '/reports/accountant': 'viewReports' },
  'reports/bills': { '/reports/bills': 'viewReports' },
  'reports/gst': { '/reports/gst': 'viewReports' },
  'reports/index': { '/reports': 'viewReports' },
  'sale/[id]': { '/sale/:invoice': null, '/sale/:purchase': 'managePurchases' },
  scan: { '/scan': null },
  'settings/activity': { '/settings/activity': 'administerShop' },
  'settings/backup/index': { '/settings/backup': 'changeSettings' },
  'settings/backup/restore': { '/settings/backup/restore': 'administerShop' },
  'settings/bill': { '/settings/bill': 'changeSettings' },
  'settings/filed-months': { '/settings/filed-months': 'administerShop' },
  'settings/license': { '/settings/license': null },
  'settings/lock': { '/settings/lock': null },
  'settings/numbering': { '/settings/numbering': 'changeSettings' },
  'settings/printer': { '/settings/printer': 'changeSettings' },
  'settings/shop': { '/settings/shop': 'changeSettings' },
  'settings/staff/[id]': { '/settings/staff/:owner': 'administerShop' },
  'settings/staff/index': { '/settings/staff': 'administerShop' },
  'settings/staff/new': { '/settings/staff/new': 'administerShop' },
  'settings/stock': { '/settings/stock': 'changeSettings' },
  'settings/sync/index': { '/settings/sync': 'administerShop' },
  'settings/sync/phones': { '/settings/sync/phones': 'administerShop' },
  'settings/sync/rejected': { '/settings/sync/rejected': 'administerShop' },
  'settings/sync/web-api': { '/settings/sync/web-api': 'administerShop' },
  'stock/[id]': { '/stock/:product': 'manageStock' },
  'stock/index': { '/stock': 'manageStock' },
};
const PERMISSIONS_BY_URL = Object.values(ROUTES).flatMap((urls) => Object.entries(urls));

/** Two units are bought at ₹6,173 and one is sold at ₹9,000: the price, the purchase's total and the profit. */
const COST_PATTERN = /6,?173|12,?346|2,?827/;
const COST_PERMISSIONS = ['viewCosts', 'managePurchases'];

const ROLES = {
  owner: { role: 'owner', customPermissions: [] },
  manager: { role: 'manager', customPermissions: [] },
  cashier: { role: 'cashier', customPermissions: [] },
  'custom role with nothing': { role: 'custom', customPermissions: [] },
  'custom role with all but costs': {
    role: 'custom',
    customPermissions: ASSIGNABLE_PERMISSIONS.filter((permission) => !COST_PERMISSIONS.includes(permission)),
  },
};

async function seedRecords(shop) {
  const product = await addProduct(shop, { salePricePaise: 9000_00, purchasePricePaise: 6173_00 });
  const supplier = await addParty(shop, { type: 'supplier', name: 'Malwa Traders' });
  const purchaseOptions = { items: [{ product, quantityMilli: 2000 }], party: supplier };
  const purchase = await addDocument(shop, 'purchase', purchaseOptions);
  const purchaseDraft = await buildDraft(shop, 'purchase', purchaseOptions);
  await saveDraft(shop, purchaseDraft);
  const invoice = await sellItems(shop, { items: [{ product }] });
  await closeDay(shop, { id: 'close', firstStartedAt: 0, openingCashPaise: 0, countedCashPaise: 0, note: '' });
  return {
    product,
    supplier,
    purchase,
    purchaseDraft,
    invoice,
    customer: await addParty(shop),
    owner: { id: shop.staffId },
  };
}

/** Opens every URL as a deep link would, and returns those that were denied and those that showed a cost. */
async function visitRoutes({ role, customPermissions }) {
  let records;
  await openShop(
    async (shop) => {
      records = await seedRecords(shop);
      if (role !== 'owner') await addStaff(shop, role, { customPermissions });
    },
    role === 'owner' ? { pin: OWNER_PIN } : { staffName: 'Arjun Yadav', pin: STAFF_PIN },
  );

  const deniedUrls = [];
  const costUrls = [];
  for (const [url] of PERMISSIONS_BY_URL) {
    // Every navigation renders all mounted screens again, so each screen replaces the previous one.
    await act(() => router.replace(url.replace(/:(\w+)/, (_, name) => records[name].id)));
    await advanceTimers();
    await advanceTimers();
    if (screen.queryByText(/^You cannot open/)) deniedUrls.push(url);
    if ([...screen.queryAllByText(COST_PATTERN), ...screen.queryAllByDisplayValue(COST_PATTERN)].length > 0)
      costUrls.push(url);
  }
  return { deniedUrls, costUrls };
}

describe.each(Object.entries(ROLES))('the %s', (_, staff) => {
  const permissions: readonly string[] = getPermissions(staff as Parameters<typeof getPermissions>[0]);
  let visit;
  beforeAll(async () => {
    visit = await visitRoutes(staff);
  }, 180_000);

  test('is denied exactly the routes whose permission it lacks', () => {
    const expectedRoutes = PERMISSIONS_BY_URL.filter(([, required]) =>
      [required ?? []].flat().some((permission) => !permissions.includes(permission)),
    );
    expect(visit.deniedUrls).toEqual(expectedRoutes.map(([url]) => url));
  });

  test('sees purchase prices and profit only with that permission', () => {
    const costScreens = expect.arrayContaining(['/products', '/product/:product', '/document/:purchase']);
    expect(visit.costUrls).toEqual(permissions.includes('viewCosts') ? costScreens : []);
  });
});

test("a cashier is denied the owner's interrupted product edit", async () => {
  await openShop(
    async (shop) => {
      await addStaff(shop, 'cashier');
      await saveSetting(shop.database, PRODUCT_DRAFT_SETTING, { productId: (await addProduct(shop)).id, values: {} });
    },
    { staffName: 'Arjun Yadav', pin: STAFF_PIN },
  );
  await expectText(/^You cannot open/);
});

test('every route file is in the table', () => {
  const paths = globSync('**/*.tsx', { cwd: 'apps/mobile/src/app/(shop)' }).filter(
    (path) => !path.endsWith('_layout.tsx'),
  );
  expect([...paths].map((path) => path.replace('.tsx', '')).sort()).toEqual(Object.keys(ROUTES).sort());
});
