import { getBackupKind, isBackupUploaded, type BackupLogEntry } from '@pos/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import FolderDown from 'lucide-react-native/icons/folder-down';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { IconTile, ListRow, type IconComponent, type Tone } from '../../ui';
import { useBackupText } from '../backup-files';

function useOutcome(entry: BackupLogEntry): { icon: IconComponent; tone: Tone; text: string } {
  const { t } = useTranslation(['backup', 'backupFiles']);
  const sizeText = useBackupText().formatSize(entry.byteCount);
  const { target, failureReason } = entry;

  if (failureReason === 'backupStopped') {
    if (target === 'drive') return { icon: Smartphone, tone: 'neutral', text: t('log.notUploaded') };
    return { icon: CircleAlert, tone: 'neutral', text: t('log.stopped') };
  }
  if (failureReason) {
    const reasonText = t(`log.reasons.${failureReason}`);
    if (target === 'drive')
      return { icon: CloudAlert, tone: 'warning', text: `${t('log.driveFailed')}\n${reasonText}` };
    return { icon: CircleAlert, tone: 'error', text: `${t('log.failed')}\n${reasonText}` };
  }
  if (getBackupKind(entry.fileName) === 'safety-copy')
    return { icon: Undo2, tone: 'primary', text: `${t('backupFiles:safetyCopy')} · ${sizeText}` };
  if (isBackupUploaded(entry))
    return { icon: CloudCheck, tone: 'success', text: `${t('backupFiles:googleDrive')} · ${sizeText}` };
  if (entry.isExported) return { icon: FolderDown, tone: 'success', text: `${t('log.savedCopy')} · ${sizeText}` };
  return { icon: Smartphone, tone: 'neutral', text: `${t('log.thisPhone')} · ${sizeText}` };
}

export function LogRow({ entry, onPress }: { entry: BackupLogEntry; onPress?: () => void }) {
  const { formatBackupTime } = useBackupText();
  const { icon, tone, text } = useOutcome(entry);
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={formatBackupTime(entry.createdAt)}
      subtitle={text}
      subtitleColor={tone === 'warning' || tone === 'error' ? tone : undefined}
      hasChevron={onPress !== undefined}
      onPress={onPress}
    />
  );
}
