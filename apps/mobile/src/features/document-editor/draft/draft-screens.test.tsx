import { addDocument, addParty, addProduct, addStaff, OWNER_PIN, STAFF_PIN } from '@pos/database/testing';
import { screen } from '@testing-library/react-native';
import { expectLabel, expectText, fillFields, openShop, pressControl, pressKeys, unlockApp } from '../../../../test';

async function addTea() {
  await pressControl('Add item');
  await pressControl(/Assam Tea/);
  await pressControl(/^Add ·/);
}

test('a half-typed document survives a restart', async () => {
  const phone = await openShop(addProduct, { url: '/document/new?type=quotation' });
  await addTea();
  await fillFields({ Notes: 'Deliver on Mon' });

  await phone.launchApp('/documents');
  await unlockApp();
  await pressControl(/Draft/);
  await expectText('Finalise ₹100');
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Deliver on Mon');
});

test('an invoice of ₹50,000 asks for the buyer’s address until it has one', async () => {
  await openShop(
    async (shop) => {
      await addProduct(shop, { salePricePaise: 50_000_00 });
      await addParty(shop, { id: 'meena' });
    },
    { url: '/document/new?type=invoice&partyId=meena' },
  );
  await addTea();
  await expectText(/^From ₹50,000 before GST/);
  await pressControl('State, delivery and vehicle');
  await fillFields({ 'Delivery address': '4 Mill Road, Dewas' });
  expect(screen.queryByText(/^From ₹50,000 before GST/)).toBeNull();
});

test('a deleted draft leaves the list', async () => {
  await openShop(addProduct, { url: '/documents' });
  await pressControl('New');
  await pressControl('Invoice');
  await addTea();
  await pressControl('Delete draft');
  await pressControl('Delete draft');
  await expectText('No bills yet');
});

test('adding a product shows the price last charged to the customer', async () => {
  await openShop(
    async (shop) =>
      addDocument(shop, 'invoice', {
        items: [{ product: await addProduct(shop), unitPricePaise: 92_00 }],
        party: await addParty(shop, { id: 'meena' }),
      }),
    { url: '/document/new?type=invoice&partyId=meena' },
  );
  await pressControl('Add item');
  await pressControl(/Assam Tea/);
  await expectText('Last charged ₹92 each on 9 Jan 2027');
});

test('missing stock can be added without leaving the invoice', async () => {
  await openShop((shop) => addProduct(shop, { openingStockMilli: 0 }), { url: '/document/new?type=invoice' });
  await addTea();
  await pressControl('Finalise ₹100');
  await pressControl('Save invoice');
  await pressControl('Add stock');
  await pressControl('Save invoice');
  await expectLabel('Total ₹100, Paid');
});

describe('a purchase', () => {
  beforeEach(() =>
    openShop(
      async (shop) =>
        addDocument(shop, 'purchase', {
          items: [{ product: await addProduct(shop), unitPricePaise: 80_40 }],
          party: await addParty(shop, { id: 'malwa', type: 'supplier' }),
          supplierBillNumber: 'MW-104',
        }),
      { url: '/document/new?type=purchase&partyId=malwa' },
    ),
  );

  test('warns of a repeated bill number', async () => {
    await fillFields({ 'Supplier’s bill no.': 'mw-104' });
    await expectText('This supplier’s bill is already entered as PUR-0001 on 9 Jan 2027.');
  });

  test('can match the total of the supplier’s bill', async () => {
    await addTea();
    await pressControl('Match supplier’s total');
    await pressKeys('81');
    await pressControl('Save');
    await pressControl('Finalise ₹81');
    await pressControl('Save purchase');
    await expectLabel('Balance due ₹81, Unpaid');
  });
});

test('one action drafts an order for the low-stock products', async () => {
  await openShop(
    (shop) => addProduct(shop, { openingStockMilli: 2000, reorderLevelMilli: 5000, purchasePricePaise: 80_00 }),
    { url: '/documents' },
  );
  await pressControl('New');
  await pressControl(/Order low stock/);
  await expectText('8 × ₹80');
});

test('a cashier cannot open a purchase', async () => {
  await openShop((shop) => addStaff(shop, 'cashier'), {
    url: '/document/new?type=purchase',
    staffName: 'Arjun Yadav',
    pin: STAFF_PIN,
  });
  await expectText('You cannot open New purchase');
});

describe('the UPI QR code of a new invoice', () => {
  async function requestWalkInQrCode(productFields?) {
    await openShop((shop) => addProduct(shop, productFields), { url: '/document/new?type=invoice' });
    await addTea();
    await pressControl('Finalise ₹100');
    await pressControl('UPI', 'radio');
    await pressControl('UPI QR');
  }

  test('carries the invoice’s number', async () => {
    await requestWalkInQrCode();
    await expectText('INV-0001 · 1 item');
  });

  test('pays the invoice once it is confirmed', async () => {
    await requestWalkInQrCode();
    await pressControl('Mark ₹100 received');
    await expectLabel('Total ₹100, Paid');
  });

  test('is not shown for an invoice that would be refused', async () => {
    await requestWalkInQrCode({ openingStockMilli: 0 });
    await expectText('Add stock');
    expect(screen.queryByLabelText('UPI QR code', { includeHiddenElements: true })).toBeNull();
  });

  test('takes its approval before the customer pays', async () => {
    await openShop(
      async (shop) => {
        await addProduct(shop);
        await addParty(shop, { id: 'meena', creditLimitPaise: 50_00 });
        await addStaff(shop, 'cashier');
      },
      { url: '/document/new?type=invoice&partyId=meena', staffName: 'Arjun Yadav', pin: STAFF_PIN },
    );
    await addTea();
    await pressControl('Finalise ₹100');
    await pressControl('Paid now', 'radio');
    await pressControl('UPI', 'radio');
    await pressKeys('10');
    await pressControl('UPI QR');
    await pressKeys(OWNER_PIN);
    await pressControl('Mark ₹10 received');
    await expectLabel(/^Balance due ₹90/);
  });
});
