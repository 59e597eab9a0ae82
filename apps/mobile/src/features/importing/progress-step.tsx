import FileUp from 'lucide-react-native/icons/file-up';
import { useTranslation } from 'react-i18next';
import { useAndroidBack } from '../../lib/use-android-back';
import { ActionBar, AppBar, Button, Column, EmptyState, ProgressBar, Screen, Text } from '../../ui';

interface ProgressStepProps {
  title: string;
  fileName: string;
  phase: 'opening' | 'reading' | 'saving';
  fraction: number;
  error?: Error | null;
  onCancel: () => void;
}

export function ProgressStep({ title, fileName, phase, fraction, error, onCancel }: ProgressStepProps) {
  const { t } = useTranslation(['importing', 'common']);
  useAndroidBack(onCancel);
  const footer = (
    <ActionBar error={error}>
      <Button flex={1} variant="tonal" label={t('common:cancel')} onPress={onCancel} />
    </ActionBar>
  );
  return (
    <Screen header={<AppBar title={title} subtitle={fileName} onNavigate={onCancel} />} footer={footer}>
      <EmptyState icon={FileUp} title={t(`progress.${phase}`)} message={t('progress.note')}>
        <Column gap="sm" style={{ alignSelf: 'stretch' }}>
          <Text variant="headline" color="primary" align="center" isNumeric>{`${Math.round(fraction * 100)}%`}</Text>
          <ProgressBar fraction={fraction} label={t(`progress.${phase}`)} />
        </Column>
      </EmptyState>
    </Screen>
  );
}
