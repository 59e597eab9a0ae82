import { useTranslation } from 'react-i18next';
import { useLicense } from '../../data';
import type { Tone } from '../../ui';

const WARNING_DAY_COUNT = 7;

function getTone(remainingDayCount: number): Tone {
  if (remainingDayCount === 0) return 'error';
  return remainingDayCount <= WARNING_DAY_COUNT ? 'warning' : 'neutral';
}

export function useLicenseSummary() {
  const { t } = useTranslation('license');
  const { status, validUntil, remainingDayCount } = useLicense();
  const isExpired = status === 'expired';
  return {
    isTrial: status === 'trial',
    tone: getTone(remainingDayCount),
    statusText: t(`statuses.${status}`),
    remainingText: isExpired ? t('ended') : t('daysLeft', { count: remainingDayCount }),
    validityText: t(isExpired ? 'endedOn' : 'validUntil', { validUntil }),
    warningText: isExpired ? t('expiredTitle') : t('warning', { count: remainingDayCount }),
  };
}
