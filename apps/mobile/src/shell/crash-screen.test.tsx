import { addProduct } from '@pos/database/testing';
import { expectText, openShop, openTab, pressControl } from '../../test';
import { leaveApp } from '../features/lock/test/app-state';

jest.mock('../features/more', () => ({
  MoreScreen() {
    throw new Error('Render failed');
  },
}));

beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));

test('after a screen crashes, the POS opens again with its cart', async () => {
  await openShop((shop) => addProduct(shop));
  await pressControl('Assam Tea, ₹100');
  await openTab('More');

  await pressControl('Back to POS');
  await expectText('Pay ₹100');
});

test('five minutes in the background lock the app after a crash too', async () => {
  const phone = await openShop();
  await openTab('More');
  await leaveApp(phone, 300);

  await pressControl('Back to POS');
  await expectText('Who is at the counter?');
});
