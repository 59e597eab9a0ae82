import { NewerDatabaseError } from '@pos/database';
import { getErrorDetails } from '@pos/domain';
import { QueryClientProvider } from '@tanstack/react-query';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createQueryClient } from '../data';
import { RestoreScreen } from '../features/restore';
import { useAndroidBack } from '../lib/use-android-back';
import { useDisclosure } from '../lib/use-disclosure';
import { ActionBar, Banner, Button, EmptyState, OverlayHost, Screen, SnackbarProvider } from '../ui';

/** Supplies what the root layout provides only for an open database. */
function StandaloneRestoreScreen({ onBack }: { onBack: () => void }) {
  const [queryClient] = useState(createQueryClient);
  useAndroidBack(onBack);
  return (
    <QueryClientProvider client={queryClient}>
      <SnackbarProvider>
        <OverlayHost>
          <RestoreScreen onBack={onBack} />
        </OverlayHost>
      </SnackbarProvider>
    </QueryClientProvider>
  );
}

export function DatabaseFailureScreen({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation(['common', 'restore']);
  const restoreScreen = useDisclosure();
  if (restoreScreen.isOpen) return <StandaloneRestoreScreen onBack={restoreScreen.close} />;

  const isNewerVersion = error instanceof NewerDatabaseError;
  const isCorrupt = getErrorDetails(error, 'databaseCorrupt') !== null;
  const message = isCorrupt
    ? t('restore:damagedDatabase')
    : t(isNewerVersion ? 'databaseFailure.newerVersion' : 'databaseFailure.message');
  const footer = (
    <ActionBar isStacked>
      <Banner tone="success" icon={ShieldCheck} message={t('databaseFailure.nothingErased')} />
      <Button variant={isCorrupt ? 'tonal' : 'filled'} icon={RotateCw} label={t('tryAgain')} onPress={onRetry} />
      {!isNewerVersion && (
        <Button variant={isCorrupt ? 'filled' : 'tonal'} label={t('restore:title')} onPress={restoreScreen.open} />
      )}
    </ActionBar>
  );
  return (
    <Screen header={null} footer={footer}>
      <EmptyState icon={DatabaseZap} tone="error" title={t('databaseFailure.title')} message={message} />
    </Screen>
  );
}
