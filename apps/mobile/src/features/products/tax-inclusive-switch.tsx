import { calculateUnitPriceAmounts, getTaxPaise } from '@pos/domain';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../ui';

interface TaxInclusiveSwitchProps {
  unitPricePaise: number;
  gstRateBasisPoints: number;
  taxInclusive: boolean;
  onChange: (taxInclusive: boolean) => void;
}

/** "Price includes GST", with what the customer pays. */
export function TaxInclusiveSwitch({ onChange, ...price }: TaxInclusiveSwitchProps) {
  const { t } = useTranslation('products');
  const amounts = calculateUnitPriceAmounts(price);
  const taxPaise = getTaxPaise(amounts);
  const totalText = t('gst.customerPays', { totalPaise: amounts.totalPaise });
  const description =
    taxPaise > 0 ? `${totalText} (${t('gst.breakdown', { taxablePaise: amounts.taxablePaise, taxPaise })})` : totalText;
  return (
    <SwitchRow label={t('gst.includesGst')} description={description} value={price.taxInclusive} onChange={onChange} />
  );
}
