import { ACCOUNT_SETTING, linkAccount } from '@pos/database';
import { useTranslation } from 'react-i18next';
import { useCommand, useSetting } from '../../data';
import { BottomSheet } from '../../ui';
import { SignInForm } from './sign-in-form';

export function SignInSheet({ onSignedIn, onClose }: { onSignedIn: () => void; onClose: () => void }) {
  const { t } = useTranslation('account');
  const account = useSetting(ACCOUNT_SETTING);
  const signIn = useCommand(linkAccount, {
    isErrorInline: true,
    onSuccess() {
      onClose();
      onSignedIn();
    },
  });
  return (
    <BottomSheet title={t('title')} subtitle={t('purpose')} isPersistent onClose={onClose}>
      <SignInForm initialEmail={account?.email} signIn={signIn} />
    </BottomSheet>
  );
}
