import { getUnitLabel, PACK_SIZE_UNITS } from '@pos/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useShop } from '../../../data';
import { useLanguage } from '../../../i18n/use-language';
import { FormHeading, FormSelectField, FormSwitchRow, FormTextField, Row } from '../../../ui';
import { CategoryField } from './category-field';
import type { ProductForm } from './product-form';

export function DetailFields({ form }: { form: ProductForm }) {
  const { t } = useTranslation('products');
  const language = useLanguage();
  const isRegistered = useShop().registration !== 'unregistered';
  const { control } = form;
  const [isLoose, isService] = useWatch({ control, name: ['isLoose', 'isService'] });
  const packUnitOptions = PACK_SIZE_UNITS.map((value) => ({ value, label: getUnitLabel(value, language, 0) }));
  return (
    <>
      <FormHeading title={t('editor.detailsSection')} />
      <CategoryField form={form} />
      {!isLoose && !isService && (
        <Row gap="sm" align="flex-start">
          <FormTextField
            flex={1}
            control={control}
            name="packQuantityMilli"
            label={t('editor.packSize')}
            kind="decimal"
          />
          <FormSelectField
            flex={1}
            control={control}
            name="packUnit"
            label={t('editor.packUnit')}
            options={packUnitOptions}
          />
        </Row>
      )}
      <Row gap="sm" align="flex-start">
        <FormTextField flex={1} control={control} name="sku" label={t('editor.sku')} kind="code" />
        {isRegistered && (
          <FormTextField
            flex={1}
            control={control}
            name="hsn"
            label={t(isService ? 'editor.sac' : 'editor.hsn')}
            kind="digits"
          />
        )}
      </Row>
      <FormTextField
        control={control}
        name="wholesalePricePaise"
        label={t('editor.wholesalePrice')}
        hint={t('editor.wholesalePriceHint')}
        kind="rupees"
        isLast
      />
      <FormSwitchRow
        control={control}
        name="isService"
        label={t('editor.isService')}
        description={t('editor.serviceHint')}
      />
    </>
  );
}
