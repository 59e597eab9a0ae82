import { setMonthFiled } from '@pos/database';
import { addDocument, addParty, addProduct } from '@pos/database/testing';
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

test('cancelling asks for a reason, and then shows it', async () => {
  await openInvoice();
  await pressControl('More actions');
  await pressControl('Cancel INV-0001');
  await pressControl('Cancel INV-0001');
  await expectText('Fill this in.');

  await fillFields({ Reason: 'Billed twice' });
  await pressControl('Cancel INV-0001');
  await expectLabel('Total ₹100, Cancelled');
  await expectText('Billed twice');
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

test('a filed month offers a credit note in place of cancelling', async () => {
  await openInvoice({ isFiled: true });
  await pressControl('More actions');
  await pressControl('Cancel INV-0001');
  await pressControl('Make a credit note');
  await expectText('INV-0001 · Meena Joshi');
});
