import type { DateRange } from '@pos/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../data';
import { useLanguage } from '../../i18n/use-language';
import { useDisclosure } from '../../lib/use-disclosure';
import { Chip, OptionSheet, type Option } from '../../ui';
import { CustomRangeSheet } from './custom-range-sheet';
import { DATE_PRESETS, findPreset, formatDateRange, getPresetRange, type DatePreset } from './date-ranges';

type RangeChoice = DatePreset | 'all' | 'custom';

interface DateRangeChipProps {
  /** Null means all dates. */
  value: DateRange | null;
  onChange: (range: DateRange) => void;
  /** Offers "All dates". */
  onClear?: () => void;
}

export function DateRangeChip({ value, onChange, onClear }: DateRangeChipProps) {
  const { t } = useTranslation('dateRange');
  const language = useLanguage();
  const today = useToday();
  const choiceSheet = useDisclosure();
  const customSheet = useDisclosure();
  const preset = value && findPreset(value, today);
  const rangeText = value ? formatDateRange(value, language) : t('label');

  const options: Option<RangeChoice>[] = [
    ...(onClear ? [{ value: 'all' as const, label: t('allDates') }] : []),
    ...DATE_PRESETS.map((name) => ({
      value: name,
      label: t(`presets.${name}`),
      description: formatDateRange(getPresetRange(name, today), language),
    })),
    { value: 'custom', label: t('custom') },
  ];

  function selectChoice(choice: RangeChoice) {
    if (choice === 'all') onClear?.();
    else if (choice === 'custom') customSheet.open();
    else onChange(getPresetRange(choice, today));
  }

  return (
    <>
      <Chip
        label={preset ? t(`presets.${preset}`) : rangeText}
        isSelected={value !== null}
        trailingIcon={ChevronDown}
        onPress={choiceSheet.open}
      />
      {choiceSheet.isOpen && (
        <OptionSheet
          title={t('label')}
          options={options}
          value={value ? (preset ?? 'custom') : 'all'}
          onSelect={selectChoice}
          onClose={choiceSheet.close}
        />
      )}
      {customSheet.isOpen && (
        <CustomRangeSheet
          initialRange={value ?? getPresetRange('today', today)}
          onSelect={onChange}
          onClose={customSheet.close}
        />
      )}
    </>
  );
}
