import { countDaysBetween, getBusinessDate, type BusinessDate } from '../dates/index.ts';
import { isBackupUploaded, isBackupWritten, type BackupLogEntry } from './backup-log.ts';

export const BACKUP_SCHEDULES = ['off', 'daily', 'weekly'] as const;
export type BackupSchedule = (typeof BACKUP_SCHEDULES)[number];

const INTERVAL_DAY_COUNTS: Record<BackupSchedule, number> = { off: Infinity, daily: 1, weekly: 7 };
const RETRY_DELAY_MS = 3_600_000;
const MAX_EXTERNAL_COPY_AGE_DAYS = 7;

/** The distance in either direction, so that a backup made under a wrong clock does not stay recent for ever. */
function getAgeInDays(timestamp: number, today: BusinessDate): number {
  return Math.abs(countDaysBetween(getBusinessDate(timestamp), today));
}

interface BackupState {
  schedule: BackupSchedule;
  /** The shop's entries, from the newest. */
  log: readonly BackupLogEntry[];
  shopCreatedAt: number;
}

export function isBackupDue({ schedule, log, shopCreatedAt }: BackupState, timestamp: number): boolean {
  const [lastAttempt] = log;
  const hasJustFailed =
    lastAttempt && !isBackupWritten(lastAttempt) && Math.abs(timestamp - lastAttempt.createdAt) < RETRY_DELAY_MS;
  if (hasJustFailed) return false;

  const lastBackupAt = log.find(isBackupWritten)?.createdAt ?? shopCreatedAt;
  return getAgeInDays(lastBackupAt, getBusinessDate(timestamp)) >= INTERVAL_DAY_COUNTS[schedule];
}

/** Returns the newest backup of the last seven days that would survive an uninstall. */
export function findRecentExternalCopy(
  log: readonly BackupLogEntry[],
  today: BusinessDate,
): BackupLogEntry | undefined {
  return log.find(
    (entry) =>
      (entry.isExported || isBackupUploaded(entry)) &&
      getAgeInDays(entry.createdAt, today) < MAX_EXTERNAL_COPY_AGE_DAYS,
  );
}
