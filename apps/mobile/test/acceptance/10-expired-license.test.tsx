import { addProduct, sellItems } from '@pos/database/testing';
import { screen, waitFor } from '@testing-library/react-native';
import { expectLabel, expectText, openShop, openTab, pressControl } from '..';

let phone;
beforeEach(async () => {
  phone = await openShop(async (shop) => {
    await sellItems(shop, { items: [{ product: await addProduct(shop, { gstRateBasisPoints: 1800 }) }] });
    shop.clock.advanceTime({ days: 35 });
  });
  await openTab('Documents');
  await pressControl('New');
  await pressControl('Invoice');
});

test('a new invoice is blocked with a voucher prompt', async () => {
  await expectText('Your license has ended');
  await expectLabel('Voucher code');
  expect(screen.queryByText('Add item')).toBeNull();
});

test.each([
  ['Export CSV', '9 Jan 2027,1,118,0,100,18,0,118'],
  ['Export PDF', '118.00'],
])('"%s" still works on a report', async (buttonLabel, expectedText) => {
  await pressControl(/reports/i);
  await pressControl(/^Sales/);
  await pressControl('Last month');
  await pressControl(buttonLabel);
  const { sharedFiles } = phone.services.fileExchange;
  await waitFor(() => expect(sharedFiles).toHaveLength(1));
  expect(new TextDecoder().decode(sharedFiles[0].bytes)).toContain(expectedText);
});
