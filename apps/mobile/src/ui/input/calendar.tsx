import { useCalendar } from '@marceloterreiro/flash-calendar';
import {
  addToDate,
  formatDate,
  formatMonthName,
  getCalendarNames,
  type BusinessDate,
  type DateRange,
} from '@pos/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/use-language';
import { Column, Row } from '../primitives/layout';
import { Text } from '../primitives/text';
import { Touchable } from '../primitives/touchable';
import { createStyles } from '../theme/theme';
import { MIN_TOUCH_SIZE, RADII } from '../theme/tokens';
import { IconButton } from './icon-button';

interface CalendarProps {
  selection: DateRange;
  onSelect: (date: BusinessDate) => void;
  minDate?: BusinessDate;
  maxDate?: BusinessDate;
}

function CalendarDay({
  date,
  selection,
  onSelect,
  minDate = date,
  maxDate = date,
}: CalendarProps & { date: BusinessDate }) {
  const styles = useStyles();
  const isEndpoint = date === selection.startDate || date === selection.endDate;
  const isSelected = date >= selection.startDate && date <= selection.endDate;
  return (
    <Touchable
      aria-label={formatDate(date, useLanguage())}
      aria-selected={isSelected}
      disabled={date < minDate || date > maxDate}
      onPress={() => onSelect(date)}
      style={[styles.day, isSelected && styles.selectedDay, isEndpoint && styles.endpointDay]}
    >
      <Text variant="bodyStrong" weight="500" color={isEndpoint ? 'onPrimary' : 'onSurface'}>
        {Number(date.slice(-2))}
      </Text>
    </Touchable>
  );
}

function MonthGrid({ visibleDate, ...props }: CalendarProps & { visibleDate: BusinessDate }) {
  const styles = useStyles();
  const { weeksList } = useCalendar({
    calendarMonthId: visibleDate,
    calendarFirstDayOfWeek: 'monday',
    // The library's labels are not shown, and its own formatters would create an Intl.DateTimeFormat for each day.
    getCalendarDayFormat: () => '',
    getCalendarWeekDayFormat: () => '',
    getCalendarMonthFormat: () => '',
  });
  return (
    <Column style={styles.grid}>
      {weeksList.map((days, weekIndex) => (
        <Row key={weekIndex}>
          {days.map(({ id, isDifferentMonth }) => (
            <Column key={id} flex={1}>
              {!isDifferentMonth && <CalendarDay date={id} {...props} />}
            </Column>
          ))}
        </Row>
      ))}
    </Column>
  );
}

export function Calendar(props: CalendarProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [visibleDate, setVisibleDate] = useState(props.selection.startDate);

  return (
    <Column>
      <Row justify="space-between">
        <IconButton
          icon={ChevronLeft}
          label={t('previousMonth')}
          onPress={() => setVisibleDate(addToDate(visibleDate, { months: -1 }))}
        />
        <Text variant="bodyLarge">{`${formatMonthName(visibleDate, language)} ${visibleDate.slice(0, 4)}`}</Text>
        <IconButton
          icon={ChevronRight}
          label={t('nextMonth')}
          onPress={() => setVisibleDate(addToDate(visibleDate, { months: 1 }))}
        />
      </Row>
      <Row paddingY="xs">
        {getCalendarNames(language).weekdayNames.map((name) => (
          <Text key={name} variant="caption" color="onSurfaceVariant" align="center" style={{ flex: 1 }}>
            {name}
          </Text>
        ))}
      </Row>
      <MonthGrid visibleDate={visibleDate} {...props} />
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  grid: { height: 6 * MIN_TOUCH_SIZE },
  day: { height: MIN_TOUCH_SIZE, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  selectedDay: { backgroundColor: colors.primaryContainer },
  endpointDay: { backgroundColor: colors.primary, borderRadius: RADII.control },
}));
