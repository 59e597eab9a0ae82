import type { PinRecoveryInput } from '@pos/database';
import type { Staff } from '@pos/domain';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useAction, useDeviceContext, useSession, type AppContext } from '../../../data';
import { Button, FormTextField, useSnackbar, useZodForm, type TextFieldProps } from '../../../ui';
import { SignInError } from '../../account';
import { EMPTY_NEW_PIN, NewPinFields, newPinFormSchema } from '../new-pin-fields';

interface RecoveryFormProps {
  codeField: Pick<TextFieldProps, 'label' | 'kind' | 'hint'>;
  codeSchema: z.ZodType<string, string>;
  recoverPin: (context: AppContext, input: PinRecoveryInput) => Promise<Staff>;
}

/** Takes a code and the owner's new PIN, and then unlocks the app. */
export function RecoveryForm({ codeField, codeSchema, recoverPin }: RecoveryFormProps) {
  const { t } = useTranslation('lock');
  const { showSuccess } = useSnackbar();
  const deviceContext = useDeviceContext();
  const signIn = useSession((session) => session.signIn);
  const { control, handleSubmit } = useZodForm(newPinFormSchema.safeExtend({ code: codeSchema }), {
    ...EMPTY_NEW_PIN,
    code: '',
  });
  const recovery = useAction((input: PinRecoveryInput) => recoverPin(deviceContext, input), {
    isErrorInline: true,
    onSuccess(owner) {
      signIn(owner.id);
      showSuccess(t('pinChanged'));
    },
  });
  const submitForm = handleSubmit((input) => recovery.run(input));
  return (
    <>
      <FormTextField control={control} name="code" {...codeField} />
      <NewPinFields control={control} onSubmit={submitForm} />
      <SignInError error={recovery.error} />
      <Button label={t('savePin')} isLoading={recovery.isPending} onPress={submitForm} />
    </>
  );
}
