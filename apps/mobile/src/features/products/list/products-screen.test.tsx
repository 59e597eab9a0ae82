import { addProduct } from '@pos/database/testing';
import { expectText, openShop, pressControl } from '../../../../test';

beforeEach(() => openShop((shop) => addProduct(shop), { url: '/products' }));

test('the low-stock filter says when nothing is low', async () => {
  await pressControl('Low stock · 0');
  await expectText('Nothing is running low');
});

test('an archived product can be restored', async () => {
  await pressControl(/^Assam Tea/);
  await pressControl('Archive product');
  await pressControl('Archive product');
  await pressControl('More options');
  await pressControl('Archived products');
  await pressControl(/^Assam Tea/);
  await pressControl('Restore product');
  await pressControl('Back');
  await expectText('1 product');
});
