import { getBackupKind, isBackupDue, isBackupUploaded, isBackupWritten, type BackupFile } from '@pos/domain';
import { BehaviorSubject } from 'rxjs';
import { readSetting } from '../settings/index.ts';
import { getShop } from '../shop/queries.ts';
import { createTaskQueue } from '../task-queue.ts';
import { backUpShop, uploadBackup, type BackupContext, type BackupProgress, type JobOptions } from './backup-jobs.ts';
import { BACKUP_LOG_SETTING } from './backup-log.ts';
import { findDriveEmail } from './drive-account.ts';
import { BACKUP_SCHEDULE_SETTING } from './settings.ts';

/** Makes the scheduled backup when it is due. Otherwise it gives a connected Drive the latest backup, or a first one. */
async function runScheduledJob(context: BackupContext, options: JobOptions): Promise<void> {
  const { executor } = context.database;
  const schedule = await readSetting(executor, BACKUP_SCHEDULE_SETTING);
  if (schedule === 'off') return;

  const shop = await getShop(executor);
  const log = (await readSetting(executor, BACKUP_LOG_SETTING)).filter(
    (entry) => entry.shopId === shop.id && getBackupKind(entry.fileName) === 'backup',
  );
  if (isBackupDue({ schedule, log, shopCreatedAt: shop.createdAt }, context.clock.getTimestamp()))
    return backUpShop(context, options);

  if ((await findDriveEmail(context)) === null) return;
  const latestEntry = log.find(isBackupWritten);
  if (log.length === 0) await backUpShop(context, options);
  else if (latestEntry && !isBackupUploaded(latestEntry) && latestEntry.failureReason !== 'backupStopped')
    await uploadBackup(context, latestEntry, options);
}

/** Runs the backup jobs of one open database, one after another. */
export function createBackupRunner(context: BackupContext) {
  const progress = new BehaviorSubject<BackupProgress | null>(null);
  let abortController = new AbortController();
  const enqueueTask = createTaskQueue();

  function enqueueJob(runJob: (options: JobOptions) => Promise<void>): Promise<void> {
    const { signal } = abortController;
    return enqueueTask(() =>
      runJob({ signal, onProgress: (value) => progress.next(value) }).finally(() => progress.next(null)),
    );
  }

  return {
    backUpNow: () => enqueueJob((options) => backUpShop(context, options)),
    backUpIfDue: () => enqueueJob((options) => runScheduledJob(context, options)),
    uploadBackup: (file: BackupFile) => enqueueJob((options) => uploadBackup(context, file, options)),
    /** Makes the running and queued jobs fail with `backupStopped`, and resolves when they have. */
    stopJobs: async () => {
      abortController.abort();
      abortController = new AbortController();
      await enqueueTask(async () => {});
    },
    /** Returns null while no job runs. */
    getProgress: () => progress.value,
    subscribeToProgress: (listener: () => void) => {
      const subscription = progress.subscribe(listener);
      return () => subscription.unsubscribe();
    },
  };
}

export type BackupRunner = ReturnType<typeof createBackupRunner>;
