import { ACTIVITY_KINDS, listActivities, type Activity, type ActivityCursor, type ActivityKind } from '@pos/database';
import { getBusinessDate } from '@pos/domain';
import { router } from 'expo-router';
import List from 'lucide-react-native/icons/list';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery, useStaffList } from '../../data';
import { AppBar, Button, ChipRow, EmptyState, PagedList, Screen, SelectChip } from '../../ui';
import { DayHeader } from '../date-range';
import { GatedRow, PermissionGate } from '../lock';
import { ActivityRow, KIND_DISPLAY } from './activity-row';

const EMPTY_FILTER: { kind: ActivityKind | null; staffId: string | null } = { kind: null, staffId: null };

function ActivityList() {
  const { t } = useTranslation('activityLog');
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const query = usePagedQuery(['events', 'activities', filter], (executor, cursor: ActivityCursor | null) =>
    listActivities(executor, filter, cursor),
  );
  const kindOptions = [
    { value: null, label: t('allKinds'), icon: List },
    ...ACTIVITY_KINDS.map((kind) => ({ value: kind, label: t(`kinds.${kind}`), icon: KIND_DISPLAY[kind].icon })),
  ];
  const staffOptions = [
    { value: null, label: t('everyone') },
    ...useStaffList().map(({ id, name }) => ({ value: id, label: name })),
  ];

  const isUnfiltered = filter.kind === null && filter.staffId === null;
  const isLogEmpty = isUnfiltered && query.data?.length === 0 && !query.isPlaceholderData;
  const emptyState = isUnfiltered ? (
    <EmptyState icon={ScrollText} title={t('emptyTitle')} message={t('emptyMessage')} />
  ) : (
    <EmptyState icon={SearchX} title={t('noResultsTitle')} message={t('noResultsMessage')}>
      <Button variant="tonal" label={t('clearFilters')} onPress={() => setFilter(EMPTY_FILTER)} />
    </EmptyState>
  );

  function renderActivity({ item, index }: { item: Activity; index: number }) {
    const previous = query.data?.[index - 1];
    return (
      <>
        <DayHeader
          date={getBusinessDate(item.createdAt)}
          previousDate={previous && getBusinessDate(previous.createdAt)}
        />
        <ActivityRow activity={item} />
      </>
    );
  }

  return (
    <Screen header={<AppBar title={t('title')} />}>
      {!isLogEmpty && (
        <ChipRow>
          <SelectChip
            label={t('allKinds')}
            options={kindOptions}
            value={filter.kind}
            onChange={(kind) => setFilter({ ...filter, kind })}
          />
          <SelectChip
            label={t('everyone')}
            options={staffOptions}
            value={filter.staffId}
            onChange={(staffId) => setFilter({ ...filter, staffId })}
          />
        </ChipRow>
      )}
      <PagedList
        query={query}
        keyExtractor={({ recordId, kind }) => `${recordId}:${kind}`}
        renderItem={renderActivity}
        emptyState={emptyState}
      />
    </Screen>
  );
}

export function ActivityLogScreen() {
  const { t } = useTranslation('activityLog');
  return (
    <PermissionGate permission="administerShop" screenTitle={t('title')}>
      <ActivityList />
    </PermissionGate>
  );
}

export function ActivityLogRow() {
  const { t } = useTranslation('activityLog');
  return (
    <GatedRow
      permission="administerShop"
      icon={ScrollText}
      title={t('title')}
      onPress={() => router.navigate('/settings/activity')}
    />
  );
}
