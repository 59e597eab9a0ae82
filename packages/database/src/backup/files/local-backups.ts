import {
  BACKUP_DIRECTORY,
  getBackupKind,
  getBackupPath,
  parseBackupTimestamp,
  type BackupFile,
  type BackupKind,
  type FileStore,
} from '@pos/domain';

const RETAINED_COUNTS: Record<BackupKind, number> = { backup: 7, 'safety-copy': 3 };

/** Lists the archives in private storage from the newest. It needs no database. */
export async function listLocalBackups(fileStore: FileStore): Promise<BackupFile[]> {
  const backups: BackupFile[] = [];
  for (const fileName of await fileStore.listFileNames(BACKUP_DIRECTORY)) {
    const createdAt = parseBackupTimestamp(fileName);
    const byteCount = await fileStore.getFileSize(getBackupPath(fileName));
    if (createdAt !== null && byteCount !== null) backups.push({ fileName, createdAt, byteCount });
  }
  return backups.sort((left, right) => right.createdAt - left.createdAt);
}

/** Deletes the oldest archives of the kind of `newFileName`, which itself stays even if the clock was set back. */
export async function deleteExpiredBackups(fileStore: FileStore, newFileName: string): Promise<void> {
  const kind = getBackupKind(newFileName);
  const otherBackups = (await listLocalBackups(fileStore)).filter(
    ({ fileName }) => fileName !== newFileName && getBackupKind(fileName) === kind,
  );
  for (const { fileName } of otherBackups.slice(RETAINED_COUNTS[kind] - 1))
    await fileStore.deletePath(getBackupPath(fileName));
}
