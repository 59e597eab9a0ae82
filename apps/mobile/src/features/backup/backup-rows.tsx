import { findRecentExternalCopy, isBackupWritten } from '@pos/domain';
import { router } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../data';
import { IconTile, ListRow, StatusBadge, Text, type IconComponent, type Tone } from '../../ui';
import { GatedRow } from '../lock';
import { useDriveEmail, useBackupText } from '../backup-files';
import { findLocalFailureReason, useBackupProgress, useShopBackupLog } from './use-backup-state';

const openBackupScreen = () => router.navigate('/settings/backup');

function BackupSummary() {
  const { t } = useTranslation('backup');
  const { formatBackupTime } = useBackupText();
  const isRunning = useBackupProgress() !== null;
  const backup = useShopBackupLog().find(isBackupWritten);
  if (isRunning) return <StatusBadge tone="primary" label={t('progress.title')} />;
  if (!backup) return <StatusBadge tone="warning" label={t('status.never')} />;
  return (
    <Text variant="bodySmall" color="onSurfaceVariant" align="right">
      {formatBackupTime(backup.createdAt)}
    </Text>
  );
}

/** The row in More. */
export function BackupSettingsRow() {
  const { t } = useTranslation('backup');
  return (
    <GatedRow
      permission="changeSettings"
      icon={CloudUpload}
      title={t('shortTitle')}
      trailing={<BackupSummary />}
      onPress={openBackupScreen}
    />
  );
}

function useBackupNotice(): { icon: IconComponent; tone: Tone; title: string; subtitle: string } {
  const { t } = useTranslation('backup');
  const { formatBackupTime } = useBackupText();
  const isRunning = useBackupProgress() !== null;
  const hasDrive = Boolean(useDriveEmail().data);
  const log = useShopBackupLog();
  const externalCopy = findRecentExternalCopy(log, useToday());
  const failureReason = findLocalFailureReason(log);

  if (isRunning)
    return { icon: CloudUpload, tone: 'primary', title: t('progress.title'), subtitle: t('progress.hint') };
  if (failureReason && failureReason !== 'backupStopped')
    return { icon: ShieldAlert, tone: 'error', title: t('status.failed'), subtitle: t(`log.reasons.${failureReason}`) };
  if (externalCopy)
    return {
      icon: ShieldCheck,
      tone: 'success',
      title: t('notice.safe'),
      subtitle: formatBackupTime(externalCopy.createdAt),
    };
  return {
    icon: ShieldAlert,
    tone: 'warning',
    title: t('notice.title'),
    subtitle: t(hasDrive ? 'notice.staleHint' : 'notice.hint'),
  };
}

/** The row on Today. It asks for Drive or a saved copy while none is newer than seven days. */
export function BackupNoticeRow() {
  const { icon, tone, ...texts } = useBackupNotice();
  return <ListRow leading={<IconTile icon={icon} tone={tone} />} {...texts} hasChevron onPress={openBackupScreen} />;
}
