import { addProduct, addStaff, sellItems } from '@pos/database/testing';
import { screen } from '@testing-library/react-native';
import { expectText, openShop, pressControl } from '../../../test';

describe('a log with one changed price', () => {
  beforeEach(() =>
    openShop(
      async (shop) => {
        const cashier = await addStaff(shop, 'cashier');
        const items = [{ product: await addProduct(shop), unitPricePaise: 80_00 }];
        await sellItems({ ...cashier, approverIds: [shop.staffId] }, { items });
      },
      { url: '/settings/activity' },
    ),
  );

  test('an entry says what changed, who did it and who allowed it', async () => {
    await expectText('Assam Tea ₹100 → ₹80');
    await expectText(/^Arjun Yadav · allowed by Ramesh/);
  });

  test('an entry opens its bill', async () => {
    await pressControl(/^Price changed · INV-0001/);
    await expectText('INV-0001');
  });

  test('a filter without results can be cleared', async () => {
    await pressControl('All activity');
    await pressControl('Cancellations');
    await pressControl('Show everything');
    await expectText('Price changed · INV-0001');
  });
});

test('an empty log has no filters', async () => {
  await openShop(undefined, { url: '/settings/activity' });
  await expectText('Nothing to check yet');
  expect(screen.queryByText('Everyone')).toBeNull();
});
