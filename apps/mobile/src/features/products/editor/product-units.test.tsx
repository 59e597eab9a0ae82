import { addProduct } from '@pos/database/testing';
import { screen } from '@testing-library/react-native';
import { expectText, fillFields, openShop, openTab, pressControl } from '../../../../test';

beforeEach(async () => {
  await openShop((shop) => addProduct(shop, { openingStockMilli: 77_000 }), { url: '/products' });
  await pressControl(/^Assam Tea/);
  await pressControl('Also sold in a larger unit', 'switch');
});

test('selling a carton takes its pieces from the stock', async () => {
  await fillFields({ 'pcs in 1 carton': '24', 'Price of 1 carton': '2200' });
  await pressControl('Save product');
  await openTab('POS');
  await pressControl('Assam Tea, ₹100');
  await pressControl('View bill');
  await pressControl(/^Quantity of Assam Tea/);
  await pressControl('carton (24 pcs)', 'radio');
  await pressControl('Save · ₹2,200');
  await pressControl('Pay ₹2,200');
  await pressControl('Complete sale');
  await pressControl('New sale');
  await openTab('Products');
  await expectText('2 cartons + 5 pcs');
});

test('a larger unit needs its conversion factor', async () => {
  await pressControl('Save product');
  await expectText('Enter a whole number, 2 or more.');
});

test('an invalid field that a service hides does not block its save', async () => {
  await fillFields({ 'pcs in 1 carton': 'many' });
  await pressControl('This is a service', 'switch');
  await pressControl('Save product');
  await expectText('Service');
});

test('a service has no stock', async () => {
  await pressControl('This is a service', 'switch');
  await pressControl('Save product');
  await expectText('Service');
  expect(screen.queryByText('77 pcs')).toBeNull();
});
