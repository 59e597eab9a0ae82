import { formatPercent, MAIN_GST_RATES, OTHER_GST_RATES } from '@pos/domain';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../lib/use-disclosure';
import { OptionSheet, SegmentedControl } from '../../ui';

const createRateOption = (rate: number) => ({ value: rate, label: formatPercent(rate) });

/** `value` is null while no rate has been chosen. */
export function GstRateControl({ value, onChange }: { value: number | null; onChange: (rate: number) => void }) {
  const { t } = useTranslation('products');
  const otherRatesSheet = useDisclosure();
  const isOtherRate = value !== null && OTHER_GST_RATES.includes(value);
  return (
    <>
      <SegmentedControl<number | 'other'>
        label={t('gst.rate')}
        options={[
          ...MAIN_GST_RATES.map(createRateOption),
          { value: 'other', label: isOtherRate ? formatPercent(value) : t('gst.other') },
        ]}
        value={isOtherRate ? 'other' : value}
        onChange={(rate) => (rate === 'other' ? otherRatesSheet.open() : onChange(rate))}
      />
      {otherRatesSheet.isOpen && (
        <OptionSheet
          title={t('gst.rate')}
          options={OTHER_GST_RATES.map(createRateOption)}
          value={value ?? undefined}
          onSelect={onChange}
          onClose={otherRatesSheet.close}
        />
      )}
    </>
  );
}
