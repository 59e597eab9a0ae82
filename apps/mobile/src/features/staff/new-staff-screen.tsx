import { createStaff } from '@pos/database';
import { nameSchema } from '@pos/domain';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useCommand, useNewId } from '../../data';
import {
  ActionBar,
  AppBar,
  Button,
  FormScreen,
  FormTextField,
  useDiscardGuard,
  useSnackbar,
  useZodForm,
} from '../../ui';
import { EMPTY_NEW_PIN, NewPinFields, newPinFormSchema, PermissionGate } from '../lock';
import { RoleFields, type RoleSelection } from './role-fields';

const formSchema = newPinFormSchema.safeExtend({ name: nameSchema });

function NewStaffForm() {
  const { t } = useTranslation(['staff', 'common']);
  const { showSuccess } = useSnackbar();
  const id = useNewId();
  const [selection, setSelection] = useState<RoleSelection>({ role: 'cashier', customPermissions: [] });
  const { control, handleSubmit } = useZodForm(formSchema, { ...EMPTY_NEW_PIN, name: '' });
  const { isDirty } = useFormState({ control });
  const { confirmationSheet, leaveScreen } = useDiscardGuard(isDirty || selection.role === 'custom');
  const save = useCommand(createStaff, {
    isErrorInline: true,
    onSuccess({ name }) {
      showSuccess(t('added', { name }));
      leaveScreen();
    },
  });
  const footer = (
    <ActionBar error={save.error}>
      <Button
        flex={1}
        label={t('common:save')}
        isLoading={save.isPending}
        onPress={handleSubmit(({ name, pin }) => save.run({ id, name, pin, ...selection }))}
      />
    </ActionBar>
  );
  return (
    <FormScreen header={<AppBar title={t('add')} navigation="close" />} footer={footer}>
      <FormTextField control={control} name="name" label={t('name')} kind="name" />
      <NewPinFields control={control} onSubmit={() => Keyboard.dismiss()} />
      <RoleFields value={selection} onChange={setSelection} />
      {confirmationSheet}
    </FormScreen>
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
