import { formatBackupFileName, getBackupPath, getFailureReason, type BackupFile, type DriveService } from '@pos/domain';
import type { Database } from '../database.ts';
import { DEVICE_SETTING, readSetting } from '../settings/index.ts';
import { getShop } from '../shop/queries.ts';
import { createArchive, type ArchiveStep } from './archive/create-archive.ts';
import { appendLogEntry, createLogEntry, updateLogEntry } from './backup-log.ts';
import { findDriveEmail, type DriveContext } from './drive-account.ts';
import { deleteExpiredBackups } from './files/local-backups.ts';
import type { StorageContext } from './files/storage-context.ts';

const RETAINED_DRIVE_BACKUP_COUNT = 7;

export interface BackupContext extends StorageContext, DriveContext {
  database: Database;
}

export type BackupProgress = { step: ArchiveStep } | { step: 'uploading'; sentByteCount: number; byteCount: number };

export interface JobOptions {
  signal: AbortSignal;
  onProgress: (progress: BackupProgress) => void;
}

async function writeLocalBackup(context: BackupContext, { signal, onProgress }: JobOptions): Promise<BackupFile> {
  const { database, fileStore, clock } = context;
  const shop = await getShop(database.executor);
  try {
    const file = await createArchive(context, 'backup', { signal, onStep: (step) => onProgress({ step }) });
    await deleteExpiredBackups(fileStore, file.fileName);
    await database.runTransaction((transaction) => appendLogEntry(transaction, createLogEntry(file, shop.id)));
    return file;
  } catch (error) {
    const createdAt = clock.getTimestamp();
    const file = { fileName: formatBackupFileName('backup', createdAt), createdAt, byteCount: 0 };
    const entry = { ...createLogEntry(file, shop.id), failureReason: getFailureReason(error) };
    await database.runTransaction((transaction) => appendLogEntry(transaction, entry));
    throw error;
  }
}

/** Counts only the uploads of `deviceId`, so that a new shop or phone never deletes the backups of a lost one. */
async function deleteExpiredUploads(driveService: DriveService, deviceId: string, signal: AbortSignal): Promise<void> {
  const uploads = (await driveService.listBackups(signal)).filter((backup) => backup.deviceId === deviceId);
  for (const { id } of uploads.slice(RETAINED_DRIVE_BACKUP_COUNT)) await driveService.deleteBackup(id, signal);
}

/** Logs the outcome. The local copy stays in either case. */
export async function uploadBackup(
  context: BackupContext,
  file: BackupFile,
  { signal, onProgress }: JobOptions,
): Promise<void> {
  const { database, driveService } = context;
  const { fileName, createdAt, byteCount } = file;
  const shop = await getShop(database.executor);
  const device = await readSetting(database.executor, DEVICE_SETTING);
  if (!device) throw new Error('uploadBackup cannot run before setUpShop');

  const reportProgress = (sentByteCount: number) => onProgress({ step: 'uploading', sentByteCount, byteCount });
  reportProgress(0);
  try {
    const backup = { fileName, createdAt, byteCount, shopName: shop.name, deviceId: device.id };
    await driveService.uploadBackup(getBackupPath(fileName), backup, { signal, onProgress: reportProgress });
  } catch (error) {
    await updateLogEntry(database, fileName, { target: 'drive', failureReason: getFailureReason(error) });
    throw error;
  }
  await updateLogEntry(database, fileName, { target: 'drive', failureReason: null });
  // The backup is safe by now, and the next upload deletes whatever this one could not.
  await deleteExpiredUploads(driveService, device.id, signal).catch(() => {});
}

/** Writes a backup on this phone, and uploads it when Drive is connected. */
export async function backUpShop(context: BackupContext, options: JobOptions): Promise<void> {
  const file = await writeLocalBackup(context, options);
  if ((await findDriveEmail(context)) !== null) await uploadBackup(context, file, options);
}
