import { getUnitLabel, type DraftLine, type Product } from '@pos/domain';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/use-language';
import { ProductThumbnail } from '../products';

/** `product` is undefined for a custom item. */
export function LineThumbnail({
  line,
  product,
  size = 56,
}: {
  line: DraftLine;
  product: Product | undefined;
  size?: number;
}) {
  return <ProductThumbnail product={product ?? { ...line, isService: line.kind !== 'goods' }} size={size} />;
}

/** Returns "₹265 each" or "₹160 per kg". */
export function useUnitPriceText({ unit, unitPricePaise }: DraftLine): string {
  const { t } = useTranslation('lineItems');
  const unitLabel = getUnitLabel(unit, useLanguage());
  return unit === 'piece' ? t('pricePerPiece', { unitPricePaise }) : t('pricePerUnit', { unitPricePaise, unitLabel });
}
