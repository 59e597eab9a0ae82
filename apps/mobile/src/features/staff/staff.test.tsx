import { listStaff } from '@pos/database';
import { addStaff, STAFF_PIN } from '@pos/database/testing';
import { screen } from '@testing-library/react-native';
import { expectText, fillFields, openShop, pressControl, unlockApp } from '../../../test';

const url = '/settings/staff';
const NEW_PIN_FIELDS = { 'New PIN': '2468', 'New PIN again': '2468' };

async function openCashier() {
  const phone = await openShop((shop) => addStaff(shop, 'cashier'), { url });
  await pressControl(/Arjun Yadav/);
  return phone;
}

async function submitNewStaff(fields) {
  const phone = await openShop(undefined, { url });
  await pressControl('Add staff');
  await fillFields({ Name: 'Sunita Tiwari', ...NEW_PIN_FIELDS, ...fields });
  await pressControl('Manager', 'radio');
  await pressControl('Save');
  return phone;
}

test('a new manager unlocks with their PIN and has their role', async () => {
  const phone = await submitNewStaff({});
  await expectText('Sunita Tiwari can now unlock the app');
  await phone.launchApp('/expenses');
  await unlockApp('2468', 'Sunita Tiwari');
  await expectText('Add expense');
});

test('two different PINs are refused', async () => {
  await submitNewStaff({ 'New PIN again': '2469' });
  await expectText('The two PINs are not the same.');
});

test('a repeated name is refused', async () => {
  await submitNewStaff({ Name: 'Ramesh Tiwari' });
  await expectText(/is already on your staff/);
});

test('one more permission turns a cashier into a custom role', async () => {
  const phone = await openCashier();
  await pressControl('See reports', 'switch');
  await expectText('Permissions saved');
  expect((await phone.inspectDatabase(listStaff))[1]).toMatchObject({
    role: 'custom',
    customPermissions: ['sell', 'addCustomers', 'collectPayments', 'viewReports'],
  });
});

test("the owner replaces a cashier's forgotten PIN", async () => {
  const phone = await openCashier();
  await pressControl('Change PIN');
  await fillFields(NEW_PIN_FIELDS);
  await pressControl('Save new PIN');
  await expectText('PIN changed');
  await phone.launchApp();
  await unlockApp('2468', 'Arjun Yadav');
});

test('a deactivated cashier leaves the lock screen', async () => {
  const phone = await openCashier();
  await pressControl('Can unlock the app', 'switch');
  await expectText('Arjun Yadav can no longer unlock the app');
  await phone.launchApp();
  await expectText('Who is at the counter?');
  expect(screen.queryByText('Arjun')).toBeNull();
});

test('switching to the owner on a denied screen opens it', async () => {
  await openShop((shop) => addStaff(shop, 'cashier'), { url, staffName: 'Arjun Yadav', pin: STAFF_PIN });
  await pressControl('Switch user');
  await unlockApp(undefined, 'Ramesh Tiwari');
  await pressControl('Add staff');
  await expectText('Role');
});
