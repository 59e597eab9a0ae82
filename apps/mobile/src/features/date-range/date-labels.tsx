import { formatDate, formatWeekday, type BusinessDate } from '@pos/domain';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../data';
import { useLanguage } from '../../i18n/use-language';
import { SectionHeader } from '../../ui';
import { formatShortDate } from './date-ranges';

/** Returns a function that gives "Today", "2 Jan" or "26 Dec 2026". */
export function useFormatListDate(): (date: BusinessDate) => string {
  const { t } = useTranslation();
  const today = useToday();
  const language = useLanguage();
  return (date) => (date === today ? t('today') : formatShortDate(date, today, language));
}

/** Starts a day in a list. It renders nothing when the row above has the same date. */
export function DayHeader({ date, previousDate }: { date: BusinessDate; previousDate: BusinessDate | undefined }) {
  const { t } = useTranslation();
  const today = useToday();
  const language = useLanguage();
  if (date === previousDate) return null;
  return (
    <SectionHeader
      title={date === today ? t('today') : `${formatWeekday(date, language)}, ${formatDate(date, language)}`}
    />
  );
}
