import { listLocalBackups } from '@pos/database';
import { addProduct, addStaff, STAFF_PIN } from '@pos/database/testing';
import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';
import {
  advanceTimers,
  createTestPhone,
  expectText,
  openShop,
  pressControl,
  setAirplaneMode,
  unlockApp,
} from '../../../test';

const AUTOMATIC_START_DELAY_MS = 11_000;

const openBackupScreen = (seedShop?, options?) => openShop(seedShop, { url: '/settings/backup', ...options });

async function openToday(phone) {
  await phone.launchApp('/today');
  await unlockApp();
}

test('a due backup starts by itself while the app is still locked', async () => {
  const phone = createTestPhone();
  await phone.createShop();
  phone.services.clock.advanceTime({ days: 1 });
  await phone.launchApp();
  await expectText('Who is at the counter?');
  await advanceTimers(AUTOMATIC_START_DELAY_MS);
  expect(await listLocalBackups(phone.services.fileStore)).toHaveLength(1);
});

test('an automatic backup that failed runs when the app resumes an hour later', async () => {
  const phone = await openShop();
  await advanceTimers(AUTOMATIC_START_DELAY_MS);
  const { getFreeByteCount } = phone.services.fileStore;
  phone.services.fileStore.getFreeByteCount = async () => 0;
  phone.services.clock.advanceTime({ days: 1 });
  await advanceTimers(AUTOMATIC_START_DELAY_MS);
  await advanceTimers(AUTOMATIC_START_DELAY_MS);

  phone.services.fileStore.getFreeByteCount = getFreeByteCount;
  phone.services.clock.advanceTime({ seconds: 3600 });
  await act(() => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('active')));
  await advanceTimers(AUTOMATIC_START_DELAY_MS);
  expect(await listLocalBackups(phone.services.fileStore)).toHaveLength(1);
});

test('connecting Drive on the first day uploads a backup', async () => {
  await openBackupScreen();
  await pressControl('Connect Google Drive');
  await expectText(/^Google Drive · /);
});

test('connecting Drive in airplane mode leaves an explanation on the screen', async () => {
  await setAirplaneMode(await openBackupScreen(), true);
  await pressControl('Connect Google Drive');
  await advanceTimers(8000);
  await expectText(/It needs internet/);
});

test('a sale completes while a backup is uploading', async () => {
  const phone = await openBackupScreen((shop) => addProduct(shop));
  phone.services.driveService.state.setState({ isSlow: true });
  await pressControl('Connect Google Drive');
  await pressControl('Continue billing');
  await pressControl('Assam Tea, ₹100');
  await pressControl('Pay ₹100');
  await pressControl('Complete sale');
  await expectText(/INV-0001/);
  expect(await phone.services.driveService.listBackups()).toEqual([]);
});

describe('a backup in airplane mode', () => {
  let phone;
  beforeEach(async () => {
    phone = await openBackupScreen();
    await pressControl('Connect Google Drive');
    await setAirplaneMode(phone, true);
    await pressControl('Back up now');
  });

  test('is logged as kept on the phone, with the reason', async () => {
    await expectText('Drive failed · kept on phone No internet');
  });

  test('is uploaded after reconnecting', async () => {
    await setAirplaneMode(phone, false);
    await advanceTimers(AUTOMATIC_START_DELAY_MS);
    await expectText(/^Google Drive · /);
  });
});

test('a backup can be shared', async () => {
  const phone = await openBackupScreen();
  await pressControl('Back up now');
  await pressControl(/This phone · /);
  await pressControl(/^Share/);
  expect(phone.services.fileExchange.sharedFiles.map((file) => file.name)).toEqual([
    expect.stringMatching(/^backup-2027-01-09-\d{6}\.zip$/),
  ]);
});

describe('Today', () => {
  let phone;
  beforeEach(async () => {
    phone = await openBackupScreen();
    await pressControl('Back up now');
  });

  test('asks for a copy while the only backup is private', async () => {
    await openToday(phone);
    await expectText('Keep a backup safe');
  });

  test('stops asking once a copy is saved', async () => {
    await pressControl('Save a copy');
    await openToday(phone);
    await expectText('Your shop is backed up');
  });

  test('asks again seven days after the copy', async () => {
    await pressControl('Save a copy');
    phone.services.clock.advanceTime({ days: 7 });
    await openToday(phone);
    await expectText('Keep a backup safe');
  });
});

test('a cashier is denied the backup screen', async () => {
  await openBackupScreen((shop) => addStaff(shop, 'cashier'), { staffName: /Arjun/, pin: STAFF_PIN });
  await expectText('You cannot open Backup and restore');
});
