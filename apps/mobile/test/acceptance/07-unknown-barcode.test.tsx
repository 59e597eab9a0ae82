import { act, screen } from '@testing-library/react-native';
import { expectText, fillFields, openShop, pressControl } from '..';

const BARCODE = '8900000999996';

beforeEach(async () => {
  const phone = await openShop();
  await pressControl('Scan');
  await act(() => phone.services.barcodeScanner.showCode(BARCODE));
});

test('an unknown barcode opens the product form with the barcode filled in', async () => {
  expect(await screen.findByLabelText('Barcode')).toHaveDisplayValue(BARCODE);
});

test('saving the form returns to the sale with the product added', async () => {
  await fillFields({ Name: 'Poha', 'Sale price': '42' });
  await pressControl('Save product');
  await expectText('Pay ₹42');
});
