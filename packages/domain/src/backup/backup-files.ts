import { convertToIndiaTime, parseBusinessDate } from '../dates/business-date.ts';
import type { FilePath } from '../files/index.ts';
import { groupDigits } from '../numbers/format-number.ts';

export const BACKUP_DIRECTORY = 'documents/backups';

/** A safety copy holds the data that a restore replaced. */
export type BackupKind = 'backup' | 'safety-copy';

export interface BackupFile {
  fileName: string;
  createdAt: number;
  byteCount: number;
}

export function getBackupPath(fileName: string): FilePath {
  return `${BACKUP_DIRECTORY}/${fileName}`;
}

/** "backup-2027-01-09-184203.zip", in Indian time. */
export function formatBackupFileName(kind: BackupKind, createdAt: number): string {
  return `${kind}-${convertToIndiaTime(createdAt).toFormat('yyyy-MM-dd-HHmmss')}.zip`;
}

export function getBackupKind(fileName: string): BackupKind {
  return fileName.startsWith('safety-copy') ? 'safety-copy' : 'backup';
}

/** Returns null unless `fileName` comes from `formatBackupFileName`. */
export function parseBackupTimestamp(fileName: string): number | null {
  const [, date, hour, minute, second] = /-(\d{4}-\d\d-\d\d)-(\d\d)(\d\d)(\d\d)\.zip$/.exec(fileName) ?? [];
  if (!date) return null;
  return parseBusinessDate(date)
    .set({ hour: Number(hour), minute: Number(minute), second: Number(second) })
    .toMillis();
}

/** "47.8", or "0.06" below one megabyte. */
export function formatMegabytes(byteCount: number): string {
  const megabytes = byteCount / 1_000_000;
  return groupDigits(megabytes.toFixed(megabytes < 1 ? 2 : 1));
}
