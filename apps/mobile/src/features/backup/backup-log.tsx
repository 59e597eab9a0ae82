import { BACKUP_LOG_SETTING } from '@pos/database';
import { isBackupUploaded, isBackupWritten, type BackupLogEntry } from '@pos/domain';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FolderDown from 'lucide-react-native/icons/folder-down';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetting } from '../../data';
import { Column, MenuSheet, RowCard, SectionTitle } from '../../ui';
import { useDriveEmail, useLocalBackups, useBackupText } from '../backup-files';
import { LogRow } from './log-row';
import { useBackupAction } from './use-backup-state';
import { useExportBackup } from './use-export-backup';

/** Lists the backups that are still on this phone, and the attempts that failed. */
export function BackupLog({ onRestore }: { onRestore: (fileName: string) => void }) {
  const { t } = useTranslation('backup');
  const { formatBackupTime } = useBackupText();
  const hasDrive = Boolean(useDriveEmail().data);
  const backupAction = useBackupAction();
  const { saveCopy, shareBackup } = useExportBackup();
  const [selectedEntry, setSelectedEntry] = useState<BackupLogEntry | null>(null);
  const localFileNames = new Set(useLocalBackups().data?.map((file) => file.fileName));
  const entries = useSetting(BACKUP_LOG_SETTING).filter(
    (entry) => !isBackupWritten(entry) || localFileNames.has(entry.fileName),
  );
  if (entries.length === 0) return null;

  function listMenuItems(entry: BackupLogEntry) {
    const { fileName } = entry;
    const canUpload = hasDrive && !isBackupUploaded(entry);
    return [
      { icon: RotateCcwClock, label: t('log.restore'), onPress: () => onRestore(fileName) },
      {
        icon: FolderDown,
        label: t('log.saveCopy'),
        description: t('log.saveCopyHint'),
        onPress: () => saveCopy(fileName),
      },
      { icon: Share2, label: t('log.share'), description: t('log.shareHint'), onPress: () => shareBackup(fileName) },
      canUpload && { icon: CloudUpload, label: t('log.upload'), onPress: () => backupAction.run(entry) },
    ];
  }

  return (
    <Column gap="sm">
      <SectionTitle title={t('log.title')} />
      <RowCard>
        {entries.map((entry) => (
          <LogRow
            key={entry.fileName}
            entry={entry}
            onPress={isBackupWritten(entry) ? () => setSelectedEntry(entry) : undefined}
          />
        ))}
      </RowCard>
      {selectedEntry && (
        <MenuSheet
          title={formatBackupTime(selectedEntry.createdAt)}
          items={listMenuItems(selectedEntry)}
          onClose={() => setSelectedEntry(null)}
        />
      )}
    </Column>
  );
}
