import { createStaff } from '@pos/database';
import { nameSchema } from '@pos/domain';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCommand, useNewId } from '../../data';
import { EditorScreen, FormTextField, useSnackbar, useZodForm } from '../../ui';
import { EMPTY_NEW_PIN, NewPinFields, newPinFormSchema, PermissionGate } from '../lock';
import { RoleFields, type RoleSelection } from './role-fields';

const formSchema = newPinFormSchema.safeExtend({ name: nameSchema });

function NewStaffForm() {
  const { t } = useTranslation('staff');
  const { showSuccess } = useSnackbar();
  const id = useNewId();
  const [selection, setSelection] = useState<RoleSelection>({ role: 'cashier', customPermissions: [] });
  const { control, handleSubmit } = useZodForm(formSchema, { ...EMPTY_NEW_PIN, name: '' });
  const { isDirty } = useFormState({ control });
  const save = useCommand(createStaff, {
    isErrorInline: true,
    onSuccess: ({ name }) => showSuccess(t('added', { name })),
  });

  return (
    <EditorScreen
      title={t('add')}
      hasUnsavedChanges={isDirty || selection.role === 'custom'}
      command={save}
      onSave={handleSubmit(({ name, pin }) => save.run({ id, name, pin, ...selection }))}
    >
      <FormTextField control={control} name="name" label={t('name')} kind="name" />
      <NewPinFields control={control} />
      <RoleFields value={selection} onChange={setSelection} />
    </EditorScreen>
  );
}

export function NewStaffScreen() {
  const { t } = useTranslation('staff');
  return (
    <PermissionGate permission="administerShop" screenTitle={t('title')}>
      <NewStaffForm />
    </PermissionGate>
  );
}
