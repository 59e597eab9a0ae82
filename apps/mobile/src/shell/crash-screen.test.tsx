import { addProduct } from '@pos/database/testing';
import { expectText, openShop, openTab, press } from '../../test';

jest.mock('../features/more', () => ({
  MoreScreen() {
    throw new Error('Render failed');
  },
}));

test('after a screen crashes, the POS opens again with its cart', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await openShop((shop) => addProduct(shop));
  await press('Assam Tea, ₹100');
  await openTab('More');

  await press('Back to POS');
  await expectText('Pay ₹100');
});
