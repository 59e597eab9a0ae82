import { addProduct } from '@pos/database/testing';
import { screen } from '@testing-library/react-native';
import { expectLabel, expectText, fillFields, openShop, openTab, press } from '..';

test('an invoice for a customer from another state shows only IGST', async () => {
  await openShop((shop) => addProduct(shop, { gstRateBasisPoints: 1800 }));
  await openTab('Parties');
  await press('Add');
  await fillFields({ Name: 'Sahyadri Caterers' });
  await press('State');
  await press('Maharashtra (27)');
  await press('Save');

  await openTab('Documents');
  await press('New');
  await press('Invoice');
  await press(/Choose customer/);
  await press(/Sahyadri Caterers/);
  await press('Add item');
  await press(/Assam Tea/);
  await press('Add · ₹118');
  await press('Finalise ₹118');
  await press('Save invoice');

  await expectText('INV-0001');
  await expectLabel('IGST ₹18.00');
  expect(screen.queryByText(/CGST|SGST/)).toBeNull();
});
