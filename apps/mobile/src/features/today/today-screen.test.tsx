import { addParty, addPayment } from '@pos/database/testing';
import { expectText, openShop, pressControl } from '../../../test';

test('Today asks a shop with a GSTIN for its missing address', async () => {
  await openShop(undefined, { url: '/today', profile: { gstin: '23ABCPT1234K1ZT', address: '' } });
  await expectText('Add your shop’s address');
});

test('Today asks a regular shop for its missing GSTIN', async () => {
  await openShop(undefined, { url: '/today', profile: { gstin: null } });
  await expectText('Add your GSTIN');
});

test('"Due today" leads to a customer whose credit has no bill', async () => {
  async function seedShop(shop) {
    const { id: partyId } = await addParty(shop);
    await addPayment(shop, { partyId, kind: 'charge', mode: null, amountPaise: 70_00, dueDate: '2027-01-09' });
  }
  await openShop(seedShop, { url: '/today' });
  await pressControl(/From 1 customer/);
  await expectText('Meena Joshi');
});
