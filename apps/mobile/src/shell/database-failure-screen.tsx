import { NewerDatabaseError } from '@pos/database';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { ActionBar, Banner, Button, EmptyState, Screen } from '../ui';

export function DatabaseFailureScreen({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  const message = t(error instanceof NewerDatabaseError ? 'databaseFailure.newerVersion' : 'databaseFailure.message');
  const footer = (
    <ActionBar isStacked>
      <Banner tone="success" icon={ShieldCheck} message={t('databaseFailure.nothingErased')} />
      <Button icon={RotateCw} label={t('tryAgain')} onPress={onRetry} />
    </ActionBar>
  );
  return (
    <Screen header={null} footer={footer}>
      <EmptyState icon={DatabaseZap} tone="error" title={t('databaseFailure.title')} message={message} />
    </Screen>
  );
}
