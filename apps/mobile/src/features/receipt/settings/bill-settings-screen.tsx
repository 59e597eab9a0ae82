import { BILL_LANGUAGE_SETTING, billSettingsSchema, saveBillSettings } from '@pos/database';
import { router } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCommand, useSetting, useShop } from '../../../data';
import { LANGUAGE_OPTIONS } from '../../../i18n/use-language';
import {
  EditorScreen,
  FormHeading,
  FormSelectField,
  FormTextField,
  ListRow,
  Text,
  useFormField,
  useSnackbar,
  useZodForm,
} from '../../../ui';
import { PermissionGate } from '../../lock';
import { LogoField } from './logo-field';

function BillSettingsForm() {
  const { t } = useTranslation('receipt');
  const { showSuccess } = useSnackbar();
  const { logo, bankDetails, terms } = useShop();
  const language = useSetting(BILL_LANGUAGE_SETTING);
  const { control, handleSubmit } = useZodForm(billSettingsSchema, { language, logo, bankDetails, terms });
  const logoField = useFormField({ control, name: 'logo' });
  const { isDirty } = useFormState({ control });
  const save = useCommand(saveBillSettings, {
    isErrorInline: true,
    onSuccess: () => showSuccess(t('settings.saved')),
  });

  return (
    <EditorScreen
      title={t('settings.title')}
      hasUnsavedChanges={isDirty}
      command={save}
      onSave={handleSubmit(save.run)}
    >
      <FormSelectField
        control={control}
        name="language"
        label={t('settings.language')}
        options={[{ value: null, label: t('settings.appLanguage') }, ...LANGUAGE_OPTIONS]}
      />
      <FormHeading title={t('settings.a4Heading')} />
      <Text color="onSurfaceVariant">{t('settings.a4Hint')}</Text>
      <LogoField logo={logoField.value} onChange={logoField.onChange} />
      <FormTextField
        control={control}
        name="bankDetails"
        kind="paragraph"
        label={t('settings.bankDetails')}
        hint={t('settings.bankDetailsHint')}
      />
      <FormTextField
        control={control}
        name="terms"
        kind="paragraph"
        label={t('settings.terms')}
        hint={t('settings.termsHint')}
      />
    </EditorScreen>
  );
}

export function BillSettingsScreen() {
  const { t } = useTranslation('receipt');
  return (
    <PermissionGate permission="changeSettings" screenTitle={t('settings.title')}>
      <BillSettingsForm />
    </PermissionGate>
  );
}

export function BillSettingsRow() {
  const { t } = useTranslation('receipt');
  return (
    <ListRow
      icon={ReceiptText}
      title={t('settings.title')}
      hasChevron
      onPress={() => router.navigate('/settings/bill')}
    />
  );
}
