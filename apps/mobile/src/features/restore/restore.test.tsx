import { readFileSync, writeFileSync } from 'node:fs';
import { ACCOUNT_SETTING, createArchive, readSetting, REPLICATION_SETTING } from '@pos/database';
import { addProduct, addStaff, dumpDatabase, sellItems, STAFF_PIN } from '@pos/database/testing';
import {
  createTestPhone,
  expectLabel,
  expectText,
  fillFields,
  openShop,
  openTab,
  pressControl,
  setAirplaneMode,
  turnOnCloudBackup,
  unlockApp,
} from '../../../test';

let phone;

/** The backup has INV-0001, and the shop also has INV-0002. */
beforeEach(async () => {
  phone = createTestPhone();
  await phone.createShop(async (shop) => {
    const items = [{ product: await addProduct(shop) }];
    await sellItems(shop, { items });
    await createArchive(phone.services, 'backup');
    await sellItems(shop, { items });
  });
});

async function launchAt(url) {
  await phone.launchApp(url);
  await unlockApp();
}

async function chooseBackup(name = /Backup · /) {
  await launchAt('/settings/backup/restore');
  await pressControl(name);
}

async function confirmRestore(label = 'Replace and restore') {
  await pressControl(label);
  await pressControl('Open my shop');
  await unlockApp();
}

async function sellTea() {
  await pressControl('Assam Tea, ₹100');
  await pressControl('Pay ₹100');
  await pressControl('Complete sale');
}

async function listInvoiceNumbers() {
  const rows = await phone.inspectDatabase((executor) =>
    executor.selectFrom('documents').select('number').orderBy('number').execute(),
  );
  return rows.map((row) => row.number);
}

test('the confirmation shows what the backup holds and what will be lost', async () => {
  await chooseBackup();
  await expectLabel('Documents: 2 now, 1 after');
  await expectText('1 document will be lost.');
});

test('"Keep current data" changes nothing', async () => {
  await chooseBackup();
  await pressControl('Keep current data');
  expect(await listInvoiceNumbers()).toEqual(['INV-0001', 'INV-0002']);
});

test('billing continues from the confirmed number', async () => {
  await chooseBackup();
  await confirmRestore();
  await fillFields({ 'Next invoice number': '41' });
  await pressControl('Start billing');
  await sellTea();
  expect(await listInvoiceNumbers()).toEqual(['INV-0001', 'INV-0041']);
});

test('the number of a removed invoice is refused', async () => {
  await chooseBackup();
  await confirmRestore();
  await fillFields({ 'Next invoice number': '2' });
  await expectText('Enter a number from 3 to 500000.');
});

test('a new series starts when the old phone still bills', async () => {
  await chooseBackup();
  await confirmRestore();
  await pressControl('Yes, it does', 'radio');
  await pressControl('Start billing');
  await sellTea();
  expect(await listInvoiceNumbers()).toEqual(['INV-0001', 'INV-Z-0001']);
});

test('the numbering question survives a restart', async () => {
  await chooseBackup();
  await confirmRestore();
  await launchAt('/');
  await expectText('Check your bill numbers');
});

test('the safety copy undoes a restore', async () => {
  await chooseBackup();
  await confirmRestore();
  await pressControl('Start billing');
  await chooseBackup(/Safety copy/);
  await confirmRestore();
  expect(await listInvoiceNumbers()).toEqual(['INV-0001', 'INV-0002']);
});

test('a file that is not a backup is refused', async () => {
  phone.services.fileExchange.filesToPick.push({ name: 'photo.jpg', bytes: new Uint8Array(100) });
  await launchAt('/settings/backup/restore');
  await pressControl('Choose a backup file');
  await expectText(/^This file is not a backup from this app/);
});

test('a disk without room for the safety copy stops the restore', async () => {
  await chooseBackup();
  await expectText('Replace all data?');
  phone.services.fileStore.getFreeByteCount = async () => 0;
  await pressControl('Replace and restore');
  await expectText(/^The phone’s storage is full/);
  expect(await listInvoiceNumbers()).toEqual(['INV-0001', 'INV-0002']);
});

test('a staff member who may change settings is denied the restore screen', async () => {
  await openShop((shop) => addStaff(shop, 'custom', { customPermissions: ['changeSettings'] }), {
    url: '/settings/backup/restore',
    staffName: /Arjun/,
    pin: STAFF_PIN,
  });
  await expectText('You cannot open Restore');
});

async function restoreOverCorruptDatabase() {
  writeFileSync(phone.databasePath, 'not a database');
  await phone.launchApp();
  await pressControl('Restore from a backup');
  await pressControl(/Backup · /);
  await confirmRestore('Restore this shop');
}

test('a database that does not open is restored from its failure screen', async () => {
  await restoreOverCorruptDatabase();
  expect(await listInvoiceNumbers()).toEqual(['INV-0001']);
});

test('a restore keeps the file of a database that does not open', async () => {
  await restoreOverCorruptDatabase();
  await phone.closeApp();
  expect(readFileSync(phone.databasePath, 'utf8')).toBe('not a database');
});

test('a restore over a database that does not open ends the backend session', async () => {
  await launchAt('/');
  await turnOnCloudBackup();
  await phone.closeApp();
  await restoreOverCorruptDatabase();
  await expect(phone.services.licenseService.getLicenseStatus()).rejects.toMatchObject({ code: 'unauthorized' });
});

describe('a phone with cloud backup', () => {
  let pushRecords;
  beforeEach(async () => {
    await launchAt('/');
    await turnOnCloudBackup();
    await expectText('Up to date');
    await pressControl('Back');
    await setAirplaneMode(phone, true);
    await openTab('POS');
    await sellTea();
    await chooseBackup();
    await expectText('Cloud sync will be turned off on this phone.');

    pushRecords = jest.spyOn(phone.services.replicationService, 'pushRecords');
    await setAirplaneMode(phone, false);
    await confirmRestore();
  });

  test('pushes its pending sale first', () => {
    expect(JSON.stringify(pushRecords.mock.calls)).toContain('INV-0003');
  });

  test('is disconnected', async () => {
    const readLinks = (executor) =>
      Promise.all([REPLICATION_SETTING, ACCOUNT_SETTING].map((setting) => readSetting(executor, setting)));
    expect(await phone.inspectDatabase(readLinks)).toEqual([null, null]);
  });

  test('does not get its replication checkpoints back from the safety copy', async () => {
    await pressControl('Start billing');
    await chooseBackup(/Safety copy/);
    await confirmRestore();
    expect(
      Object.keys(await phone.inspectDatabase(dumpDatabase)).filter((name) => name.includes('replication')),
    ).toEqual([]);
  });
});
