import { addProduct } from '@pos/database/testing';
import { act, screen, waitFor } from '@testing-library/react-native';
import { expectText, fillFields, openShop, openTab, pressControl } from '../../../test';

let notifier;
beforeEach(async () => {
  const bulkUnit = { unit: 'carton', conversionFactor: 24, salePricePaise: null };
  const phone = await openShop((shop) =>
    addProduct(shop, { openingStockMilli: 3000, reorderLevelMilli: 5000, bulkUnit }),
  );
  notifier = phone.services.notifier;
  await openTab('Products');
});

async function enterStock(mode, textsByLabel) {
  await pressControl('Stock entry');
  await pressControl(/^Assam Tea/);
  await pressControl(mode, 'radio');
  await fillFields(textsByLabel);
  await pressControl('Save stock');
}

function expectScheduledTitles(expectedTitles) {
  return waitFor(() =>
    expect(notifier.scheduledNotifications.getState().map(({ title }) => title)).toEqual(expectedTitles),
  );
}

test('stock can be added in both units at once', async () => {
  await enterStock('Add', { 'Quantity (cartons)': '3', 'Quantity (pcs)': '2' });
  await expectText('The stock of Assam Tea is now 3 cartons + 5 pcs');
});

test('a count replaces the stock', async () => {
  await enterStock('Set count', { 'Quantity (pcs)': '0' });
  await expectText('Out of stock');
});

test('the history lists an entry with the stock after it', async () => {
  await enterStock('Remove', { 'Quantity (pcs)': '1' });
  await pressControl('Back');
  await pressControl(/^Assam Tea/);
  await pressControl(/^Adjust/);
  await expectText('Damaged or expired');
  await expectText('Stock: 2');
});

test('low stock schedules one daily notification', async () => {
  await expectScheduledTitles(['1 product is low on stock']);
});

test('restocking cancels the notification', async () => {
  await enterStock('Add', { 'Quantity (pcs)': '10' });
  await expectScheduledTitles([]);
});

test('turning the reminder off cancels the notification', async () => {
  await pressControl('More options');
  await pressControl('Stock and scanning');
  await pressControl('Low-stock reminder', 'switch');
  await expectScheduledTitles([]);
});

test('tapping the notification opens the low-stock list', async () => {
  await openTab('POS');
  await act(() => notifier.tapNotification('low-stock'));
  expect(await screen.findByRole('button', { name: 'Low stock · 1', selected: true })).toBeOnTheScreen();
});
