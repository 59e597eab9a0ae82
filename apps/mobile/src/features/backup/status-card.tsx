import { findRecentExternalCopy, getBackupKind, isBackupWritten, type BackupLogEntry } from '@pos/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FolderDown from 'lucide-react-native/icons/folder-down';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../data';
import { Banner, Button, Card, Column, ErrorBanner, IconTile, Row, Text } from '../../ui';
import { useBackupText } from '../backup-files';
import { findLocalFailureReason, useBackupAction, useShopBackupLog } from './use-backup-state';
import { useDriveConnection } from './use-drive-connection';
import { useExportBackup } from './use-export-backup';

/** Says what the latest backup still needs, and offers it. */
function NextStep({ backup, hasExternalCopy }: { backup: BackupLogEntry; hasExternalCopy: boolean }) {
  const { t } = useTranslation(['backup', 'errors', 'backupFiles']);
  const { email, connect } = useDriveConnection();
  const backupAction = useBackupAction();
  const { saveCopy, isPending } = useExportBackup();

  if (backup.failureReason && email) {
    return (
      <>
        <Banner
          tone="warning"
          icon={CloudAlert}
          title={t('status.driveFailed')}
          message={t(`errors:${backup.failureReason}`)}
        />
        <ErrorBanner error={connect.error} />
        {backup.failureReason === 'driveSignInRequired' && (
          <Button
            variant="tonal"
            isCompact
            label={t('backupFiles:signInAgain')}
            isLoading={connect.isPending}
            onPress={() => connect.run()}
          />
        )}
        <Button
          variant="tonal"
          isCompact
          icon={CloudUpload}
          label={t('log.upload')}
          onPress={() => backupAction.run(backup)}
        />
      </>
    );
  }
  if (hasExternalCopy) return null;
  return (
    <>
      <Banner tone="warning" icon={Smartphone} message={t('status.phoneOnly')} />
      <Button
        variant="tonal"
        isCompact
        icon={FolderDown}
        label={t('log.saveCopy')}
        isLoading={isPending}
        onPress={() => saveCopy(backup.fileName)}
      />
    </>
  );
}

export function StatusCard() {
  const { t } = useTranslation(['backup', 'errors']);
  const { formatBackupTime, formatSize } = useBackupText();
  const log = useShopBackupLog();
  const hasExternalCopy = findRecentExternalCopy(log, useToday()) !== undefined;
  const backup = log.find((entry) => isBackupWritten(entry) && getBackupKind(entry.fileName) === 'backup');
  const failureReason = findLocalFailureReason(log);
  return (
    <Card padding="lg" gap="md">
      <Row gap="md">
        <IconTile
          size={48}
          icon={hasExternalCopy ? ShieldCheck : ShieldAlert}
          tone={hasExternalCopy ? 'success' : 'warning'}
        />
        <Column flex={1} gap="xxs">
          <Text role="heading" variant="bodyLarge">
            {t(backup ? 'status.last' : 'status.none')}
          </Text>
          <Text variant="bodySmall" color="onSurfaceVariant">
            {backup ? `${formatBackupTime(backup.createdAt)} · ${formatSize(backup.byteCount)}` : t('status.noneHint')}
          </Text>
        </Column>
      </Row>
      {failureReason && (
        <Banner tone="error" icon={CircleAlert} title={t('status.failed')} message={t(`errors:${failureReason}`)} />
      )}
      {backup && <NextStep backup={backup} hasExternalCopy={hasExternalCopy} />}
    </Card>
  );
}
