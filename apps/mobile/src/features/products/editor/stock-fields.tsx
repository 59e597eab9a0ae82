import { formatStock } from '@pos/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { ViewStyle } from 'react-native';
import { useLanguage } from '../../../i18n/use-language';
import {
  Column,
  createStyles,
  FormHeading,
  FormTextField,
  RADII,
  Row,
  SPACING,
  Text,
  Touchable,
  useIsNarrowScreen,
} from '../../../ui';
import type { EditedProduct, ProductForm } from './product-form';
import { UnitSuffix } from './unit-suffix';

function StockLink({ product, stockMilli }: { product: EditedProduct; stockMilli: number }) {
  const { t } = useTranslation('products');
  const stockText = formatStock(stockMilli, product, useLanguage());
  return (
    <Touchable
      aria-label={`${t('editor.adjustStock')}, ${t('inStock')} ${stockText}`}
      onPress={() => router.navigate(`/stock/${product.id}`)}
      style={useStyles().link}
    >
      <Column flex={1}>
        <Text variant="caption" color="onSurfaceVariant">
          {t('inStock')}
        </Text>
        <Text variant="bodyLarge" weight="500">
          {stockText}
        </Text>
      </Column>
      <Text variant="label" color="primary" style={{ flexShrink: 0 }}>
        {t('editor.adjustStock')}
      </Text>
    </Touchable>
  );
}

export function StockFields({ form, product }: { form: ProductForm; product: EditedProduct }) {
  const { t } = useTranslation('products');
  const { stockMilli } = product;
  const fieldStyle: ViewStyle = useIsNarrowScreen() ? { width: '100%' } : { flex: 1 };
  const quantityProps = { control: form.control, kind: 'decimal', trailing: <UnitSuffix form={form} /> } as const;
  return (
    <>
      <FormHeading title={t('editor.stockSection')} />
      <Row gap="sm" align="flex-start" style={{ flexWrap: 'wrap' }}>
        <Column style={fieldStyle}>
          {stockMilli === null ? (
            <FormTextField name="openingStockMilli" label={t('editor.openingStock')} {...quantityProps} />
          ) : (
            <StockLink product={product} stockMilli={stockMilli} />
          )}
        </Column>
        <Column style={fieldStyle}>
          <FormTextField name="reorderLevelMilli" label={t('editor.reorderLevel')} {...quantityProps} />
        </Column>
      </Row>
      {stockMilli === null && (
        <Text variant="bodySmall" color="onSurfaceVariant">
          {t('editor.openingStockHint')}
        </Text>
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  link: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
    backgroundColor: colors.background,
  },
}));
