import { getGstinStateCode, gstinTextSchema, type PartyType } from '@pos/domain';
import { useTranslation } from 'react-i18next';
import {
  FormHeading,
  FormSelectField,
  FormSwitchRow,
  FormTextField,
  SegmentedControl,
  useFormField,
  type ZodForm,
} from '../../../ui';
import { useStateOptions } from '../../shop';
import { getBalanceDisplay } from '../balance-display';
import type { partyFormSchema } from './party-form';

export function PartyFormFields({
  form: { control, setValue },
  type,
}: {
  form: ZodForm<typeof partyFormSchema>;
  type: PartyType;
}) {
  const { t } = useTranslation('parties');
  const stateOptions = [{ value: null, label: t('editor.sameState') }, ...useStateOptions()];
  const isAdvance = useFormField({ control, name: 'isAdvance' });
  const directionOptions = [false, true].map((value) => ({
    value,
    label: t(getBalanceDisplay({ type, balancePaise: value ? -1 : 1 }).labelKey),
  }));

  function fillStateFromGstin(text: string) {
    const { data: gstin } = gstinTextSchema.safeParse(text);
    if (gstin) setValue('stateCode', getGstinStateCode(gstin), { shouldValidate: true });
  }

  return (
    <>
      <FormTextField control={control} name="name" label={t('name')} kind="name" />
      <FormTextField control={control} name="phone" label={t('phone')} kind="phone" />
      <FormTextField control={control} name="address" label={t('editor.address')} kind="name" />
      <FormTextField control={control} name="gstin" label={t('gstin')} kind="code" onValueChange={fillStateFromGstin} />
      <FormSelectField control={control} name="stateCode" label={t('editor.state')} options={stateOptions} />

      <FormHeading title={t('editor.account')} />
      <FormTextField
        control={control}
        name="openingBalancePaise"
        label={t('editor.openingBalance')}
        hint={t('editor.openingBalanceHint')}
        isLast={type === 'supplier'}
        kind="rupees"
      />
      <SegmentedControl
        label={t('editor.account')}
        options={directionOptions}
        value={isAdvance.value}
        onChange={isAdvance.onChange}
      />
      {type === 'customer' && (
        <>
          <FormTextField
            control={control}
            name="creditLimitPaise"
            label={t('editor.creditLimit')}
            kind="rupees"
            isLast
          />
          <FormSwitchRow control={control} name="isWholesale" label={t('editor.wholesale')} />
        </>
      )}
    </>
  );
}
