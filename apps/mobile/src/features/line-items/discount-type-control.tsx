import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../ui';

export type DiscountType = 'percent' | 'amount';

export function DiscountTypeControl(props: { value: DiscountType; onChange: (type: DiscountType) => void }) {
  const { t } = useTranslation('lineItems');
  const options = [
    { value: 'percent', label: t('discountInPercent') },
    { value: 'amount', label: t('discountInRupees') },
  ] as const;
  return <SegmentedControl label={t('discount')} options={options} {...props} />;
}
