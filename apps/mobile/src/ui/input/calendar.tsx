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
import { Calendar as MonthGrid, type DateData } from 'react-native-calendars';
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

/** The header is ours because the library takes month and day names from a global locale. */
export function Calendar(props: CalendarProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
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
      <MonthGrid
        initialDate={visibleDate}
        firstDay={1}
        hideExtraDays
        customHeader={() => null}
        dayComponent={({ date }: { date?: DateData }) => date && <CalendarDay date={date.dateString} {...props} />}
        theme={{ calendarBackground: 'transparent', weekVerticalMargin: 0 }}
        style={styles.grid}
      />
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  grid: { height: 6 * MIN_TOUCH_SIZE, paddingLeft: 0, paddingRight: 0 },
  day: { height: MIN_TOUCH_SIZE, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  selectedDay: { backgroundColor: colors.primaryContainer },
  endpointDay: { backgroundColor: colors.primary, borderRadius: RADII.control },
}));
