import { addParty, addProduct, sellItems } from '@pos/database/testing';
import { screen } from '@testing-library/react-native';
import { expectLabel, expectText, openShop, press, pressKeys } from '../../../../test';

beforeEach(async () => {
  await openShop(
    async (shop) =>
      sellItems(shop, {
        items: [{ product: await addProduct(shop), quantityMilli: 2000 }],
        customer: await addParty(shop),
      }),
    { url: '/document/new?type=return' },
  );
  await press(/INV-0001/);
});

test('a partial return of a paid invoice is refunded', async () => {
  await press('More Assam Tea');
  await press('Save · ₹100');
  await press('UPI', 'radio');
  await press('Save · ₹100');
  await expectText('SR-0001');
  await expectText('UPI refund');
});

test('the money can stay as an advance', async () => {
  await press('Everything');
  await press('Save · ₹200');
  await press('Keep as advance', 'radio');
  await press('Save · ₹200');
  await press(/Meena Joshi$/);
  await expectLabel('You will give ₹200');
});

test('a quantity above the sale names the limit and cannot be saved', async () => {
  await press('Quantity of Assam Tea: 0');
  await pressKeys('3');
  await expectText('Only 2 of Assam Tea can still be returned on this bill.');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});
