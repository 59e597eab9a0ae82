import { enableBiometrics } from '@pos/database';
import { addStaff, OWNER_PIN, STAFF_PIN } from '@pos/database/testing';
import { screen } from '@testing-library/react-native';
import { expectText, fillFields, openShop, pressControl, unlockApp } from '../../../../test';

const url = '/settings/lock';
const BIOMETRICS_KEY = 'Unlock with fingerprint or face';
const openAsCashier = () =>
  openShop((shop) => addStaff(shop, 'cashier'), { url, staffName: 'Arjun Yadav', pin: STAFF_PIN });

async function turnOnBiometrics() {
  await pressControl('Fingerprint or face', 'switch');
  await fillFields({ 'Current PIN': OWNER_PIN });
  await pressControl('Turn on');
}

async function lockWithOwnerBiometrics() {
  const phone = await openShop(
    async (shop) => {
      await addStaff(shop, 'cashier');
      await enableBiometrics(shop, { currentPin: OWNER_PIN });
    },
    { url },
  );
  await pressControl('Lock now');
  return phone;
}

test('a cashier changes their own PIN', async () => {
  await openAsCashier();
  await pressControl('Change PIN');
  await fillFields({ 'Current PIN': STAFF_PIN, 'New PIN': '975310', 'New PIN again': '975310' });
  await pressControl('Save new PIN');
  await expectText('PIN changed');
  await pressControl('Lock now');
  await unlockApp('975310');
});

test('a cashier needs approval to change the timeout', async () => {
  await openAsCashier();
  await pressControl(/^Lock when away/);
  await pressControl('After 30 min');
  await expectText('Approval needed');
});

test('the app is hidden in the app switcher until that is turned off', async () => {
  const { appSwitcher } = (await openShop(undefined, { url })).services;
  expect(appSwitcher.isPreviewHidden).toBe(true);
  await pressControl('Hide in recent apps', 'switch');
  expect(appSwitcher.isPreviewHidden).toBe(false);
});

test('the new recovery code that is shown resets the PIN', async () => {
  await openShop(undefined, { url });
  await pressControl(/^New recovery code/);
  const recoveryCode = screen.getByText(/^\w{4}-\w{4}-\w{4}$/).props.children;
  await fillFields({ 'Current PIN': OWNER_PIN });
  await pressControl('Save new code');
  await pressControl('Lock now');
  await pressControl('Forgot PIN?');
  await fillFields({ 'Recovery code': recoveryCode, 'New PIN': '9753', 'New PIN again': '9753' });
  await pressControl('Save new PIN');
  await expectText('PIN changed');
});

test('biometrics unlock the app once they are turned on', async () => {
  await openShop(undefined, { url });
  await turnOnBiometrics();
  await pressControl('Lock now');
  await pressControl(BIOMETRICS_KEY);
  await expectText('Unlocks as Ramesh Tiwari');
});

test('biometrics cannot be turned on without an enrolled finger', async () => {
  const phone = await openShop(undefined, { url });
  phone.services.biometrics.state.setState({ isEnrolled: false });
  await turnOnBiometrics();
  await expectText(/^Add a fingerprint/);
});

test('a finger that does not match leaves the app locked', async () => {
  const phone = await lockWithOwnerBiometrics();
  phone.services.biometrics.state.setState({ isMatching: false });
  await pressControl(BIOMETRICS_KEY);
  await expectText(/^Not confirmed/);
  await expectText('Who is at the counter?');
});

test('biometrics are not offered to another staff member', async () => {
  await lockWithOwnerBiometrics();
  await pressControl('Arjun Yadav', 'radio');
  expect(screen.queryByLabelText(BIOMETRICS_KEY)).toBeNull();
});
