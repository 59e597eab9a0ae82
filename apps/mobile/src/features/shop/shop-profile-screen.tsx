import { updateShopProfile } from '@pos/database';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCommand, useShop } from '../../data';
import { EditorScreen, Text, useSnackbar, useZodForm } from '../../ui';
import { PermissionGate } from '../lock';
import { ShopFields } from './shop-fields';
import { getShopFormValues, shopFormSchema } from './shop-form';

function ShopProfileForm() {
  const { t } = useTranslation('shop');
  const { showSuccess } = useSnackbar();
  const form = useZodForm(shopFormSchema, getShopFormValues(useShop()));
  const { isDirty } = useFormState({ control: form.control });
  const save = useCommand(updateShopProfile, { isErrorInline: true, onSuccess: () => showSuccess(t('saved')) });

  return (
    <EditorScreen title={t('title')} hasUnsavedChanges={isDirty} command={save} onSave={form.handleSubmit(save.run)}>
      <Text color="onSurfaceVariant">{t('editHint')}</Text>
      <ShopFields form={form} />
    </EditorScreen>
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
