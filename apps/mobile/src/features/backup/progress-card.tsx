import type { BackupProgress } from '@pos/database';
import { useTranslation } from 'react-i18next';
import { Card, Column, ProgressBar, Row, StepRow, Text } from '../../ui';
import { useDriveEmail, useBackupText } from '../backup-files';

/** The share of writing an archive that has been done when each step starts. */
const ARCHIVE_FRACTIONS = { copying: 0.05, compressing: 0.3, verifying: 0.8 };
/** The share of the bar that the upload takes. */
const UPLOAD_FRACTION = 0.6;

function getFraction(progress: BackupProgress, hasDrive: boolean): number {
  if (progress.step === 'uploading') return 1 - UPLOAD_FRACTION * (1 - progress.sentByteCount / progress.byteCount);
  return ARCHIVE_FRACTIONS[progress.step] * (hasDrive ? 1 - UPLOAD_FRACTION : 1);
}

export function ProgressCard({ progress }: { progress: BackupProgress }) {
  const { t } = useTranslation('backup');
  const { formatTransfer } = useBackupText();
  const hasDrive = Boolean(useDriveEmail().data);
  const fraction = getFraction(progress, hasDrive);
  const isUploading = progress.step === 'uploading';
  const isPacked = isUploading || progress.step === 'verifying';
  return (
    <Card padding="lg" gap="md">
      <Row gap="md">
        <Column flex={1}>
          <Text role="heading" variant="bodyLarge">
            {t('progress.title')}
          </Text>
          <Text variant="bodySmall" color="onSurfaceVariant" isNumeric>
            {isUploading ? formatTransfer(progress.sentByteCount, progress.byteCount) : t('progress.hint')}
          </Text>
        </Column>
        <Text variant="headline" color="primary" isNumeric>{`${Math.round(fraction * 100)}%`}</Text>
      </Row>
      <ProgressBar fraction={fraction} label={t('progress.title')} />
      <Column gap="xs">
        <StepRow label={t(isPacked ? 'progress.packed' : 'progress.packing')} state={isPacked ? 'done' : 'running'} />
        {isUploading ? (
          <StepRow label={t('progress.verified')} state="done" />
        ) : (
          <StepRow label={t('progress.verifying')} state={isPacked ? 'running' : 'waiting'} />
        )}
        {hasDrive && <StepRow label={t('progress.uploading')} state={isUploading ? 'running' : 'waiting'} />}
      </Column>
    </Card>
  );
}
