import {
  countDaysBetween,
  formatDate,
  formatDayAndMonth,
  formatMegabytes,
  formatTime,
  getBusinessDate,
} from '@pos/domain';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/use-language';
import { useServices } from '../../services';

const MAX_AGE_WITHOUT_YEAR_DAYS = 180;

/** Words the times and sizes of backups. It needs no database. */
export function useBackupText() {
  const { t } = useTranslation('backupFiles');
  const language = useLanguage();
  const { clock } = useServices();

  function formatBackupTime(timestamp: number): string {
    const date = getBusinessDate(timestamp);
    const time = formatTime(timestamp);
    const ageInDays = countDaysBetween(date, getBusinessDate(clock.getTimestamp()));
    if (ageInDays === 0) return t('time.today', { time });
    if (ageInDays === 1) return t('time.yesterday', { time });
    const formatDay = Math.abs(ageInDays) > MAX_AGE_WITHOUT_YEAR_DAYS ? formatDate : formatDayAndMonth;
    return `${formatDay(date, language)}, ${time}`;
  }

  return {
    formatBackupTime,
    formatSize: (byteCount: number) => t('size', { megabytes: formatMegabytes(byteCount) }),
    formatTransfer: (doneByteCount: number, byteCount: number) =>
      t('transferred', { doneMegabytes: formatMegabytes(doneByteCount), totalMegabytes: formatMegabytes(byteCount) }),
  };
}
