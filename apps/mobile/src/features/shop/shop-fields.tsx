import { getGstinStateCode, gstinTextSchema, type GstRegistration } from '@pos/domain';
import { useTranslation } from 'react-i18next';
import { FormSelectField, FormTextField, Text, useFormField, type ZodForm } from '../../ui';
import { RegistrationControl } from './registration-control';
import type { shopFormSchema } from './shop-form';
import { useStateOptions } from './use-state-options';

export function ShopFields({ form }: { form: ZodForm<typeof shopFormSchema> }) {
  const { t } = useTranslation('shop');
  const { control, setValue } = form;
  const registration = useFormField({ control, name: 'registration' });

  function handleRegistrationChange(value: GstRegistration) {
    registration.onChange(value);
    if (value === 'unregistered') setValue('gstin', '', { shouldValidate: true });
  }

  function fillStateFromGstin(text: string) {
    const { data: gstin } = gstinTextSchema.safeParse(text);
    if (gstin) setValue('stateCode', getGstinStateCode(gstin), { shouldValidate: true });
  }

  return (
    <>
      <FormTextField control={control} name="name" label={t('name')} kind="name" />
      <FormTextField control={control} name="address" label={t('address')} kind="name" />
      <FormSelectField control={control} name="stateCode" label={t('state')} options={useStateOptions()} />
      <RegistrationControl value={registration.value} onChange={handleRegistrationChange} />
      <Text role="heading" variant="label">
        {t('optionalSection')}
      </Text>
      {registration.value !== 'unregistered' && (
        <FormTextField
          control={control}
          name="gstin"
          label={t('gstin')}
          kind="code"
          onValueChange={fillStateFromGstin}
        />
      )}
      <FormTextField control={control} name="upiId" label={t('upiId')} hint={t('upiIdHint')} kind="email" />
      <FormTextField control={control} name="phone" label={t('phone')} kind="phone" isLast />
    </>
  );
}
