import { ALL_UNITS, formatQuantityWithUnit, getUnitLabel } from '@pos/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n/use-language';
import { Column, FormHeading, FormSelectField, FormSwitchRow, FormTextField, RADII, Row, Text } from '../../../ui';
import type { ProductForm } from './product-form';

/** `stockMilli` is null for a product that does not track stock yet. */
export function StockFields({
  form: { control, setValue },
  stockMilli,
}: {
  form: ProductForm;
  stockMilli: number | null;
}) {
  const { t } = useTranslation('products');
  const language = useLanguage();
  const unit = useWatch({ control, name: 'unit' });
  const tracksStock = stockMilli !== null;
  const unitOptions = ALL_UNITS.map((value) => ({ value, label: getUnitLabel(value, language, 0) }));

  function handleLooseChange(isLoose: boolean) {
    if (isLoose && unit === 'piece' && !tracksStock) setValue('unit', 'kilogram');
  }

  return (
    <>
      <FormHeading title={t('editor.stockSection')} />
      <Row gap="sm" align="flex-start">
        {tracksStock ? (
          <Column
            accessible
            flex={1}
            background="background"
            paddingX="md"
            justify="center"
            style={{ minHeight: 56, borderRadius: RADII.control }}
          >
            <Text variant="caption" color="onSurfaceVariant">
              {t('inStock')}
            </Text>
            <Text variant="bodyLarge" weight="500">
              {formatQuantityWithUnit(stockMilli, unit, language)}
            </Text>
          </Column>
        ) : (
          <FormTextField
            flex={1}
            control={control}
            name="openingStockMilli"
            label={t('editor.openingStock')}
            kind="decimal"
          />
        )}
        <FormTextField
          flex={1}
          control={control}
          name="reorderLevelMilli"
          label={t('editor.reorderLevel')}
          kind="decimal"
        />
      </Row>
      {!tracksStock && (
        <Text variant="bodySmall" color="onSurfaceVariant">
          {t('editor.openingStockHint')}
        </Text>
      )}
      <FormSwitchRow
        control={control}
        name="isLoose"
        label={t('editor.soldLoose')}
        description={t('editor.soldLooseHint')}
        onValueChange={handleLooseChange}
      />
      <FormSelectField
        control={control}
        name="unit"
        label={t('editor.unit')}
        options={unitOptions}
        isDisabled={tracksStock}
      />
    </>
  );
}
