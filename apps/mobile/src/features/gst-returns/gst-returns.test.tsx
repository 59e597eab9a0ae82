import { addProduct, addStaff, sellItems, STAFF_PIN } from '@pos/database/testing';
import { screen, waitFor } from '@testing-library/react-native';
import { unzipSync } from 'fflate';
import { expectLabel, expectText, fillFields, openShop, pressControl } from '../../../test';

async function sellTea(shop, hsn = '0902') {
  await sellItems(shop, { items: [{ product: await addProduct(shop, { hsn, gstRateBasisPoints: 500 }) }] });
}

async function waitForSharedFile(phone) {
  const { sharedFiles } = phone.services.fileExchange;
  await waitFor(() => expect(sharedFiles).toHaveLength(1));
  return sharedFiles[0].bytes;
}

test("the month's GSTR-1 is shared as JSON", async () => {
  const phone = await openShop(sellTea, { url: '/reports/gst' });
  await pressControl('Export return');
  await pressControl(/^GSTR-1 JSON/);
  const gstr1 = JSON.parse(new TextDecoder().decode(await waitForSharedFile(phone)));
  expect(gstr1).toMatchObject({ gstin: '23ABCPT1234K1ZT', fp: '012027', b2cs: [{ rt: 5, txval: 100 }] });
});

test('the returns open on the month that has just ended', async () => {
  await openShop((shop) => sellTea(shop).then(() => shop.clock.advanceTime({ days: 25 })), { url: '/reports/gst' });
  await expectText('Jan 2027');
  await expectLabel('GST to pay, estimated ₹5');
});

describe('a shop without a GSTIN', () => {
  beforeEach(() => openShop(sellTea, { url: '/reports/gst', profile: { gstin: null } }));

  test('is warned before filing', () => expectText('1 thing to check before filing'));

  test('is offered no JSON', async () => {
    await pressControl('Export return');
    await expectText('GSTR-1 Excel');
    expect(screen.queryByText('GSTR-1 JSON')).toBeNull();
  });
});

test('a composition shop gets its quarterly turnover', async () => {
  await openShop(sellTea, { url: '/reports/gst', profile: { registration: 'composition' } });
  await expectText('Jan–Mar 2027');
  await expectLabel('Turnover of the quarter ₹100');
});

test("the accountant gets one zip with the period's files", async () => {
  const phone = await openShop(sellTea, { url: '/reports/accountant' });
  await pressControl('Send zip file');
  expect(Object.keys(unzipSync(await waitForSharedFile(phone))).sort()).toEqual([
    'Dues-to-collect-9-Jan-2027.csv',
    'Dues-to-pay-9-Jan-2027.csv',
    'Expense-list-Jan-2027.csv',
    'GST-summary-Jan-2027.pdf',
    'GSTR1-Jan-2027.json',
    'GSTR1-Jan-2027.xlsx',
    'HSN-wise-sales-Jan-2027.csv',
    'Profit-Jan-2027.csv',
    'Purchase-tax-Jan-2027.csv',
    'Sales-by-bill-Jan-2027.csv',
    'Stock-Jan-2027.csv',
    'Tax-collected-Jan-2027.csv',
  ]);
});

test('the zip of staff who may not see costs has no cost report', async () => {
  const phone = await openShop((shop) => addStaff(shop, 'custom', { customPermissions: ['viewReports'] }), {
    url: '/reports/accountant',
    staffName: 'Arjun Yadav',
    pin: STAFF_PIN,
  });
  await pressControl('Send zip file');
  expect(Object.keys(unzipSync(await waitForSharedFile(phone))).join()).not.toMatch(/Profit|Stock|Purchase|to-pay/);
});

test('a missing HSN opens its product, and saving one clears the check', async () => {
  await openShop((shop) => sellTea(shop, null), { url: '/reports/accountant' });
  await pressControl(/^Assam Tea/);
  await fillFields({ HSN: '0902' });
  await pressControl('Save product');
  await expectText('No problems found in these bills.');
});
