import { IMAGE_DIRECTORY, IMAGE_ENTRY_PREFIX, type BackupLogEntry, type FilePath, type FileStore } from '@pos/domain';
import { createArchive } from '../archive/create-archive.ts';
import { createLogEntry } from '../backup-log.ts';
import { activateDatabase, markDatabaseDamaged } from '../files/database-files.ts';
import { classifyFileError } from '../files/free-space.ts';
import { deleteExpiredBackups } from '../files/local-backups.ts';
import { ignoreCorruption } from '../files/plain-connection.ts';
import type { StorageContext } from '../files/storage-context.ts';
import { deleteLeftoverFiles } from '../files/temporary-files.ts';
import type { PhoneState } from './phone-state.ts';
import { prepareDatabase } from './prepare-database.ts';
import { deleteSyncSecrets, releaseShop, type SyncServices } from './release-shop.ts';
import type { StagedBackup } from './stage-backup.ts';

export type RestoreStep = 'savingCurrentData' | 'replacingData';

export interface RestoreInput {
  backup: StagedBackup;
  /** Must be the owner, unless the phone has no shop that can be read. */
  staffId: string | null;
  /** Needed on a phone that may be connected to a server. */
  syncServices?: SyncServices;
  onStep?: (step: RestoreStep) => void;
}

const EMPTY_PHONE_STATE: PhoneState = { storedSettings: {}, shop: null };

/** Returns null when the database is too corrupt to copy. */
async function createSafetyCopy(context: StorageContext, shopId: string): Promise<BackupLogEntry | null> {
  const file = await createArchive(context, 'safety-copy').catch(ignoreCorruption);
  return file && createLogEntry(file, shopId);
}

/** An image's name identifies its content, so adding the backup's images leaves the current shop's as they are. */
async function addImages(fileStore: FileStore, { directory, imageFileNames }: StagedBackup): Promise<void> {
  for (const fileName of imageFileNames) {
    const source: FilePath = `${directory}/${IMAGE_ENTRY_PREFIX}${fileName}`;
    const destination: FilePath = `${IMAGE_DIRECTORY}/${fileName}`;
    if ((await fileStore.getFileSize(destination)) !== (await fileStore.getFileSize(source)))
      await fileStore.moveFile(source, destination);
  }
}

async function deleteOtherImages(fileStore: FileStore, { imageFileNames }: StagedBackup): Promise<void> {
  const restoredNames = new Set(imageFileNames);
  for (const fileName of await fileStore.listFileNames(IMAGE_DIRECTORY)) {
    if (!restoredNames.has(fileName)) await fileStore.deletePath(`${IMAGE_DIRECTORY}/${fileName}`);
  }
}

/**
 * Replaces the shop with `backup`. The shop's database must be closed. `activateDatabase` is the commit point:
 * a failure or a kill before it leaves the old shop, and one after it leaves the new shop.
 */
export async function restoreBackup(
  context: StorageContext,
  { backup, staffId, syncServices, onStep }: RestoreInput,
): Promise<void> {
  const { fileStore } = context;
  try {
    onStep?.('savingCurrentData');
    const phone = await releaseShop(context, staffId, syncServices);
    const safetyCopy = phone?.shop ? await createSafetyCopy(context, phone.shop.id) : null;
    const isDamaged = phone === null || (phone.shop !== null && safetyCopy === null);
    if (isDamaged) await markDatabaseDamaged(fileStore);

    onStep?.('replacingData');
    await prepareDatabase(context, backup, phone ?? EMPTY_PHONE_STATE, safetyCopy);
    await addImages(fileStore, backup);
    await activateDatabase(fileStore, backup.databasePath);

    // The restore has happened, so a failed deletion must not be reported as its failure.
    await Promise.allSettled([
      !isDamaged && deleteOtherImages(fileStore, backup),
      safetyCopy && deleteExpiredBackups(fileStore, safetyCopy.fileName),
      syncServices && deleteSyncSecrets(syncServices, phone ?? EMPTY_PHONE_STATE, backup.shopId),
    ]);
  } catch (error) {
    throw classifyFileError(error);
  } finally {
    await Promise.allSettled([deleteLeftoverFiles(fileStore)]);
  }
}
