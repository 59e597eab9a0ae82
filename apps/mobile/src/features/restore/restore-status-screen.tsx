import type { RestoreStep, StagedBackup } from '@pos/database';
import { getErrorDetails } from '@pos/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../i18n/use-error-message';
import { useAndroidBack } from '../../lib/use-android-back';
import { ActionBar, Banner, Button, Card, EmptyState, Screen, StepRow } from '../../ui';
import { useBackupText } from '../backup-files';

export type RestoreStatus =
  { phase: 'running'; step: RestoreStep } | { phase: 'done' } | { phase: 'failed'; error: unknown };

function RunningScreen({ step }: { step: RestoreStep }) {
  const { t } = useTranslation('restore');
  const isSaving = step === 'savingCurrentData';
  // Android back would leave the app in the middle of the restore.
  useAndroidBack(() => {});
  return (
    <Screen header={null}>
      <EmptyState icon={RotateCcwClock} title={t('restoring.title')} message={t('restoring.message')}>
        <Card padding="lg" gap="sm">
          <StepRow label={t('restoring.savingCurrentData')} state={isSaving ? 'running' : 'done'} />
          <StepRow label={t('restoring.replacingData')} state={isSaving ? 'waiting' : 'running'} />
        </Card>
      </EmptyState>
    </Screen>
  );
}

function FailureScreen({ error, onContinue }: { error: unknown; onContinue: () => void }) {
  const { t } = useTranslation(['restore', 'common']);
  const getErrorMessage = useErrorMessage();
  const message = getErrorDetails(error, 'permissionDenied') ? t('restoring.ownerOnly') : getErrorMessage(error);
  const footer = (
    <ActionBar isStacked>
      <Banner tone="success" icon={ShieldCheck} message={t('nothingChanged')} />
      <Button label={t('common:back')} onPress={onContinue} />
    </ActionBar>
  );
  return (
    <Screen header={null} footer={footer}>
      <EmptyState icon={TriangleAlert} tone="error" title={t('restoring.failed')} message={message} />
    </Screen>
  );
}

interface RestoreStatusScreenProps {
  backup: StagedBackup;
  status: RestoreStatus;
  onContinue: () => void;
}

export function RestoreStatusScreen({ backup, status, onContinue }: RestoreStatusScreenProps) {
  const { t } = useTranslation('restore');
  const { formatBackupTime } = useBackupText();
  if (status.phase === 'running') return <RunningScreen step={status.step} />;
  if (status.phase === 'failed') return <FailureScreen error={status.error} onContinue={onContinue} />;

  const footer = (
    <ActionBar>
      <Button flex={1} label={t('restoring.open')} onPress={onContinue} />
    </ActionBar>
  );
  return (
    <Screen header={null} footer={footer}>
      <EmptyState
        icon={CircleCheck}
        tone="success"
        title={t('restoring.done')}
        message={`${backup.shopName}\n${formatBackupTime(backup.createdAt)}`}
      />
    </Screen>
  );
}
