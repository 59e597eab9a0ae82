import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { usePermission, useSession } from '../../data';
import { Banner, Button, MessageSheet } from '../../ui';
import { useVoucherForm } from './use-voucher-form';

function ExpiredLicenseSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('license');
  const canViewReports = usePermission('viewReports');
  const { fields, redeemButton, signInSheet } = useVoucherForm(onClose);

  function openReports() {
    onClose();
    router.navigate('/reports');
  }

  return (
    <>
      <MessageSheet
        icon={KeyRound}
        tone="warning"
        title={t('expiredTitle')}
        message={t('expiredMessage')}
        footer={redeemButton}
        onClose={onClose}
      >
        {fields}
        <Banner tone="success" icon={CircleCheck} message={t('dataIsSafe')} />
        {canViewReports && <Button variant="tonal" label={t('openReports')} onPress={openReports} />}
      </MessageSheet>
      {signInSheet}
    </>
  );
}

/** Opens when a new document is started or saved after the license has ended. */
export function LicensePrompt() {
  const isOpen = useSession((session) => session.isLicensePromptOpen);
  const setOpen = useSession((session) => session.setLicensePromptOpen);
  return isOpen && <ExpiredLicenseSheet onClose={() => setOpen(false)} />;
}
