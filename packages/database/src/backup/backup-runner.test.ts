import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addStaff } from '../../test/index.ts';
import {
  BACKUP_LOG_SETTING,
  connectDrive,
  createArchive,
  createBackupRunner,
  exportBackup,
  listLocalBackups,
  readSetting,
  setBackupSchedule,
} from '../index.ts';
import { createPhone } from './test/backup-phone.ts';

/** Runs `callback` in a new shop, with its runner. */
function testInShop(title, callback) {
  test(title, (context) => createPhone(context).withShop((shop) => callback(shop, createBackupRunner(shop))));
}

const readLog = (shop) => readSetting(shop.executor, BACKUP_LOG_SETTING);
const listLocalDays = async (shop) =>
  (await listLocalBackups(shop.fileStore)).map(({ fileName }) => Number(fileName.split('-')[3]));

/** Opens the app twice on each of the next `dayCount` days. The clock starts on 9 January. */
async function openAppDaily(shop, runner, dayCount) {
  for (let day = 0; day < dayCount; day++) {
    shop.clock.advanceTime({ days: 1 });
    await runner.backUpIfDue();
    shop.clock.advanceTime({ seconds: 5 });
    await runner.backUpIfDue();
  }
}

testInShop('by default there is one backup a day, and the latest seven stay', async (shop, runner) => {
  await openAppDaily(shop, runner, 9);
  assert.deepEqual(await listLocalDays(shop), [18, 17, 16, 15, 14, 13, 12]);
});

testInShop('a weekly schedule makes one backup in seven days', async (shop, runner) => {
  await setBackupSchedule(shop, 'weekly');
  await openAppDaily(shop, runner, 15);
  assert.deepEqual(await listLocalDays(shop), [23, 16]);
});

testInShop('no backup is made while the schedule is off', async (shop, runner) => {
  await setBackupSchedule(shop, 'off');
  await openAppDaily(shop, runner, 8);
  assert.deepEqual(await listLocalDays(shop), []);
});

testInShop('backups continue after the clock is set back', async (shop, runner) => {
  await openAppDaily(shop, runner, 7);
  shop.clock.advanceTime({ days: -14 });
  await runner.backUpIfDue();
  assert.deepEqual(await listLocalDays(shop), [16, 15, 14, 13, 12, 11, 2]);
});

testInShop('a backup works after the license has expired', async (shop, runner) => {
  shop.clock.advanceTime({ days: 365 });
  await runner.backUpNow();
  assert.deepEqual(await listLocalDays(shop), [9]);
});

testInShop('a backup does not wait for the main connection', async (shop) => {
  await shop.database.runTransaction(() => createArchive(shop, 'backup'));
  assert.deepEqual(await listLocalDays(shop), [9]);
});

testInShop('an archive that fails its verification is not kept', async (shop, runner) => {
  shop.archiver.createZip = (_, zipPath) => shop.fileStore.writeText(zipPath, 'PK, but incomplete');
  await assert.rejects(runner.backUpNow(), { code: 'backupDamaged' });
  assert.deepEqual(await listLocalDays(shop), []);
});

testInShop('a full disk is logged once, however often it is tried', async (shop, runner) => {
  shop.fileStore.getFreeByteCount = async () => 1_000_000;
  await assert.rejects(runner.backUpNow(), { code: 'storageFull' });
  shop.clock.advanceTime({ days: 1 });
  await assert.rejects(runner.backUpIfDue(), { code: 'storageFull' });
  assert.deepEqual(
    (await readLog(shop)).map((entry) => entry.failureReason),
    ['storageFull'],
  );
});

testInShop('a stopped backup leaves no file', async (shop, runner) => {
  runner.subscribeToProgress(() => runner.getProgress()?.step === 'compressing' && runner.stopJobs());
  await assert.rejects(runner.backUpNow(), { code: 'backupStopped' });
  assert.deepEqual(await listLocalDays(shop), []);
  assert.deepEqual(await shop.fileStore.listDirectoryNames('documents/temporary'), []);
});

testInShop('a failed upload keeps the local copy and logs its reason', async (shop, runner) => {
  await connectDrive(shop);
  shop.driveService.state.setState({ isFull: true });
  await assert.rejects(runner.backUpNow(), { code: 'driveFull' });
  assert.deepEqual(await listLocalDays(shop), [9]);
  assert.partialDeepStrictEqual(await readLog(shop), [{ target: 'drive', failureReason: 'driveFull' }]);
});

testInShop('a backup made offline is uploaded when the connection returns', async (shop, runner) => {
  await connectDrive(shop);
  shop.conditions.setState({ isOffline: true });
  await assert.rejects(runner.backUpNow(), { code: 'driveUnreachable' });
  shop.conditions.setState({ isOffline: false });
  await runner.backUpIfDue();
  assert.equal((await shop.driveService.listBackups()).length, 1);
});

testInShop('Drive keeps the latest seven of this phone, and all of another phone', async (shop, runner) => {
  const file = await createArchive(shop, 'backup');
  await shop.driveService.uploadBackup(`documents/backups/${file.fileName}`, {
    ...file,
    shopName: 'Old',
    deviceId: 'lost-phone',
  });
  await connectDrive(shop);
  await openAppDaily(shop, runner, 9);
  const days = (await shop.driveService.listBackups()).map(({ fileName }) => Number(fileName.split('-')[3]));
  assert.deepEqual(days, [18, 17, 16, 15, 14, 13, 12, 9]);
});

testInShop('a staff member who may change settings cannot export a backup', async (shop) => {
  const staff = await addStaff(shop, 'custom', { customPermissions: ['changeSettings'] });
  await assert.rejects(exportBackup(staff, { fileName: 'backup.zip', exportFile: assert.fail }), {
    code: 'permissionDenied',
  });
});
