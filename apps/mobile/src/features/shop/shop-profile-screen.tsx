import { updateShopProfile } from '@pos/database';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCommand, useShop } from '../../data';
import { ActionBar, AppBar, Button, FormScreen, Text, useDiscardGuard, useSnackbar, useZodForm } from '../../ui';
import { PermissionGate } from '../lock';
import { ShopFields } from './shop-fields';
import { getShopFormValues, shopFormSchema } from './shop-form';

function ShopProfileForm() {
  const { t } = useTranslation(['shop', 'common']);
  const { showSuccess } = useSnackbar();
  const form = useZodForm(shopFormSchema, getShopFormValues(useShop()));
  const { confirmationSheet, leaveScreen } = useDiscardGuard(useFormState({ control: form.control }).isDirty);
  const save = useCommand(updateShopProfile, {
    isErrorInline: true,
    onSuccess() {
      showSuccess(t('saved'));
      leaveScreen();
    },
  });

  const footer = (
    <ActionBar error={save.error}>
      <Button flex={1} label={t('common:save')} isLoading={save.isPending} onPress={form.handleSubmit(save.run)} />
    </ActionBar>
  );
  return (
    <FormScreen header={<AppBar title={t('title')} navigation="close" />} footer={footer}>
      <Text color="onSurfaceVariant">{t('editHint')}</Text>
      <ShopFields form={form} />
      {confirmationSheet}
    </FormScreen>
  );
}

export function ShopProfileScreen() {
  const { t } = useTranslation('shop');
  return (
    <PermissionGate permission="changeSettings" screenTitle={t('title')}>
      <ShopProfileForm />
    </PermissionGate>
  );
}
