import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../data';
import { Banner, Button, ErrorBanner } from '../../ui';
import { MessagingUnavailableError } from './open-message';

export function MissingPhoneBanner({ party }: { party: { id: string; name: string } }) {
  const { t } = useTranslation('sharing');
  const addButton = usePermission('manageParties') && (
    <Button variant="text" label={t('addPhone')} onPress={() => router.push(`/party/edit/${party.id}`)} />
  );
  return (
    <Banner
      tone="neutral"
      icon={PhoneOff}
      message={t('missingPhone', { partyName: party.name })}
      trailing={addButton}
    />
  );
}

/** Says why the message did not open, or that it will open as an SMS. */
export function MessageNotice({ isSmsFallback, error }: { isSmsFallback: boolean; error: Error | null }) {
  const { t } = useTranslation('sharing');
  if (error instanceof MessagingUnavailableError)
    return <Banner tone="error" icon={CircleAlert} message={t(`unavailable.${error.channel}`)} />;
  if (error) return <ErrorBanner error={error} />;
  return isSmsFallback && <Banner tone="warning" icon={Info} message={t('smsFallback')} />;
}
