import { updateStaff } from '@pos/database';
import { nameSchema, type Staff } from '@pos/domain';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useCommand } from '../../data';
import { BottomSheet, Button, FormTextField, useZodForm } from '../../ui';

const nameFormSchema = z.object({ name: nameSchema });

export function RenameStaffSheet({ staff, onClose }: { staff: Staff; onClose: () => void }) {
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
      <FormTextField control={control} name="name" label={t('name')} kind="name" autoFocus onSubmit={submitForm} />
    </BottomSheet>
  );
}
