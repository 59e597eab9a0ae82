import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { getBackupPath, IMAGE_DIRECTORY, RECORD_TYPES } from '@pos/domain';
import { createFakeDrive } from '../../../../../dev/fakes/backup/fake-drive.ts';
import { createFakeSecureStore } from '../../../../../dev/fakes/cloud/fake-secure-store.ts';
import { createConditionsStore } from '../../../../../dev/fakes/conditions.ts';
import { createFakeArchiver } from '../../../../../dev/fakes/files/fake-archiver.ts';
import { createTestClock, openTestDevice, setUpTestShop } from '../../../test/index.ts';
import { createArchive, listStaff, openShopDriver, restoreBackup, stageExternalBackup } from '../../index.ts';
import { createNodeStorage, nodeCryptography } from '../../node/index.ts';
import { readRecordBatches } from '../../records/read-records.ts';

/** Returns every image, and every record except the audit entries of restores. */
export async function readShopData(executor, fileStore) {
  const records = {};
  for (const type of RECORD_TYPES) {
    for await (const batch of readRecordBatches(executor, type)) {
      for (const record of batch) {
        if (record.details?.action !== 'backupRestored') records[`${type}/${record.id}`] = record;
      }
    }
  }
  const images = {};
  for (const name of await fileStore.listFileNames(IMAGE_DIRECTORY))
    images[name] = [...(await fileStore.readBytes(`${IMAGE_DIRECTORY}/${name}`))];
  return { records, images };
}

/** A phone whose storage is `rootDirectory`. Its database is open only inside `withShop`. */
export function openPhone(rootDirectory) {
  const storage = createNodeStorage(rootDirectory);
  const { fileStore } = storage;
  const conditions = createConditionsStore();
  const phone = {
    ...storage,
    rootDirectory,
    conditions,
    archiver: createFakeArchiver(fileStore),
    clock: createTestClock(),
    cryptography: nodeCryptography,
    driveService: createFakeDrive({ conditions, fileStore }),
    secureStore: createFakeSecureStore(),
    ownerId: null,
    /** Runs `callback` as the owner, after setting up a shop when the phone has none. */
    async withShop(callback) {
      const device = await openTestDevice({ driver: await openShopDriver(phone), clock: phone.clock });
      try {
        const [owner = await setUpTestShop(device)] = await listStaff(device.executor);
        phone.ownerId = owner.id;
        return await callback({ ...phone, ...device, staffId: owner.id });
      } finally {
        await device.database.close();
      }
    },
    readData: () => phone.withShop(({ executor }) => readShopData(executor, fileStore)),
    createBackupBytes: async () => fileStore.readBytes(getBackupPath((await createArchive(phone, 'backup')).fileName)),
    stageBytes: (bytes) =>
      stageExternalBackup(phone, { byteCount: bytes.length, saveTo: (path) => fileStore.writeBytes(path, bytes) }),
    restoreBytes: async (bytes, input = {}) =>
      restoreBackup(phone, { backup: await phone.stageBytes(bytes), staffId: phone.ownerId, ...input }),
  };
  return phone;
}

/** A fresh install that is deleted when the test ends. */
export function createPhone(testContext) {
  const rootDirectory = mkdtempSync(join(tmpdir(), 'backup-phone-'));
  testContext.after(() => rmSync(rootDirectory, { recursive: true }));
  return openPhone(rootDirectory);
}
