import FileX from 'lucide-react-native/icons/file-x';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../i18n/use-error-message';
import { Banner, BottomSheet, Button, Column, MessageSheet, ProgressBar, StepRow } from '../../ui';
import { useBackupText } from '../backup-files';

export interface DownloadProgress {
  receivedByteCount: number;
  byteCount: number;
}

export function StagingSheet({ download, onClose }: { download: DownloadProgress | null; onClose: () => void }) {
  const { t } = useTranslation(['restore', 'common']);
  const { formatTransfer } = useBackupText();
  const isDownloading = download !== null && download.receivedByteCount < download.byteCount;
  return (
    <BottomSheet
      title={t('opening')}
      subtitle={download ? formatTransfer(download.receivedByteCount, download.byteCount) : undefined}
      footer={<Button variant="tonal" label={t('common:cancel')} onPress={onClose} />}
      isPersistent
      onClose={onClose}
    >
      {download && <ProgressBar fraction={download.receivedByteCount / download.byteCount} label={t('downloading')} />}
      <Column gap="sm">
        {download && <StepRow label={t('downloading')} state={isDownloading ? 'running' : 'done'} />}
        <StepRow label={t('checking')} state={isDownloading ? 'waiting' : 'running'} />
      </Column>
    </BottomSheet>
  );
}

export function StagingFailureSheet({ error, onClose }: { error: unknown; onClose: () => void }) {
  const { t } = useTranslation('restore');
  const getErrorMessage = useErrorMessage();
  return (
    <MessageSheet
      icon={FileX}
      tone="error"
      title={t('refused')}
      message={getErrorMessage(error)}
      footer={<Button label={t('chooseAgain')} onPress={onClose} />}
      onClose={onClose}
    >
      <Banner tone="success" icon={ShieldCheck} message={t('nothingChanged')} />
    </MessageSheet>
  );
}
