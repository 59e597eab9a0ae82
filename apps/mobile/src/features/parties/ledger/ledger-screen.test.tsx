import { addNote, addParty, addPayment, addProduct, sellItems } from '@pos/database/testing';
import { expectLabel, expectText, fillFields, openShop, openTab, pressControl, pressKeys } from '../../../../test';

const openLedger = (openingBalancePaise, url = '/party/meena') =>
  openShop((shop) => addParty(shop, { id: 'meena', openingBalancePaise }), { url });

test('an amount-only entry raises the running balance', async () => {
  await openLedger(100_00);
  await pressControl('You gave');
  await pressKeys('40');
  await pressControl('Save ₹40');
  await expectLabel('On credit, You gave ₹40, Today · Bal. ₹140');
});

test('Collect picks a customer and records a lump sum', async () => {
  await openLedger(100_00, '/collect');
  await pressControl(/Meena Joshi/);
  await pressControl('Bank', 'radio');
  await pressControl('Save ₹100 received');
  await expectLabel('Bank received, You got ₹100, Today · Bal. ₹0');
});

test('a refund above the advance names the limit', async () => {
  await openLedger(-100_00);
  await pressControl('More actions');
  await pressControl('Refund advance');
  await pressKeys('150');
  await pressControl('Save ₹150 paid');
  await expectText('Only ₹100 was paid in advance, so no more can be refunded.');
});

test('a refund starts at the paid part of an advance', async () => {
  await openShop(
    async (shop) => {
      const customer = await addParty(shop, { id: 'meena' });
      const invoice = await sellItems(shop, { items: [{ product: await addProduct(shop) }], customer, payments: [] });
      await addPayment(shop, { partyId: 'meena', amountPaise: 60_00 });
      await addPayment(shop, { partyId: 'meena', kind: 'writeOff', amountPaise: 40_00 });
      await addNote(shop, invoice);
    },
    { url: '/party/meena' },
  );
  await pressControl('More actions');
  await pressControl('Refund advance');
  await expectText(/^₹40 of this advance was written off/);
  await expectText('Save ₹60 paid');
});

describe('Call', () => {
  let openDialer;
  beforeEach(async () => {
    const phone = await openShop((shop) => addParty(shop, { id: 'meena', phone: '9000000009' }), {
      url: '/party/meena',
    });
    openDialer = jest.spyOn(phone.services.messenger, 'openDialer');
  });

  test('dials the number with the country code', async () => {
    await pressControl('Call');
    expect(openDialer).toHaveBeenCalledWith('919000000009');
  });

  test('says what to do on a device without a dialer', async () => {
    openDialer.mockRejectedValue(new Error('No activity handles tel:'));
    await pressControl('Call');
    await expectText(/^This device cannot make calls/);
  });
});

test('cancelling a payment restores the balance', async () => {
  await openShop(
    async (shop) => {
      await addParty(shop, { id: 'meena', openingBalancePaise: 100_00 });
      await addPayment(shop, { partyId: 'meena', amountPaise: 30_00 });
    },
    { url: '/party/meena' },
  );
  await pressControl(/^Cash received/);
  await pressControl('Cancel this entry');
  await fillFields({ Reason: 'Wrong customer' });
  await pressControl('Cancel this entry');
  await expectLabel('You will get ₹100');
});

test('a new supplier’s opening balance is money to give', async () => {
  await openShop(undefined, { url: '/parties' });
  await openTab('Suppliers');
  await pressControl('Add');
  await fillFields({ Name: 'Malwa Wholesale', 'Opening balance': '12,400' });
  await pressControl('Save');
  await expectLabel('You will give ₹12,400');
});
