import { ALL_UNITS, getUnitLabel } from '@pos/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n/use-language';
import { FormHeading, FormSelectField, FormSwitchRow, FormTextField, Row } from '../../../ui';
import type { ProductForm } from './product-form';

export function UnitFields({ form: { control, setValue }, tracksStock }: { form: ProductForm; tracksStock: boolean }) {
  const { t } = useTranslation(['products', 'errors']);
  const language = useLanguage();
  const [isService, unit, hasBulkUnit, bulkUnitName] = useWatch({
    control,
    name: ['isService', 'unit', 'hasBulkUnit', 'bulkUnitName'],
  });
  const unitOptions = ALL_UNITS.map((value) => ({ value, label: getUnitLabel(value, language, 0) }));
  const unitLabels = { unitLabel: getUnitLabel(unit, language, 0), bulkLabel: getUnitLabel(bulkUnitName, language) };

  function handleLooseChange(isLoose: boolean) {
    if (isLoose && unit === 'piece' && !tracksStock) setValue('unit', 'kilogram');
  }

  return (
    <>
      <FormHeading title={t('editor.unitSection')} />
      <FormSelectField
        control={control}
        name="unit"
        label={t('editor.unit')}
        options={unitOptions}
        isDisabled={tracksStock}
        hint={tracksStock ? t('errors:stockUnitLocked') : undefined}
      />
      {!isService && (
        <>
          <FormSwitchRow
            control={control}
            name="isLoose"
            label={t('editor.soldLoose')}
            description={t('editor.soldLooseHint')}
            onValueChange={handleLooseChange}
          />
          <FormSwitchRow
            control={control}
            name="hasBulkUnit"
            label={t('editor.hasBulkUnit')}
            description={t('editor.bulkUnitHint')}
          />
        </>
      )}
      {!isService && hasBulkUnit && (
        <>
          <Row gap="sm" align="flex-start">
            <FormSelectField
              flex={1}
              control={control}
              name="bulkUnitName"
              label={t('editor.bulkUnit')}
              options={unitOptions}
            />
            <FormTextField
              flex={1}
              control={control}
              name="conversionFactor"
              label={t('editor.conversionFactor', unitLabels)}
              kind="digits"
            />
          </Row>
          <FormTextField
            control={control}
            name="bulkPricePaise"
            label={t('editor.bulkPrice', unitLabels)}
            hint={t('editor.bulkPriceHint')}
            kind="rupees"
          />
        </>
      )}
    </>
  );
}
