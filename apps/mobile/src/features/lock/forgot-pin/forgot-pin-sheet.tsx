import { ACCOUNT_SETTING, recoverPinByCode, recoverPinByEmail } from '@pos/database';
import { codeSchema, signInCodeSchema, type Staff } from '@pos/domain';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { useAction, useSetting } from '../../../data';
import { useServices } from '../../../services';
import { Banner, BottomSheet, Button, IconTile, MessageSheet } from '../../../ui';
import { SignInError } from '../../account';
import { getFirstName, useOwnerFirstName } from '../staff-names';
import { RecoveryForm } from './recovery-form';

/** "ow•••@example.com". Anyone who holds the phone can read the lock screen. */
function maskEmail(email: string): string {
  return email.replace(/^(.{1,2}).*@/, '$1•••@');
}

function OwnerRecovery() {
  const { t } = useTranslation(['lock', 'account']);
  const { accountService } = useServices();
  const account = useSetting(ACCOUNT_SETTING);
  const sendCode = useAction((email: string) => accountService.sendSignInCode(email), { isErrorInline: true });

  if (account && sendCode.isSuccess) {
    return (
      <>
        <Banner tone="primary" icon={Mail} message={t('account:codeSent', { email: maskEmail(account.email) })} />
        <RecoveryForm
          key="email"
          codeField={{ label: t('account:code'), kind: 'digits' }}
          codeSchema={signInCodeSchema}
          recoverPin={recoverPinByEmail}
        />
        <Button variant="text" label={t('forgotPin.noEmailArrived')} onPress={sendCode.clearError} />
      </>
    );
  }
  return (
    <>
      <RecoveryForm
        key="recoveryCode"
        codeField={{ label: t('recoveryCode'), kind: 'code', hint: t('forgotPin.codeHint') }}
        codeSchema={codeSchema}
        recoverPin={recoverPinByCode}
      />
      <SignInError error={sendCode.error} />
      {account && (
        <Button
          variant="text"
          icon={Mail}
          label={t('forgotPin.sendEmail', { email: maskEmail(account.email) })}
          isLoading={sendCode.isPending}
          onPress={() => sendCode.run(account.email)}
        />
      )}
    </>
  );
}

export function ForgotPinSheet({ staff, onClose }: { staff: Staff; onClose: () => void }) {
  const { t } = useTranslation('lock');
  const names = { ownerName: useOwnerFirstName(), name: getFirstName(staff.name) };
  if (staff.role !== 'owner') {
    return (
      <MessageSheet
        icon={KeyRound}
        tone="primary"
        title={t('forgotPin.staffTitle', names)}
        message={t('forgotPin.staffMessage', names)}
        footer={<Button label={t('forgotPin.dismiss')} onPress={onClose} />}
        onClose={onClose}
      />
    );
  }
  return (
    <BottomSheet
      title={t('forgotPin.ownerTitle')}
      subtitle={t('forgotPin.ownerMessage')}
      leading={<IconTile icon={KeyRound} size={48} />}
      isPersistent
      onClose={onClose}
    >
      <OwnerRecovery />
    </BottomSheet>
  );
}
