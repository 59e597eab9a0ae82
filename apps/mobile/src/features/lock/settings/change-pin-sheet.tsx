import { changePin } from '@pos/database';
import { pinTextSchema } from '@pos/domain';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCommand, useCurrentStaff } from '../../../data';
import { BottomSheet, Button, FormTextField, useSnackbar, useZodForm } from '../../../ui';
import { EMPTY_NEW_PIN, NewPinFields, newPinFormSchema } from '../new-pin-fields';

const formSchema = newPinFormSchema.safeExtend({ currentPin: pinTextSchema });

/** Changes the signed-in staff member's own PIN. */
export function ChangePinSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('lock');
  const { showSuccess } = useSnackbar();
  const staff = useCurrentStaff();
  const { control, handleSubmit } = useZodForm(formSchema, { ...EMPTY_NEW_PIN, currentPin: '' });
  const { isDirty } = useFormState({ control });
  const save = useCommand(changePin, {
    isErrorInline: true,
    onSuccess() {
      onClose();
      showSuccess(t('pinChanged'));
    },
  });
  const submitForm = handleSubmit((input) => save.run(input));
  return (
    <BottomSheet
      title={t('changePin')}
      subtitle={staff.name}
      hasUnsavedChanges={isDirty}
      error={save.error}
      footer={<Button label={t('savePin')} isLoading={save.isPending} onPress={submitForm} />}
      onClose={onClose}
    >
      <FormTextField control={control} name="currentPin" label={t('currentPin')} kind="pin" />
      <NewPinFields control={control} onSubmit={submitForm} />
    </BottomSheet>
  );
}
