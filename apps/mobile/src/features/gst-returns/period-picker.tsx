import {
  addToDate,
  formatPeriod,
  getBusinessDate,
  getPeriod,
  isMonthFiled,
  splitRange,
  type BusinessDate,
} from '@pos/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { useShop, useToday } from '../../data';
import { useLanguage } from '../../i18n/use-language';
import { Column, IconButton, MIN_TOUCH_SIZE, Row, SegmentedControl, StatusBadge, Text } from '../../ui';

export const FILING_UNITS = ['month', 'quarter', 'year'] as const;
type FilingUnit = (typeof FILING_UNITS)[number];

/** The month, quarter or financial year that contains `date`. */
export interface FilingPeriod {
  unit: FilingUnit;
  date: BusinessDate;
}

/** Returns the period that has just ended, or the current one in a shop that is newer than that. */
export function useDefaultPeriod(unit: FilingUnit): FilingPeriod {
  const today = useToday();
  const { createdAt } = useShop();
  const previousEndDate = addToDate(getPeriod(today, unit).startDate, { days: -1 });
  return { unit, date: getBusinessDate(createdAt) <= previousEndDate ? previousEndDate : today };
}

interface PeriodPickerProps {
  units: readonly FilingUnit[];
  value: FilingPeriod;
  onChange: (period: FilingPeriod) => void;
}

export function PeriodPicker({ units, value: { unit, date }, onChange }: PeriodPickerProps) {
  const { t } = useTranslation('gstReturns');
  const language = useLanguage();
  const shop = useShop();
  const range = getPeriod(date, unit);
  const isRunning = range.endDate >= useToday();
  const isFiled = splitRange(range, 'month').every((month) => isMonthFiled(shop, month.startDate));
  return (
    <Column background="surface">
      {units.length > 1 && (
        <Column paddingX="lg">
          <SegmentedControl
            label={t('period')}
            options={units.map((value) => ({ value, label: t(`units.${value}`) }))}
            value={unit}
            onChange={(newUnit) => onChange({ unit: newUnit, date })}
          />
        </Column>
      )}
      <Row padding="xs">
        <IconButton
          icon={ChevronLeft}
          label={t('previousPeriod')}
          onPress={() => onChange({ unit, date: addToDate(range.startDate, { days: -1 }) })}
        />
        <Row flex={1} justify="center" style={{ columnGap: 8, flexWrap: 'wrap' }}>
          <Text role="heading" aria-live="polite" variant="bodyLarge">
            {formatPeriod(range, language)}
          </Text>
          {isRunning && <StatusBadge tone="neutral" label={t('periodRunning')} />}
          {isFiled && <StatusBadge tone="success" label={t('periodFiled')} />}
        </Row>
        <Column style={{ width: MIN_TOUCH_SIZE }}>
          {!isRunning && (
            <IconButton
              icon={ChevronRight}
              label={t('nextPeriod')}
              onPress={() => onChange({ unit, date: addToDate(range.endDate, { days: 1 }) })}
            />
          )}
        </Column>
      </Row>
    </Column>
  );
}
