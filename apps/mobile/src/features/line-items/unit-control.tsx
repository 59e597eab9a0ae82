import { formatQuantityWithUnit, getUnitLabel, MILLI_PER_UNIT, type Product } from '@pos/domain';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/use-language';
import { SegmentedControl } from '../../ui';

interface UnitControlProps {
  product: Product;
  isBulk: boolean;
  onChange: (isBulk: boolean) => void;
}

/** Chooses between a product's two units. Renders nothing for a product with one. */
export function UnitControl({ product: { unit, bulkUnit }, isBulk, onChange }: UnitControlProps) {
  const { t } = useTranslation('lineItems');
  const language = useLanguage();
  if (!bulkUnit) return null;
  const contentText = formatQuantityWithUnit(bulkUnit.conversionFactor * MILLI_PER_UNIT, unit, language);
  const options = [
    { value: false, label: getUnitLabel(unit, language, 0) },
    { value: true, label: `${getUnitLabel(bulkUnit.unit, language)} (${contentText})` },
  ];
  return <SegmentedControl label={t('unit')} options={options} value={isBulk} onChange={onChange} />;
}
