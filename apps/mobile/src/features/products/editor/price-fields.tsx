import { calculateUnitPriceAmounts, getSaleGstRate, getUnitLabel, zeroRateTypeSchema } from '@pos/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePermission, useShop } from '../../../data';
import { useLanguage } from '../../../i18n/use-language';
import { FormSelectField, FormTextField, Row, SectionTitle, Text, useFormField } from '../../../ui';
import { GstRateControl } from '../gst-rate-control';
import { TaxInclusiveSwitch } from '../tax-inclusive-switch';
import { optionalPriceTextSchema, type ProductForm } from './product-form';
import { UnitSuffix } from './unit-suffix';

function parsePrice(text: string): number | null {
  return optionalPriceTextSchema.safeParse(text).data ?? null;
}

function ProfitText({ form, amountPaise }: { form: ProductForm; amountPaise: number }) {
  const { t } = useTranslation('products');
  const [unit, isLoose] = useWatch({ control: form.control, name: ['unit', 'isLoose'] });
  const unitLabel = getUnitLabel(unit, useLanguage());
  const isLoss = amountPaise < 0;
  const key = isLoss ? 'editor.loss' : 'editor.profit';
  return (
    <Text variant="bodySmall" weight="600" color={isLoss ? 'error' : 'success'}>
      {t(isLoose ? `${key}PerUnit` : key, { amountPaise: Math.abs(amountPaise), unitLabel })}
    </Text>
  );
}

export function PriceFields({ form, autoFocus }: { form: ProductForm; autoFocus: boolean }) {
  const { control } = form;
  const { t } = useTranslation('products');
  const { registration } = useShop();
  const canViewCosts = usePermission('viewCosts');
  const [salePriceText, purchasePriceText, mrpText, isService, isLoose] = useWatch({
    control,
    name: ['salePricePaise', 'purchasePricePaise', 'mrpPaise', 'isService', 'isLoose'],
  });
  const gstRate = useFormField({ control, name: 'gstRateBasisPoints' });
  const taxInclusive = useFormField({ control, name: 'taxInclusive' });
  const salePricePaise = parsePrice(salePriceText);
  const purchasePricePaise = canViewCosts ? parsePrice(purchasePriceText) : null;
  const price = {
    unitPricePaise: salePricePaise ?? 0,
    gstRateBasisPoints: getSaleGstRate({ gstRateBasisPoints: gstRate.value }, registration),
    taxInclusive: taxInclusive.value,
  };

  function handleMrpChange() {
    // An MRP includes GST, so a product that has one is normally priced the same way.
    if (mrpText === '') taxInclusive.onChange(true);
  }

  return (
    <>
      <Row gap="sm" align="flex-start">
        <FormTextField
          flex={1}
          control={control}
          name="salePricePaise"
          label={t('editor.salePrice')}
          kind="rupees"
          autoFocus={autoFocus}
          trailing={isLoose && <UnitSuffix form={form} isPrice />}
        />
        {!isService && (
          <FormTextField
            flex={1}
            control={control}
            name="mrpPaise"
            label={t('editor.mrp')}
            kind="rupees"
            onValueChange={handleMrpChange}
          />
        )}
      </Row>
      {registration === 'regular' && (
        <>
          <SectionTitle title={t('gst.rate')} />
          <GstRateControl value={gstRate.value} onChange={gstRate.onChange} />
          {gstRate.value === 0 && (
            <FormSelectField
              control={control}
              name="zeroRateType"
              label={t('gst.zeroRateType')}
              options={zeroRateTypeSchema.options.map((value) => ({ value, label: t(`gst.zeroRateTypes.${value}`) }))}
            />
          )}
          <TaxInclusiveSwitch {...price} onChange={taxInclusive.onChange} />
        </>
      )}
      {canViewCosts && (
        <FormTextField
          control={control}
          name="purchasePricePaise"
          label={t(registration === 'regular' ? 'editor.purchasePriceBeforeGst' : 'editor.purchasePrice')}
          kind="rupees"
          trailing={
            salePricePaise !== null &&
            purchasePricePaise !== null && (
              <ProfitText
                form={form}
                amountPaise={calculateUnitPriceAmounts(price).taxablePaise - purchasePricePaise}
              />
            )
          }
        />
      )}
    </>
  );
}
