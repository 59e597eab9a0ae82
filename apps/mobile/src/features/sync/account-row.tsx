import { unlinkAccount } from '@pos/database';
import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data';
import { useDisclosure } from '../../lib/use-disclosure';
import { ConfirmationSheet, ListRow } from '../../ui';

export function AccountRow({ email }: { email: string }) {
  const { t } = useTranslation('sync');
  const confirmation = useDisclosure();
  const signOut = useCommand(unlinkAccount);
  return (
    <>
      <ListRow icon={LogOut} title={t('backup.signOut')} subtitle={email} hasChevron onPress={confirmation.open} />
      {confirmation.isOpen && (
        <ConfirmationSheet
          icon={LogOut}
          title={t('backup.signOutTitle')}
          message={t('backup.signOutMessage')}
          confirmLabel={t('backup.signOut')}
          cancelLabel={t('backup.staySignedIn')}
          isLoading={signOut.isPending}
          onConfirm={signOut.run}
          onClose={confirmation.close}
        />
      )}
    </>
  );
}
