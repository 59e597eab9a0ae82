import { backupLogEntrySchema, isBackupWritten, type BackupFile, type BackupLogEntry } from '@pos/domain';
import { z } from 'zod';
import type { Database, Transaction } from '../database.ts';
import { defineSetting, readSetting, writeSetting } from '../settings/index.ts';

const MAX_ENTRY_COUNT = 30;

/** This phone's backups, from the last one made. */
export const BACKUP_LOG_SETTING = defineSetting('backupLog', z.array(backupLogEntrySchema), []);

export function createLogEntry(file: BackupFile, shopId: string): BackupLogEntry {
  return { ...file, shopId, target: 'local', failureReason: null, isExported: false };
}

/** A failure that repeats replaces the previous one, so that retries cannot push the good backups out of the log. */
export async function appendLogEntry(transaction: Transaction, newEntry: BackupLogEntry): Promise<void> {
  const log = await readSetting(transaction.executor, BACKUP_LOG_SETTING);
  const otherEntries = log.filter((entry, index) => {
    const isRepeatedFailure = index === 0 && !isBackupWritten(entry) && entry.failureReason === newEntry.failureReason;
    return !isRepeatedFailure && entry.fileName !== newEntry.fileName;
  });
  await writeSetting(transaction, BACKUP_LOG_SETTING, [newEntry, ...otherEntries].slice(0, MAX_ENTRY_COUNT));
  transaction.publishChange('backups');
}

export function updateLogEntry(database: Database, fileName: string, changes: Partial<BackupLogEntry>): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const log = await readSetting(transaction.executor, BACKUP_LOG_SETTING);
    const updatedLog = log.map((entry) => (entry.fileName === fileName ? { ...entry, ...changes } : entry));
    await writeSetting(transaction, BACKUP_LOG_SETTING, updatedLog);
  });
}
