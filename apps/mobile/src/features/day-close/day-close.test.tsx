import { PRINTER_SETTING, saveSetting } from '@pos/database';
import { addProduct, sellItems } from '@pos/database/testing';
import { act } from '@testing-library/react-native';
import { router } from 'expo-router';
import { getPrintedText } from '../../../../../dev/fakes/printing/decode-esc-pos';
import { CLASSIC_PRINTER } from '../../../../../dev/fakes/printing/fake-bluetooth';
import { expectLabel, expectText, fillFields, openShop, pressControl } from '../../../test';

let services;
beforeEach(async () => {
  ({ services } = await openShop(
    async (shop) => {
      const items = [{ product: await addProduct(shop) }];
      await sellItems(shop, { items });
      shop.clock.advanceTime({ days: 1 });
      await sellItems(shop, { items });
      await sellItems(shop, { items, payments: [{ mode: 'upi', amountPaise: 100_00, reference: null }] });
      await saveSetting(shop.database, PRINTER_SETTING, CLASSIC_PRINTER);
    },
    { url: '/day-close' },
  ));
});

async function closeShortByTwenty() {
  await fillFields({ 'Opening cash': '500', 'Counted cash': '580' });
  await pressControl('Close the day');
  await expectText('Day close 1');
}

test('the difference is shown before saving', async () => {
  await fillFields({ 'Opening cash': '500', 'Counted cash': '650' });
  await expectText('Over by ₹50');
});

test('the first close can include earlier days', async () => {
  await expectLabel('Expected cash ₹100');
  await pressControl('Include the past week', 'switch');
  await expectLabel('Expected cash ₹200');
});

test('a close needs the counted cash', async () => {
  await pressControl('Close the day');
  await expectText('Fill this in.');
});

test('the next period opens with the counted cash and no sales', async () => {
  await closeShortByTwenty();
  await act(() => router.navigate('/day-close'));
  await expectLabel('Expected cash ₹580');
});

test('a saved close opens from the history', async () => {
  await closeShortByTwenty();
  await act(() => router.replace('/day-close/history'));
  await pressControl(/Short by ₹20/);
  await expectLabel('Counted cash ₹580');
});

test('a saved close prints its totals and difference', async () => {
  await closeShortByTwenty();
  await pressControl('Print');
  await expectText('Day close 1 sent to the printer');
  expect(getPrintedText(services.printer.listPrintouts()[0])).toMatch(
    /Paid sales +200.00\s+Cash +100.00\s+UPI +100.00.*Ramesh Tiwari +200.00.*Expected cash +600.00.*Short by +20.00/s,
  );
});

test('a saved close is shared as a PDF', async () => {
  await closeShortByTwenty();
  await pressControl('Share PDF');
  expect(services.fileExchange.sharedFiles).toMatchObject([{ name: 'Day-close-1.pdf' }]);
});
