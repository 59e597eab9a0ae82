import { expectText, openShop } from '../../../test';

test('Today asks a shop with a GSTIN for its missing address', async () => {
  await openShop(undefined, { url: '/today', profile: { gstin: '23ABCPT1234K1ZT', address: '' } });
  await expectText('Add your shop’s address');
});

test('Today asks a regular shop for its missing GSTIN', async () => {
  await openShop(undefined, { url: '/today', profile: { gstin: null } });
  await expectText('Add your GSTIN');
});
