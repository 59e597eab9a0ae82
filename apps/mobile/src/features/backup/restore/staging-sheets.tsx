import FileX from 'lucide-react-native/icons/file-x';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../../i18n/use-error-message';
import { Banner, BottomSheet, Button, Column, MessageSheet, ProgressBar } from '../../../ui';
import { StepRow } from '../step-row';
import { useBackupText } from '../use-backup-text';

export interface DownloadProgress {
  receivedByteCount: number;
  byteCount: number;
}

export function StagingSheet({ download, onClose }: { download: DownloadProgress | null; onClose: () => void }) {
  const { t } = useTranslation(['backup', 'common']);
  const { formatTransfer } = useBackupText();
  const isDownloading = download !== null && download.receivedByteCount < download.byteCount;
  return (
    <BottomSheet
      title={t('restore.opening')}
      subtitle={download ? formatTransfer(download.receivedByteCount, download.byteCount) : undefined}
      footer={<Button variant="tonal" label={t('common:cancel')} onPress={onClose} />}
      hasUnsavedChanges
      onClose={onClose}
    >
      {download && (
        <ProgressBar fraction={download.receivedByteCount / download.byteCount} label={t('restore.downloading')} />
      )}
      <Column gap="sm">
        {download && <StepRow label={t('restore.downloading')} state={isDownloading ? 'running' : 'done'} />}
        <StepRow label={t('restore.checking')} state={isDownloading ? 'waiting' : 'running'} />
      </Column>
    </BottomSheet>
  );
}

export function StagingFailureSheet({ error, onClose }: { error: unknown; onClose: () => void }) {
  const { t } = useTranslation('backup');
  const getErrorMessage = useErrorMessage();
  return (
    <MessageSheet
      icon={FileX}
      tone="error"
      title={t('restore.refused')}
      message={getErrorMessage(error)}
      footer={<Button label={t('restore.chooseAgain')} onPress={onClose} />}
      onClose={onClose}
    >
      <Banner tone="success" icon={ShieldCheck} message={t('restore.nothingChanged')} />
    </MessageSheet>
  );
}
