import { resetStaffPin, updateStaff } from '@pos/database';
import { nameSchema, type Staff } from '@pos/domain';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useCommand } from '../../data';
import { BottomSheet, Button, FormTextField, useSnackbar, useZodForm } from '../../ui';
import { EMPTY_NEW_PIN, NewPinFields, newPinFormSchema } from '../lock';

const nameFormSchema = z.object({ name: nameSchema });

interface StaffSheetProps {
  staff: Staff;
  onClose: () => void;
}

export function RenameStaffSheet({ staff, onClose }: StaffSheetProps) {
  const { t } = useTranslation(['staff', 'common']);
  const { control, handleSubmit } = useZodForm(nameFormSchema, { name: staff.name });
  const { isDirty } = useFormState({ control });
  const save = useCommand(updateStaff, { isErrorInline: true, onSuccess: onClose });
  const submitForm = handleSubmit(({ name }) => (name === staff.name ? onClose() : save.run({ id: staff.id, name })));
  return (
    <BottomSheet
      title={t('rename')}
      hasUnsavedChanges={isDirty}
      error={save.error}
      footer={<Button label={t('common:save')} isLoading={save.isPending} onPress={submitForm} />}
      onClose={onClose}
    >
      <FormTextField control={control} name="name" label={t('name')} kind="name" onSubmit={submitForm} />
    </BottomSheet>
  );
}

export function ResetPinSheet({ staff, onClose }: StaffSheetProps) {
  const { t } = useTranslation('lock');
  const { showSuccess } = useSnackbar();
  const { control, handleSubmit } = useZodForm(newPinFormSchema, EMPTY_NEW_PIN);
  const { isDirty } = useFormState({ control });
  const save = useCommand(resetStaffPin, {
    isErrorInline: true,
    onSuccess() {
      onClose();
      showSuccess(t('pinChanged'));
    },
  });
  const submitForm = handleSubmit(({ pin }) => save.run({ staffId: staff.id, pin }));
  return (
    <BottomSheet
      title={t('changePin')}
      subtitle={staff.name}
      hasUnsavedChanges={isDirty}
      error={save.error}
      footer={<Button label={t('savePin')} isLoading={save.isPending} onPress={submitForm} />}
      onClose={onClose}
    >
      <NewPinFields control={control} onSubmit={submitForm} />
    </BottomSheet>
  );
}
