import type { Language } from '../language.ts';
import { convertToIndiaTime, parseBusinessDate, type BusinessDate } from './business-date.ts';

// luxon's localized names need Intl features that Hermes lacks.
const MONTH_NAMES: Record<Language, string[]> = {
  en: ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'],
  hi: ['जन', 'फ़र', 'मार्च', 'अप्रैल', 'मई', 'जून', 'जुलाई', 'अग', 'सित', 'अक्टू', 'नव', 'दिस'],
};
const WEEKDAY_NAMES: Record<Language, string[]> = {
  en: ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'],
  hi: ['सोम', 'मंगल', 'बुध', 'गुरु', 'शुक्र', 'शनि', 'रवि'],
};

/** `weekdayNames` starts on Monday. */
export function getCalendarNames(language: Language) {
  return { monthNames: MONTH_NAMES[language], weekdayNames: WEEKDAY_NAMES[language] };
}

/** "Sat" */
export function formatWeekday(date: BusinessDate, language: Language): string {
  return `${WEEKDAY_NAMES[language][parseBusinessDate(date).weekday - 1]}`;
}

/** "Jan" */
export function formatMonthName(date: BusinessDate, language: Language): string {
  return `${MONTH_NAMES[language][parseBusinessDate(date).month - 1]}`;
}

/** "9 Jan" */
export function formatDayAndMonth(date: BusinessDate, language: Language): string {
  return `${parseBusinessDate(date).day} ${formatMonthName(date, language)}`;
}

/** "9 Jan 2027" */
export function formatDate(date: BusinessDate, language: Language): string {
  return `${formatDayAndMonth(date, language)} ${parseBusinessDate(date).year}`;
}

/** "09/01/2027" */
export function formatNumericDate(date: BusinessDate): string {
  return date.split('-').reverse().join('/');
}

/** "6:42 pm" */
export function formatTime(timestamp: number): string {
  return convertToIndiaTime(timestamp).toFormat('h:mm a').toLowerCase();
}
