import { screen } from '@testing-library/react-native';
import { expectText, fillFields, openShop, openTab, pressControl } from '../../../../test';

describe('a new product', () => {
  beforeEach(async () => {
    await openShop();
    await pressControl('Add first product');
  });

  test.each([
    ['Name', ' ', 'Fill this in.'],
    ['Sale price', '-5', 'This cannot be less than zero.'],
    ['Sale price', '99999999999999999999', 'A price can be at most ₹1 crore.'],
    ['Sale price', '10.005', 'Use at most two decimals, like 12.50.'],
  ])('%s "%s" gets a message', async (label, text, message) => {
    await fillFields({ [label]: text });
    await expectText(message);
  });

  test('the price with GST is shown while it is typed', async () => {
    await fillFields({ 'Sale price': '100' });
    await pressControl('18%', 'radio');
    await expectText(/^Customer pays ₹118/);
  });

  test('the next product starts with the last choice of "Price includes GST"', async () => {
    await fillFields({ Name: 'Soap', 'Sale price': '100' });
    await pressControl(/^Price includes GST/, 'switch');
    await pressControl('Save product');
    await openTab('Products');
    await pressControl('Add');
    expect(await screen.findByRole('switch', { name: /^Price includes GST/ })).toBeChecked();
  });

  test('a loose product shows the unit of its price', async () => {
    await pressControl('Sold loose', 'switch');
    await expectText('/kg');
  });

  test('a refused save keeps what was typed', async () => {
    await fillFields({ 'Sale price': '10.005' });
    await pressControl('Save product');
    expect(screen.getByLabelText('Sale price')).toHaveDisplayValue('10.005');
  });

  test.each([
    ['1,200', '₹1,200'],
    ['₹ 50', '₹50'],
    ['७५', '₹75'],
  ])('the price "%s" is saved as %s', async (text, expectedPrice) => {
    await fillFields({ Name: 'Jaggery', 'Sale price': text });
    await pressControl('Save product');
    expect(await screen.findByRole('button', { name: `Jaggery, ${expectedPrice}` })).toBeOnTheScreen();
  });

  test('entering an MRP preselects "Price includes GST"', async () => {
    await fillFields({ MRP: '60' });
    expect(screen.getByRole('switch', { name: 'Price includes GST' })).toBeChecked();
  });

  test('"Update MRP" removes the message about the old MRP', async () => {
    await fillFields({ Name: 'Soap', 'Sale price': '100', MRP: '90' });
    await pressControl('Save product');
    await pressControl('Update MRP');
    expect(screen.queryByText(/above its MRP/)).toBeNull();
  });

  test('a category created in the editor appears on the POS', async () => {
    await fillFields({ Name: 'Jaggery', 'Sale price': '60' });
    await pressControl('Category');
    await pressControl('New category');
    await fillFields({ 'Category name': 'Staples' });
    await pressControl('Add');
    await pressControl('Save product');
    await pressControl('Staples');
    await expectText('Jaggery');
  });

  test('closing with unsaved input leaves only after a confirmation', async () => {
    await fillFields({ Name: 'Jaggery' });
    await pressControl('Close');
    await pressControl('Leave without saving');
    await expectText('Your shelf is empty');
  });
});
