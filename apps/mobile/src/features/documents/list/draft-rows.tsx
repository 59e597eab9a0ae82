import { listDraftSummaries, type DraftSummary } from '@pos/database';
import { getDraftDates, getSortKey, isSaleType } from '@pos/domain';
import { router } from 'expo-router';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import { useTranslation } from 'react-i18next';
import { useDatabaseQuery, useToday } from '../../../data';
import { IconTile, ListRow, MoneyText, SectionHeader, StatusBadge } from '../../../ui';
import type { ListFilter } from './list-filter';

export function useMatchingDrafts(
  { type, status, range }: ListFilter,
  searchText: string,
  isSalesOnly: boolean,
): DraftSummary[] {
  const today = useToday();
  const summaries = useDatabaseQuery(['drafts', 'summaries'], listDraftSummaries).data ?? [];
  if (status !== null && status !== 'draft') return [];
  return summaries.filter(({ draft, partyName }) => {
    const { date } = getDraftDates(draft, today);
    const matchesType = (type === null || type === draft.type) && (!isSalesOnly || isSaleType(draft.type));
    const isInRange = range === null || (date >= range.startDate && date <= range.endDate);
    return matchesType && isInRange && getSortKey(partyName ?? '').includes(getSortKey(searchText));
  });
}

export function DraftRows({ summaries }: { summaries: DraftSummary[] }) {
  const { t } = useTranslation(['documents', 'common']);
  if (summaries.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('drafts')} />
      {summaries.map(({ draft, partyName, totalPaise }) => {
        const typeText = t(`types.${draft.type}`);
        const itemsText = t('common:itemCount', { count: draft.lines.length });
        return (
          <ListRow
            key={draft.id}
            leading={<IconTile icon={FilePenLine} tone="neutral" />}
            title={partyName ?? typeText}
            subtitle={partyName === null ? itemsText : `${typeText} · ${itemsText}`}
            trailing={
              <>
                <MoneyText amountPaise={totalPaise} />
                <StatusBadge label={t('statuses.draft')} tone="neutral" />
              </>
            }
            onPress={() => router.navigate(`/draft/${draft.id}`)}
          />
        );
      })}
    </>
  );
}
