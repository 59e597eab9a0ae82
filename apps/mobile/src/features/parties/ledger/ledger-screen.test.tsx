import { addParty, addPayment } from '@pos/database/testing';
import { expectLabel, expectText, fillFields, openShop, openTab, press, pressKeys } from '../../../../test';

const openLedger = (openingBalancePaise, url = '/party/meena') =>
  openShop((shop) => addParty(shop, { id: 'meena', openingBalancePaise }), { url });

test('an amount-only entry raises the running balance', async () => {
  await openLedger(100_00);
  await press('You gave');
  await pressKeys('40');
  await press('Save ₹40');
  await expectLabel('On credit, You gave ₹40, Today · Bal. ₹140');
});

test('Collect picks a customer and records a lump sum', async () => {
  await openLedger(100_00, '/collect');
  await press(/Meena Joshi/);
  await press('Bank', 'radio');
  await press('Save ₹100 received');
  await expectLabel('Bank received, You got ₹100, Today · Bal. ₹0');
});

test('a refund above the advance names the limit', async () => {
  await openLedger(-100_00);
  await press('More actions');
  await press('Refund advance');
  await pressKeys('150');
  await press('Save ₹150 paid');
  await expectText('Only ₹100 was paid in advance, so no more can be refunded.');
});

test('cancelling a payment restores the balance', async () => {
  await openShop(
    async (shop) => {
      await addParty(shop, { id: 'meena', openingBalancePaise: 100_00 });
      await addPayment(shop, { partyId: 'meena', amountPaise: 30_00 });
    },
    { url: '/party/meena' },
  );
  await press(/^Cash received/);
  await press('Cancel this entry');
  await fillFields({ Reason: 'Wrong customer' });
  await press('Cancel this entry');
  await expectLabel('You will get ₹100');
});

test('a new supplier’s opening balance is money to give', async () => {
  await openShop(undefined, { url: '/parties' });
  await openTab('Suppliers');
  await press('Add');
  await fillFields({ Name: 'Malwa Wholesale', 'Opening balance': '12,400' });
  await press('Save');
  await expectLabel('You will give ₹12,400');
});
