import { getFirstPeriodStart, getOpenPeriod } from '@pos/database';
import { router } from 'expo-router';
import Calculator from 'lucide-react-native/icons/calculator';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDatabaseQuery, useDeviceContext } from '../../data';
import { QueryScreen } from '../../ui';
import { GatedRow, PermissionGate } from '../lock';
import { DayCloseForm } from './day-close-form';

const EARLIER_DAY_COUNT = 7;

function OpenPeriodScreen() {
  const { t } = useTranslation('dayClose');
  const { clock } = useDeviceContext();
  // Fixed while the screen is open, so that the close saves the period that was shown.
  const [openedAt] = useState(() => clock.getTimestamp());
  const [includesEarlierDays, setIncludesEarlierDays] = useState(false);
  const firstStartedAt = getFirstPeriodStart(openedAt, includesEarlierDays ? EARLIER_DAY_COUNT : 0);
  const query = useDatabaseQuery(
    ['reports', 'openPeriod', firstStartedAt],
    (executor) => getOpenPeriod(executor, firstStartedAt),
    { keepsPreviousData: true },
  );
  return (
    <QueryScreen title={t('title')} query={query}>
      {(period) => (
        <DayCloseForm
          period={period}
          isPeriodStale={query.isPlaceholderData}
          includesEarlierDays={includesEarlierDays}
          onIncludesEarlierDaysChange={setIncludesEarlierDays}
        />
      )}
    </QueryScreen>
  );
}

export function DayCloseScreen() {
  const { t } = useTranslation('dayClose');
  return (
    <PermissionGate permission="viewReports" screenTitle={t('title')}>
      <OpenPeriodScreen />
    </PermissionGate>
  );
}

export function DayCloseRow() {
  const { t } = useTranslation('dayClose');
  return (
    <GatedRow
      permission="viewReports"
      icon={Calculator}
      title={t('title')}
      onPress={() => router.navigate('/day-close')}
    />
  );
}
