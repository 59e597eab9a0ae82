import { formatPercent, formatRupees, formatStock, getUnitLabel, type ProductChange } from '@pos/domain';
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
  const { t } = useTranslation(['products', 'lineItems']);
  const language = useLanguage();
  const chargesGst = useShop().registration === 'regular';
  const { salePricePaise, gstRateBasisPoints } = fields;
  const unitSuffix = fields.isLoose ? `/${getUnitLabel(fields.unit, language)}` : '';

  function formatGst(basisPoints: number) {
    const rateText = formatPercent(basisPoints);
    return basisPoints > 0 && !fields.taxInclusive ? t('lineItems:gstExtra', { rateText }) : `GST ${rateText}`;
  }

  const details = [
    salePricePaise === null
      ? t('noPrice')
      : formatChange(previous?.salePricePaise, salePricePaise, formatRupees) + unitSuffix,
    chargesGst && gstRateBasisPoints !== null && formatGst(gstRateBasisPoints),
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
