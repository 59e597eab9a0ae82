import { recordExpense } from '@pos/database';
import { addParty, addProduct, addStaff, sellItems, STAFF_PIN } from '@pos/database/testing';
import { screen } from '@testing-library/react-native';
import { expectLabel, expectText, openShop, pressControl } from '../../../test';

/** INV-0001 is tea on credit, with an HSN and a cost. INV-0002 is a candle with neither. */
async function seedSales(shop) {
  const tea = await addProduct(shop, {
    hsn: '0902',
    gstRateBasisPoints: 500,
    purchasePricePaise: 80_00,
    openingStockMilli: 5000,
  });
  await sellItems(shop, { items: [{ product: tea }], customer: await addParty(shop), payments: [] });
  await sellItems(shop, {
    items: [{ product: await addProduct(shop, { name: 'Candle', gstRateBasisPoints: 500, salePricePaise: 40_00 }) }],
  });
}

const openReport = (name: string, options = {}) => openShop(seedSales, { url: `/reports/${name}`, ...options });

test("a day's row leads to its bills, and a bill's row to the document", async () => {
  await openReport('sales');
  await pressControl('Date 9 Jan 2027, Bills 2, Net sales ₹147');
  await pressControl(/^Number INV-0002/);
  await expectText('Candle');
});

test('the row without an HSN opens only its own bills', async () => {
  await openReport('hsn');
  await pressControl(/^HSN No HSN/);
  await expectText('INV-0002 · Today');
  expect(screen.queryByText(/INV-0001/)).toBeNull();
});

async function seedExpenses(shop) {
  const fields = { date: '2027-01-05', amountPaise: 50_00, gstPaise: 0, mode: 'cash' };
  await recordExpense(shop, { ...fields, id: shop.generateId(), category: 'Bags & 5% tape', note: 'Carry bags' });
  await recordExpense(shop, { ...fields, id: shop.generateId(), category: 'Rent', note: 'Godown' });
}

test("an expense's row opens that expense", async () => {
  await openShop(seedExpenses, { url: '/reports/expenseEntries' });
  await pressControl(/^Category Rent/);
  await expectText('5 Jan 2027 · Cash');
});

test('an expense category opens only its own entries', async () => {
  await openShop(seedExpenses, { url: '/reports/expenses' });
  await pressControl(/^Category Bags/);
  await expectText('Carry bags');
  expect(screen.queryByText('Godown')).toBeNull();
});

test('an empty range shows an empty state and no export', async () => {
  await openReport('sales');
  await pressControl('Last month');
  await expectText('Nothing in these dates');
  expect(screen.queryByText('Export CSV')).toBeNull();
});

test('sales without a cost are named and left out of the profit', async () => {
  await openReport('profit');
  await pressControl('By product', 'radio');
  await expectLabel('Profit before expenses ₹20');
  await expectLabel('Item Candle, Sales ₹40, Profit Cost unknown');
  await expectText(/^Sales of ₹40 had no purchase price/);
});

test('dues list each customer', async () => {
  await openReport('receivables');
  await expectLabel('Name Meena Joshi, Overdue ₹0, Unpaid ₹105');
});

test('stock shows opening, in, out, closing and value', async () => {
  await openReport('stock');
  await expectLabel('Item Assam Tea, Value ₹320, Opening 0, In 5, Out 1, Closing 4, Unit pcs');
});

test('the sales of an unregistered shop show no tax', async () => {
  await openReport('sales', { profile: { registration: 'unregistered', gstin: null } });
  await expectLabel('Net sales ₹140');
  expect(screen.queryByText('Taxable')).toBeNull();
});

test('profit is denied to staff who may not see costs', async () => {
  await openShop((shop) => addStaff(shop, 'custom', { customPermissions: ['viewReports'] }), {
    url: '/reports/profit',
    staffName: 'Arjun Yadav',
    pin: STAFF_PIN,
  });
  await expectText('You cannot open Profit');
});

test('a failed export says what to do', async () => {
  const phone = await openReport('sales');
  jest.spyOn(phone.services.fileStore, 'appendText').mockRejectedValue(new Error('ENOSPC'));
  await pressControl('Export CSV');
  await expectText(/^The file could not be made/);
});
