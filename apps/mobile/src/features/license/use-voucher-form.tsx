import { redeemVoucher } from '@pos/database';
import { codeSchema, getErrorDetails } from '@pos/domain';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useCommand } from '../../data';
import { useDisclosure } from '../../lib/use-disclosure';
import { Banner, Button, ErrorBanner, FormTextField, useSnackbar, useZodForm } from '../../ui';
import { SignInSheet } from '../account';

const formSchema = z.object({ code: codeSchema });

/** Returns the parts of the voucher form. When the owner is not signed in, redeeming asks for that and continues. */
export function useVoucherForm(onRedeemed?: () => void) {
  const { t } = useTranslation('license');
  const { showSuccess } = useSnackbar();
  const signIn = useDisclosure();
  const { control, handleSubmit, reset } = useZodForm(formSchema, { code: '' });
  const redemption = useCommand(redeemVoucher, {
    isErrorInline: true,
    onError(error) {
      if (getErrorDetails(error, 'unauthorized')) signIn.open();
    },
    onSuccess() {
      reset();
      showSuccess(t('redeemed'));
      onRedeemed?.();
    },
  });
  const submitForm = handleSubmit(redemption.run);

  return {
    fields: (
      <>
        <FormTextField
          control={control}
          name="code"
          label={t('voucherCode')}
          hint={t('voucherHint')}
          kind="code"
          onSubmit={submitForm}
        />
        {getErrorDetails(redemption.error, 'serverUnreachable') ? (
          <Banner tone="warning" icon={CloudOff} title={t('tryAgainOnline')} message={t('offlineHint')} />
        ) : (
          !getErrorDetails(redemption.error, 'unauthorized') && <ErrorBanner error={redemption.error} />
        )}
      </>
    ),
    redeemButton: <Button label={t('redeem')} isLoading={redemption.isPending} onPress={submitForm} />,
    signInSheet: signIn.isOpen && <SignInSheet onSignedIn={submitForm} onClose={signIn.close} />,
  };
}
