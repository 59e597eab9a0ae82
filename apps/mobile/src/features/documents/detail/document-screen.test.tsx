import { setMonthFiled } from '@pos/database';
import { addDocument, addNote, addParty, addProduct, sellItems } from '@pos/database/testing';
import { expectLabel, expectText, fillFields, openShop, pressControl, pressKeys } from '../../../../test';

/** Opens a ₹100 invoice of 20 December. */
function openInvoice({ payment = null, isFiled = false } = {}) {
  return openShop(
    async (shop) => {
      await addDocument(shop, 'invoice', {
        id: 'invoice',
        items: [{ product: await addProduct(shop) }],
        party: await addParty(shop),
        date: '2026-12-20',
        payment,
      });
      await setMonthFiled(shop, { month: '2026-12', isFiled });
    },
    { url: '/document/invoice' },
  );
}

describe('confirming the UPI QR', () => {
  beforeEach(async () => {
    await openInvoice();
    await pressControl('UPI QR');
    await expectLabel('UPI QR code');
    await pressControl('Mark ₹100 received');
  });

  test('pays the amount due', () => expectLabel('Total ₹100, Paid'));

  test('saves its note as the reference', async () => {
    await pressControl(/^UPI received/);
    await expectText('Reference or cheque number');
  });
});

describe('cancelling', () => {
  beforeEach(async () => {
    await openInvoice();
    await pressControl('More actions');
    await pressControl('Cancel INV-0001');
  });

  test('needs a reason', async () => {
    await pressControl('Cancel INV-0001');
    await expectText('Fill this in.');
  });

  test('shows the bill as cancelled, with its reason', async () => {
    await fillFields({ Reason: 'Billed twice' });
    await pressControl('Cancel INV-0001');
    await expectLabel('Total ₹100, Cancelled');
    await expectText('Billed twice');
  });
});

test('a corrected bill leaves only the difference due', async () => {
  await openInvoice({ payment: { mode: 'cash', amountPaise: 100_00 } });
  await pressControl('More actions');
  await pressControl(/Correct bill/);
  await pressControl(/Assam Tea/);
  await pressKeys('3');
  await pressControl('Save · ₹300');
  await pressControl('Finalise ₹300');
  await pressControl('Save invoice');
  await expectLabel(/^Balance due ₹200/);
});

test('a correction that lowers a paid bill shows all that was paid', async () => {
  await openInvoice({ payment: { mode: 'cash', amountPaise: 100_00 } });
  await pressControl('More actions');
  await pressControl(/Correct bill/);
  await pressControl('Discount on bill');
  await pressKeys('30');
  await pressControl('Apply discount');
  await pressControl('Finalise ₹70');
  await expectLabel('Already paid ₹100');
});

test('cancelling a returned bill leads to the return, before a reason or refund is asked', async () => {
  await openShop(
    async (shop) =>
      addNote(shop, await sellItems(shop, { items: [{ product: await addProduct(shop) }] }), { refundMode: 'cash' }),
    { url: '/documents' },
  );
  await pressControl(/INV-0001/);
  await pressControl('More actions');
  await pressControl('Cancel INV-0001');
  await pressControl('Open SR-0001');
  await expectText('Goods returned');
});

test('a filed month offers a credit note in place of cancelling', async () => {
  await openInvoice({ isFiled: true });
  await pressControl('More actions');
  await pressControl('Cancel INV-0001');
  await pressControl('Make a credit note');
  await expectText('INV-0001 · Meena Joshi');
});
