import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import { useTranslation } from 'react-i18next';
import { Banner, ErrorBanner } from '../../ui';
import { MessagingUnavailableError } from './open-message';

export function MissingPhoneBanner({ partyName }: { partyName: string }) {
  const { t } = useTranslation('sharing');
  return <Banner tone="neutral" icon={PhoneOff} message={t('missingPhone', { partyName })} />;
}

/** Says why the message did not open, or that it will open as an SMS. */
export function MessageNotice({ isSmsFallback, error }: { isSmsFallback: boolean; error: Error | null }) {
  const { t } = useTranslation('sharing');
  if (error instanceof MessagingUnavailableError)
    return <Banner tone="error" icon={CircleAlert} message={t(`unavailable.${error.channel}`)} />;
  if (error) return <ErrorBanner error={error} />;
  return isSmsFallback && <Banner tone="warning" icon={Info} message={t('smsFallback')} />;
}
