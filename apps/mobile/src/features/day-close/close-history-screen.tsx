import { DEVICE_SETTING, listDayCloses, type DayCloseCursor } from '@pos/database';
import { formatTime, type DayCloseEvent } from '@pos/domain';
import { router } from 'expo-router';
import Calculator from 'lucide-react-native/icons/calculator';
import { useTranslation } from 'react-i18next';
import { usePagedQuery, useSetting } from '../../data';
import { AppBar, EmptyState, ListRow, MoneyText, PagedList, Screen, StatusBadge } from '../../ui';
import { useFormatListDate } from '../date-range';
import { PermissionGate, useStaffName } from '../lock';
import { useCashResult } from './cash-card';

function CloseRow({ close: { id, date, createdAt, deviceId, staffId, details } }: { close: DayCloseEvent }) {
  const { t } = useTranslation('dayClose');
  const formatListDate = useFormatListDate();
  const staffName = useStaffName()(staffId);
  const isThisPhone = useSetting(DEVICE_SETTING)?.id === deviceId;
  const { text, tone } = useCashResult(details);
  return (
    <ListRow
      title={`${formatListDate(date)}, ${formatTime(createdAt)}`}
      subtitle={isThisPhone ? staffName : `${staffName} · ${t('history.otherPhone')}`}
      trailing={
        <>
          <MoneyText amountPaise={details.countedCashPaise} />
          <StatusBadge label={text} tone={tone} />
        </>
      }
      onPress={() => router.navigate(`/day-close/${id}`)}
    />
  );
}

export function CloseHistoryScreen() {
  const { t } = useTranslation('dayClose');
  const query = usePagedQuery<DayCloseEvent, DayCloseCursor>(['events', 'dayCloses'], listDayCloses);
  return (
    <PermissionGate permission="viewReports" screenTitle={t('title')}>
      <Screen header={<AppBar title={t('history.title')} />}>
        <PagedList
          query={query}
          keyExtractor={(close) => close.id}
          renderItem={({ item }) => <CloseRow close={item} />}
          emptyState={
            <EmptyState icon={Calculator} title={t('history.emptyTitle')} message={t('history.emptyMessage')} />
          }
        />
      </Screen>
    </PermissionGate>
  );
}
