import { addProduct } from '@pos/database/testing';
import { screen } from '@testing-library/react-native';
import { expectText, openShop, openTab, pressControl } from '..';

beforeEach(() => openShop((shop) => addProduct(shop, { openingStockMilli: 6000, reorderLevelMilli: 5000 })));

test('a product above its reorder level has no badge', async () => {
  await openTab('Products');
  await expectText('6 pcs');
  expect(screen.queryByText('Low stock')).toBeNull();
});

test('selling down to the reorder level shows the low-stock badge', async () => {
  await pressControl('Assam Tea, ₹100');
  await pressControl('Pay ₹100');
  await pressControl('Complete sale');
  await pressControl('New sale');

  await openTab('Products');
  await expectText('Low stock');
});
