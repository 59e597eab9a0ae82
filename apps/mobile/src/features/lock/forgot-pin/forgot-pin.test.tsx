import { ACCOUNT_SETTING, saveSetting } from '@pos/database';
import { addStaff, RECOVERY_CODE } from '@pos/database/testing';
import { screen } from '@testing-library/react-native';
import { FAKE_SIGN_IN_CODE } from '../../../../../../dev/fakes/cloud/fake-account-service';
import { createTestPhone, expectText, fillFields, pressControl, setAirplaneMode, unlockApp } from '../../../../test';

const NEW_PIN_FIELDS = { 'New PIN': '97531', 'New PIN again': '97531' };
const linkEmail = (shop) =>
  saveSetting(shop.database, ACCOUNT_SETTING, { email: 'owner@example.com', deviceId: 'phone' });

async function openForgotPin(seedShop?, staffName = 'Ramesh Tiwari') {
  const phone = createTestPhone();
  await phone.createShop(seedShop);
  await phone.launchApp();
  await pressControl(staffName, 'radio');
  await pressControl('Forgot PIN?');
  return phone;
}

test('the recovery code sets a PIN that works after a restart', async () => {
  const phone = await openForgotPin();
  await fillFields({ 'Recovery code': RECOVERY_CODE, ...NEW_PIN_FIELDS });
  await pressControl('Save new PIN');
  await expectText('PIN changed');
  await phone.launchApp();
  await unlockApp('97531');
});

test('a wrong recovery code is refused', async () => {
  await openForgotPin();
  await fillFields({ 'Recovery code': 'AAAA-BBBB-CCCC', ...NEW_PIN_FIELDS });
  await pressControl('Save new PIN');
  await expectText(/^This is not your recovery code/);
});

test("the linked account's emailed code unlocks the app", async () => {
  await openForgotPin(linkEmail);
  await pressControl('Email a code to ow•••@example.com');
  await fillFields({ 'Code from the email': FAKE_SIGN_IN_CODE, ...NEW_PIN_FIELDS });
  await pressControl('Save new PIN');
  await expectText('Your shelf is empty');
});

test('email is not offered without a linked account', async () => {
  await openForgotPin();
  expect(screen.queryByText(/^Email a code/)).toBeNull();
});

test('asking for an email while offline says that it needs internet', async () => {
  await setAirplaneMode(await openForgotPin(linkEmail), true);
  await pressControl(/^Email a code/);
  await expectText(/needs internet/);
});

test('a cashier is sent to the owner', async () => {
  await openForgotPin((shop) => addStaff(shop, 'cashier'), 'Arjun Yadav');
  await expectText('Ask Ramesh for a new PIN');
});
