import type { BusinessDate, DateRange } from '@pos/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/use-language';
import { BottomSheet, Button, Calendar } from '../../ui';
import { formatDateRange } from './date-ranges';

interface CustomRangeSheetProps {
  initialRange: DateRange;
  onSelect: (range: DateRange) => void;
  onClose: () => void;
}

export function CustomRangeSheet({ initialRange, onSelect, onClose }: CustomRangeSheetProps) {
  const { t } = useTranslation('dateRange');
  const [range, setRange] = useState(initialRange);
  const [isChoosingEnd, setIsChoosingEnd] = useState(false);
  const rangeText = formatDateRange(range, useLanguage());

  function selectDate(date: BusinessDate) {
    const otherDate = isChoosingEnd ? range.startDate : date;
    setRange(date < otherDate ? { startDate: date, endDate: otherDate } : { startDate: otherDate, endDate: date });
    setIsChoosingEnd(!isChoosingEnd);
  }

  function applyRange() {
    onClose();
    onSelect(range);
  }

  return (
    <BottomSheet
      title={t('custom')}
      subtitle={t(isChoosingEnd ? 'chooseEnd' : 'chooseStart')}
      onClose={onClose}
      footer={<Button label={t('apply', { rangeText })} onPress={applyRange} />}
    >
      <Calendar selection={range} onSelect={selectDate} />
    </BottomSheet>
  );
}
