import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { ActionBar, Button, EmptyState, Screen } from '../ui';

export function NotFoundScreen() {
  const { t } = useTranslation();
  const footer = (
    <ActionBar>
      <Button flex={1} label={t('backToPos')} onPress={() => router.replace('/')} />
    </ActionBar>
  );
  return (
    <Screen header={null} footer={footer}>
      <EmptyState icon={SearchX} title={t('notFound.title')} message={t('notFound.message')} />
    </Screen>
  );
}
