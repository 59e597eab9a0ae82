import { addProduct } from '@pos/database/testing';
import { screen } from '@testing-library/react-native';
import { expectLabel, expectText, fillFields, openShop, openTab, pressControl } from '..';

test('an invoice for a customer from another state shows only IGST', async () => {
  await openShop((shop) => addProduct(shop, { gstRateBasisPoints: 1800 }));
  await openTab('Parties');
  await pressControl('Add');
  await fillFields({ Name: 'Sahyadri Caterers' });
  await pressControl('State');
  await pressControl('Maharashtra (27)');
  await pressControl('Save');

  await openTab('Documents');
  await pressControl('New');
  await pressControl('Invoice');
  await pressControl(/Choose customer/);
  await pressControl(/Sahyadri Caterers/);
  await pressControl('Add item');
  await pressControl(/Assam Tea/);
  await pressControl('Add · ₹118');
  await pressControl('Finalise ₹118');
  await pressControl('Save invoice');

  await expectText('INV-0001');
  await expectLabel('IGST ₹18.00');
  expect(screen.queryByText(/CGST|SGST/)).toBeNull();
});
