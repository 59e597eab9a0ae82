import { getErrorDetails } from '@pos/domain';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { Banner, ErrorBanner } from '../../ui';

export function SignInError({ error }: { error: Error | null }) {
  const { t } = useTranslation('account');
  const isUnavailable = getErrorDetails(error, 'serverUnreachable') ?? getErrorDetails(error, 'serverFailure');
  return isUnavailable ? (
    <Banner tone="warning" icon={CloudOff} title={t('unavailable')} message={t('unavailableHint')} />
  ) : (
    <ErrorBanner error={error} />
  );
}
