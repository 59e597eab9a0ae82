import { changePin, resetStaffPin } from '@pos/database';
import { pinTextSchema, type Staff } from '@pos/domain';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useCommand, useCurrentStaff } from '../../../data';
import { BottomSheet, Button, FormTextField, useSnackbar, useZodForm } from '../../../ui';
import { EMPTY_NEW_PIN, NewPinFields, newPinFormSchema } from '../new-pin-fields';

/** Asks for the current PIN only when `staff` is the one who is signed in. */
export function ChangePinSheet({ staff, onClose }: { staff: Staff; onClose: () => void }) {
  const { t } = useTranslation('lock');
  const { showSuccess } = useSnackbar();
  const isOwnPin = useCurrentStaff().id === staff.id;
  const formSchema = newPinFormSchema.safeExtend({ currentPin: isOwnPin ? pinTextSchema : z.string() });
  const { control, handleSubmit } = useZodForm(formSchema, { ...EMPTY_NEW_PIN, currentPin: '' });
  const { isDirty } = useFormState({ control });
  const save = useCommand(
    (context, input: z.output<typeof formSchema>) =>
      isOwnPin ? changePin(context, input) : resetStaffPin(context, { staffId: staff.id, pin: input.pin }),
    {
      isErrorInline: true,
      onSuccess() {
        onClose();
        showSuccess(t('pinChanged'));
      },
    },
  );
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
      {isOwnPin && <FormTextField control={control} name="currentPin" label={t('currentPin')} kind="pin" />}
      <NewPinFields control={control} onSubmit={submitForm} />
    </BottomSheet>
  );
}
