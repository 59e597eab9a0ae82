import { getRecord } from '@pos/database';
import { addParty, addProduct, addStaff, OWNER_PIN, STAFF_PIN } from '@pos/database/testing';
import { act, screen } from '@testing-library/react-native';
import { expectLabel, expectText, fillFields, openShop, pressControl, pressKeys } from '../../../../test';

async function openPaymentSheet(options?) {
  const phone = await openShop(async (shop) => {
    await addProduct(shop, { salePricePaise: 787_00 });
    await addParty(shop, { name: 'Imran Qureshi', openingBalancePaise: 2950_00, creditLimitPaise: 3500_00 });
    await addStaff(shop, 'cashier');
  }, options);
  await pressControl('Assam Tea, ₹787');
  await pressControl('Pay ₹787');
  return phone;
}

function listInvoices(phone) {
  return phone.inspectDatabase(async (executor) => {
    const rows = await executor.selectFrom('documents').select('id').execute();
    return Promise.all(rows.map((row) => getRecord(executor, 'document', row.id)));
  });
}

test('an exact cash sale takes two taps after the last item', async () => {
  await openPaymentSheet();
  await pressControl('Complete sale');
  await expectText('₹787 paid in cash');
});

test('a double tap saves one sale', async () => {
  const phone = await openPaymentSheet();
  const { onClick } = screen.getByRole('button', { name: 'Complete sale' }).props;
  await act(() => {
    onClick({});
    onClick({});
  });
  await expectText('Sale saved');
  expect(await listInvoices(phone)).toHaveLength(1);
});

test('the receipt shows the change', async () => {
  await openPaymentSheet();
  await pressKeys('1000');
  await pressControl('Complete sale');
  await expectLabel('Change 213.00');
});

test('a card payment is saved as card', async () => {
  await openPaymentSheet();
  await pressControl('Card', 'radio');
  await pressControl('Complete sale');
  await expectText('₹787 paid by card');
});

test('UPI is hidden without a UPI ID', async () => {
  await openPaymentSheet({ profile: { upiId: null } });
  await expectText('Cash received');
  expect(screen.queryByRole('radio', { name: 'UPI' })).toBeNull();
});

test('backing out of the QR code consumes no number', async () => {
  await openPaymentSheet();
  await pressControl('UPI', 'radio');
  await pressControl('Pay another way');
  await pressControl('Complete sale');
  await expectText('INV-0001');
});

test("a split saves the UPI share with the QR code's note", async () => {
  const phone = await openPaymentSheet();
  await pressControl('Split', 'radio');
  await pressKeys('300');
  await pressControl('UPI');
  await pressControl('Show QR for ₹487');
  await pressControl('Mark ₹487 received');

  const [invoice] = await listInvoices(phone);
  expect(invoice.payments).toMatchObject([
    { mode: 'cash', amountPaise: 300_00 },
    { mode: 'upi', amountPaise: 487_00, reference: 'INV-0001' },
  ]);
});

test('credit goes to a customer who is added inline', async () => {
  await openPaymentSheet();
  await pressControl('Credit', 'radio');
  await pressControl('New customer');
  await fillFields({ Name: 'Meena Joshi' });
  await pressControl('Save');
  await pressControl('Save with ₹787 on credit');
  await expectLabel('New balance 787.00');
});

test("a payment can include the customer's old dues", async () => {
  await openPaymentSheet();
  await pressControl('Credit', 'radio');
  await pressControl(/Imran Qureshi/);
  await pressControl('Cash', 'radio');
  await pressControl('Also collect old dues of ₹2,950', 'switch');
  await pressControl('Complete sale');
  await expectLabel('New balance 0.00');
});

test("a cashier goes over a credit limit with the owner's PIN", async () => {
  await openPaymentSheet({ staffName: 'Arjun Yadav', pin: STAFF_PIN });
  await pressControl('Credit', 'radio');
  await pressControl(/Imran Qureshi/);
  await pressControl('Allow with owner PIN');
  await pressKeys(OWNER_PIN);
  await expectText('Sale saved');
});

test('approval is asked before the QR code, and not again after the customer has paid', async () => {
  await openPaymentSheet({ staffName: 'Arjun Yadav', pin: STAFF_PIN });
  await pressControl('Credit', 'radio');
  await pressControl(/Imran Qureshi/);
  await pressControl('Split', 'radio');
  await pressControl('UPI');
  await pressKeys('10');
  await pressControl('Show QR for ₹10');
  await pressKeys(OWNER_PIN);
  await pressControl('Mark ₹10 received');
  await expectText('Sale saved');
});

test('a walk-in sale of ₹50,000 asks for the customer’s address', async () => {
  await openShop((shop) => addProduct(shop, { name: 'Fridge', salePricePaise: 50_000_00 }));
  await pressControl('Fridge, ₹50,000');
  await pressControl('Pay ₹50,000');
  await expectText(/needs a customer with an address/);
});

test('five wrong PINs at an approval lock the entry', async () => {
  await openPaymentSheet({ staffName: 'Arjun Yadav', pin: STAFF_PIN });
  await pressControl('Credit', 'radio');
  await pressControl(/Imran Qureshi/);
  await pressControl('Allow with owner PIN');
  for (let remainingCount = 4; remainingCount > 0; remainingCount--) {
    await pressKeys('0000');
    await expectText(`Wrong PIN. Tries left: ${remainingCount}.`);
  }
  await pressKeys('0000');
  await expectText(/^Too many wrong PINs/);
});

test('choosing another method clears the refusal of the last one', async () => {
  await openPaymentSheet({ staffName: 'Arjun Yadav', pin: STAFF_PIN });
  await pressControl('Credit', 'radio');
  await pressControl(/Imran Qureshi/);
  await pressControl('Allow with owner PIN');
  await pressControl('Close');
  await expectText(/^You are not allowed/);
  await pressControl('Cash', 'radio');
  expect(screen.queryByText(/^You are not allowed/)).toBeNull();
});

test('the button names only the credit that an advance does not cover', async () => {
  await openShop(async (shop) => {
    await addProduct(shop);
    await addParty(shop, { openingBalancePaise: -60_00 });
  });
  await pressControl('Assam Tea, ₹100');
  await pressControl('Pay ₹100');
  await pressControl('Credit', 'radio');
  await pressControl(/Meena Joshi/);
  await expectText('Save with ₹40 on credit');
});
