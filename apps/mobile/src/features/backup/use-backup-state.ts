import { BACKUP_LOG_SETTING, type BackupProgress } from '@pos/database';
import { getFailureReason, type BackupFile, type BackupLogEntry } from '@pos/domain';
import { useNavigation } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction, useConnection, useSetting, useShop } from '../../data';
import { useSnackbar } from '../../ui';

/** These can also prevent the log entry, from which the status card takes every other failure. */
const UNLOGGED_FAILURE_REASONS = ['storageFull', 'databaseCorrupt', 'unexpected'];

/** Returns null while no backup runs. */
export function useBackupProgress(): BackupProgress | null {
  const { backupRunner } = useConnection();
  return useSyncExternalStore(backupRunner.subscribeToProgress, backupRunner.getProgress);
}

/** The log without the entries of a shop that a restore has replaced. */
export function useShopBackupLog(): BackupLogEntry[] {
  const shop = useShop();
  return useSetting(BACKUP_LOG_SETTING).filter((entry) => entry.shopId === shop.id);
}

/** Returns why the latest attempt wrote no file, or null when it wrote one. */
export function findLocalFailureReason([latestEntry]: BackupLogEntry[]) {
  return latestEntry?.target === 'local' ? latestEntry.failureReason : null;
}

/** Makes a new backup, or uploads the given one. */
export function useBackupAction() {
  const { t } = useTranslation('backup');
  const { showSuccess, showError } = useSnackbar();
  const navigation = useNavigation();
  const { backupRunner } = useConnection();
  return useAction((file: BackupFile | null) => (file ? backupRunner.uploadBackup(file) : backupRunner.backUpNow()), {
    isErrorInline: true,
    onSuccess: () => showSuccess(t('backedUp')),
    onError(error) {
      const reason = getFailureReason(error);
      const isShownOnScreen = navigation.isFocused() && !UNLOGGED_FAILURE_REASONS.includes(reason);
      if (reason !== 'backupStopped' && !isShownOnScreen) showError(error);
    },
  });
}
