import { router, type ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useBackgroundLock } from '../features/lock';
import { ActionBar, Button, EmptyState, Screen } from '../ui';

/** Replaces a screen that failed to render. The cart is saved after every change, so it is still there. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  // This screen also replaces `LockGate`.
  useBackgroundLock();

  async function returnToPos() {
    router.replace('/');
    await retry();
  }

  const footer = (
    <ActionBar>
      <Button flex={1} label={t('backToPos')} onPress={returnToPos} />
    </ActionBar>
  );
  return (
    <Screen header={null} footer={footer}>
      <EmptyState icon={TriangleAlert} tone="error" title={t('crash.title')} message={t('crash.message')} />
    </Screen>
  );
}
