import { addParty, addProduct, sellItems } from '@pos/database/testing';
import { screen } from '@testing-library/react-native';
import { expectLabel, expectText, openShop, pressControl, pressKeys } from '../../../../test';

beforeEach(async () => {
  await openShop(
    async (shop) =>
      sellItems(shop, {
        items: [{ product: await addProduct(shop), quantityMilli: 2000 }],
        customer: await addParty(shop),
      }),
    { url: '/document/new?type=return' },
  );
  await pressControl(/INV-0001/);
});

test('a partial return of a paid invoice is refunded', async () => {
  await pressControl('More Assam Tea');
  await pressControl('Save · ₹100');
  await pressControl('UPI', 'radio');
  await pressControl('Save · ₹100');
  await expectText('SR-0001');
  await expectText('UPI refund');
});

test('the money can stay as an advance', async () => {
  await pressControl('Everything');
  await pressControl('Save · ₹200');
  await pressControl('Keep as advance', 'radio');
  await pressControl('Save · ₹200');
  await pressControl(/Meena Joshi$/);
  await expectLabel('You will give ₹200');
});

test('a quantity above the sale names the limit and cannot be saved', async () => {
  await pressControl('Quantity of Assam Tea: 0');
  await pressKeys('3');
  await expectText('Only 2 of Assam Tea can still be returned on this bill.');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});
