import {
  formatPercent,
  formatRupees,
  formatStock,
  getStockStatus,
  getUnitLabel,
  type StockedProduct,
} from '@pos/domain';
import { useTranslation } from 'react-i18next';
import { useShop } from '../../../data';
import { useLanguage } from '../../../i18n/use-language';
import { ListRow, StatusBadge, Text, type ListRowProps } from '../../../ui';
import { ItemName } from '../item-name';
import { ProductThumbnail } from '../product-thumbnail';

function StockLevel({ product }: { product: StockedProduct }) {
  const { t } = useTranslation('products');
  const language = useLanguage();
  const status = getStockStatus(product);
  if (product.stockMilli === null) return product.isService && <StatusBadge label={t('service')} tone="neutral" />;
  // "3 cartons + 5 pcs" on one line would leave no width for the name.
  const stockText = formatStock(product.stockMilli, product, language).replace(' + ', '\n+ ');
  const [firstNumber, ...otherWords] = stockText.split(' ');
  return (
    <>
      <Text variant="bodyLarge" align="right" isNumeric>
        {firstNumber}
        <Text variant="bodySmall" color="onSurfaceVariant">{` ${otherWords.join(' ')}`}</Text>
      </Text>
      {status === 'low' && <StatusBadge label={t('stockStatuses.low')} tone="warning" />}
      {status === 'outOfStock' && <StatusBadge label={t('stockStatuses.outOfStock')} tone="error" />}
    </>
  );
}

export function ProductRow({
  product,
  ...rowProps
}: { product: StockedProduct } & Pick<ListRowProps, 'onPress' | 'trailing' | 'isSelected'>) {
  const { t } = useTranslation('products');
  const language = useLanguage();
  const chargesGst = useShop().registration === 'regular';
  const { salePricePaise, gstRateBasisPoints } = product;
  const unitSuffix = product.isLoose ? `/${getUnitLabel(product.unit, language)}` : '';
  const gstText = gstRateBasisPoints === null ? t('noGstRate') : `GST ${formatPercent(gstRateBasisPoints)}`;
  const subtitle = (
    <Text variant="bodySmall" weight="600">
      {salePricePaise === null ? t('noPrice') : formatRupees(salePricePaise) + unitSuffix}
      {chargesGst && <Text variant="bodySmall" color="onSurfaceVariant">{` · ${gstText}`}</Text>}
    </Text>
  );
  return (
    <ListRow
      leading={<ProductThumbnail product={product} />}
      title={<ItemName item={product} />}
      subtitle={subtitle}
      trailing={<StockLevel product={product} />}
      {...rowProps}
    />
  );
}
