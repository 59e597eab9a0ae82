import { replaceRecoveryCode } from '@pos/database';
import { generateRandomCode } from '@pos/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand, useDeviceContext } from '../../../data';
import { BottomSheet, Button, FormTextField, useSnackbar, useZodForm } from '../../../ui';
import { RecoveryCodeCard } from '../recovery-code-card';
import { currentPinFormSchema } from './current-pin-form';

/** Shows the new code before it replaces the old one, so that the shop never has a code that nobody saw. */
export function RecoveryCodeSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('lock');
  const { showSuccess } = useSnackbar();
  const { cryptography } = useDeviceContext();
  const [recoveryCode] = useState(() => generateRandomCode(cryptography.getRandomBytes));
  const { control, handleSubmit } = useZodForm(currentPinFormSchema, { currentPin: '' });
  const save = useCommand(replaceRecoveryCode, {
    isErrorInline: true,
    onSuccess() {
      onClose();
      showSuccess(t('newCode.saved'));
    },
  });
  const submitForm = handleSubmit(({ currentPin }) => save.run({ currentPin, recoveryCode }));
  return (
    <BottomSheet
      title={t('newCode.title')}
      subtitle={t('newCode.message')}
      hasUnsavedChanges
      error={save.error}
      footer={<Button label={t('newCode.save')} isLoading={save.isPending} onPress={submitForm} />}
      onClose={onClose}
    >
      <RecoveryCodeCard recoveryCode={recoveryCode} />
      <FormTextField control={control} name="currentPin" label={t('currentPin')} kind="pin" onSubmit={submitForm} />
    </BottomSheet>
  );
}
