import { addProduct } from '@pos/database/testing';
import { screen } from '@testing-library/react-native';
import { expectText, fillFields, openShop, openTab, press } from '../../../../test';

beforeEach(async () => {
  await openShop((shop) => addProduct(shop, { openingStockMilli: 77_000 }), { url: '/products' });
  await press(/^Assam Tea/);
  await press('Also sold in a larger unit', 'switch');
});

test('selling a carton takes its pieces from the stock', async () => {
  await fillFields({ 'pcs in 1 carton': '24', 'Price of 1 carton': '2200' });
  await press('Save product');
  await openTab('POS');
  await press('Assam Tea, ₹100');
  await press('View bill');
  await press(/^Quantity of Assam Tea/);
  await press('carton (24 pcs)', 'radio');
  await press('Save · ₹2,200');
  await press('Pay ₹2,200');
  await press('Complete sale');
  await press('New sale');
  await openTab('Products');
  await expectText('2 cartons + 5 pcs');
});

test('a larger unit needs its conversion factor', async () => {
  await press('Save product');
  await expectText('Enter a whole number, 2 or more.');
});

test('a service is saved without its hidden fields, and has no stock', async () => {
  await fillFields({ 'pcs in 1 carton': 'many' });
  await press('This is a service', 'switch');
  await press('Save product');
  await expectText('Service');
  expect(screen.queryByText('77 pcs')).toBeNull();
});
