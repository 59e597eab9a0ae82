import CircleCheck from 'lucide-react-native/icons/circle-check';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../data';
import { Banner, MessageSheet } from '../../ui';

/** Opens when a command is refused with `licenseExpired`. */
export function LicensePrompt() {
  const { t } = useTranslation('license');
  const isOpen = useSession((session) => session.isLicensePromptOpen);
  const setOpen = useSession((session) => session.setLicensePromptOpen);
  if (!isOpen) return null;
  return (
    <MessageSheet
      icon={KeyRound}
      tone="warning"
      title={t('expiredTitle')}
      message={t('expiredMessage')}
      onClose={() => setOpen(false)}
    >
      <Banner tone="success" icon={CircleCheck} message={t('dataIsSafe')} />
    </MessageSheet>
  );
}
