import { formatRupees, formatStock, isBulkLine, type LineRemainder, type Unit } from '@pos/domain';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n/use-language';

export interface NoteLineProps {
  remainder: LineRemainder;
  stockUnit: Unit;
  /** Whether `value` is in paise, and not in thousandths of `stockUnit`. */
  isAmount: boolean;
  value: number;
  onChange: (value: number) => void;
}

/** Returns the largest value of the line, with the words for it, for `value`, and for a value above it. */
export function useNoteLine({
  remainder: { line, quantityMilli, totalPaise },
  stockUnit,
  isAmount,
  value,
}: NoteLineProps) {
  const { t } = useTranslation(['documentEditor', 'errors']);
  const language = useLanguage();
  const { name: itemName, unit, conversionFactor } = line;
  const units = {
    unit: stockUnit,
    bulkUnit: isBulkLine(line) ? { unit, conversionFactor, salePricePaise: null } : null,
  };
  const formatValue = (number: number) => (isAmount ? formatRupees(number) : formatStock(number, units, language));
  const maxValue = isAmount ? totalPaise : quantityMilli;
  return {
    maxValue,
    valueText: formatValue(value),
    remainingText: t('note.remaining', { valueText: formatValue(maxValue) }),
    excessText: isAmount
      ? t('errors:creditExceedsAmount', { itemName, remainingPaise: totalPaise })
      : t('errors:returnExceedsQuantity', { itemName, remainingMilli: quantityMilli }),
  };
}
