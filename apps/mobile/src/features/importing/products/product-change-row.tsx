import { formatPercent, formatRupees, formatStock, type ProductChange } from '@pos/domain';
import { useTranslation } from 'react-i18next';
import { useShop } from '../../../data';
import { useLanguage } from '../../../i18n/use-language';
import { ListRow } from '../../../ui';
import { ItemName } from '../../products';
import { ChangeBadge } from '../change-badge';

/** "₹40 → ₹45" for a value that changes, else "₹45". */
function formatChange(previousValue: number | null | undefined, value: number, formatValue: (value: number) => string) {
  return [...new Set([previousValue ?? value, value])].map(formatValue).join(' → ');
}

export function ProductChangeRow({ change: { previous, fields, stockMilli } }: { change: ProductChange }) {
  const { t } = useTranslation('products');
  const language = useLanguage();
  const chargesGst = useShop().registration === 'regular';
  const { salePricePaise, gstRateBasisPoints } = fields;
  const details = [
    salePricePaise === null ? t('noPrice') : formatChange(previous?.salePricePaise, salePricePaise, formatRupees),
    chargesGst && gstRateBasisPoints !== null && `GST ${formatPercent(gstRateBasisPoints)}`,
    stockMilli !== null &&
      formatChange(previous?.stockMilli, stockMilli, (value) => formatStock(value, fields, language)),
    fields.barcode,
  ];
  return (
    <ListRow
      title={<ItemName item={fields} />}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={<ChangeBadge isNew={!previous} />}
    />
  );
}
