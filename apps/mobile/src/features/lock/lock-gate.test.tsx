import { AUTO_PRINT_SETTING, listStaff, PRINTER_SETTING, saveSetting, updateAppLock, updateStaff } from '@pos/database';
import { addProduct, addStaff, STAFF_PIN } from '@pos/database/testing';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { CLASSIC_PRINTER } from '../../../../../dev/fakes/printing/fake-bluetooth';
import { advanceTimers, expectText, fillFields, openShop, pressControl, unlockApp } from '../../../test';
import * as connectionModule from '../../data/connection';
import { leaveApp, setAppState } from './test/app-state';

const LOCK_QUESTION = 'Who is at the counter?';

test('four minutes in the background do not lock the app', async () => {
  await leaveApp(await openShop(), 240);
  expect(screen.queryByText(LOCK_QUESTION)).toBeNull();
});

test('five minutes in the background hide the open screen', async () => {
  const phone = await openShop(undefined, { url: '/expenses' });
  await expectText('Add expense');
  await leaveApp(phone, 300);
  await expectText(LOCK_QUESTION);
  expect(screen.queryByText('Add expense')).toBeNull();
});

test('the timeout follows its setting', async () => {
  const phone = await openShop(undefined, { url: '/settings/lock' });
  await pressControl(/^Lock when away/);
  await pressControl('After 1 min');
  await leaveApp(phone, 60);
  await expectText(LOCK_QUESTION);
});

test('setting the clock back to the time of leaving does not avoid the lock', async () => {
  await openShop((shop) => updateAppLock(shop, { timeoutMinutes: 30 }));
  await setAppState('background');
  await advanceTimers(20_000);
  await setAppState('active');
  await expectText(LOCK_QUESTION);
});

test('unlocking returns to the same screen with its input', async () => {
  const phone = await openShop(undefined, { url: '/party/new' });
  await fillFields({ Name: 'Imran Qureshi' });
  await leaveApp(phone, 300);
  await unlockApp();
  expect(screen.getByDisplayValue('Imran Qureshi')).toBeOnTheScreen();
});

test("another user does not see the owner's open sheet", async () => {
  const phone = await openShop((shop) => addStaff(shop, 'cashier'), { url: '/settings/lock' });
  await pressControl(/^New recovery code/);
  await leaveApp(phone, 300);
  await unlockApp(STAFF_PIN, 'Arjun Yadav');
  await expectText('Changing these needs Ramesh’s PIN.');
  expect(screen.queryByText('Recovery code', { includeHiddenElements: true })).toBeNull();
});

test("another user is denied the owner's open screen", async () => {
  const phone = await openShop((shop) => addStaff(shop, 'cashier'));
  await act(() => router.navigate('/expenses'));
  await leaveApp(phone, 300);
  await unlockApp(STAFF_PIN, 'Arjun Yadav');
  await advanceTimers();
  await expectText('You cannot open Expenses');
});

test('the cart survives a switch of user', async () => {
  const phone = await openShop((shop) => Promise.all([addStaff(shop, 'cashier'), addProduct(shop)]));
  await pressControl(/^Assam Tea/);
  await leaveApp(phone, 300);
  await unlockApp(STAFF_PIN, 'Arjun Yadav');
  await expectText('Pay ₹100');
});

test('a switch of user does not print an open receipt again', async () => {
  const phone = await openShop(async (shop) => {
    await Promise.all([addStaff(shop, 'cashier'), addProduct(shop)]);
    await saveSetting(shop.database, PRINTER_SETTING, CLASSIC_PRINTER);
    await saveSetting(shop.database, AUTO_PRINT_SETTING, true);
  });
  for (const name of [/^Assam Tea/, /^Pay/, 'Complete sale']) await pressControl(name);
  await expectText('INV-0001 sent to the printer');
  await leaveApp(phone, 300);
  await unlockApp(STAFF_PIN, 'Arjun Yadav');
  await expectText('Sale saved');
  await advanceTimers(3000);
  expect(phone.services.printer.listPrintouts()).toHaveLength(1);
});

test('a switch of user cancels a waiting approval', async () => {
  const options = { url: '/settings/lock', staffName: 'Arjun Yadav', pin: STAFF_PIN };
  const phone = await openShop((shop) => addStaff(shop, 'cashier'), options);
  await pressControl('Hide in recent apps', 'switch');
  await expectText('Approval needed');
  await leaveApp(phone, 300);
  await unlockApp(undefined, 'Ramesh Tiwari');
  await expectText('New recovery code');
  expect(screen.queryByText('Approval needed')).toBeNull();
});

test('a signed-in user whom another phone deactivates is locked out', async () => {
  const openConnection = jest.spyOn(connectionModule, 'openConnection');
  await openShop((shop) => addStaff(shop, 'cashier'), { staffName: 'Arjun Yadav', pin: STAFF_PIN });
  const { deviceContext } = await openConnection.mock.results.at(-1).value;
  const [owner, cashier] = await listStaff(deviceContext.database.executor);
  await act(() => updateStaff({ ...deviceContext, staffId: owner.id }, { id: cashier.id, isActive: false }));
  await expectText('Enter your PIN, Ramesh');
  expect(screen.queryByRole('radio', { name: 'Arjun Yadav' })).toBeNull();
});
