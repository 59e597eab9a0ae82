import {
  listAccounts,
  sumAccountSections,
  type AccountCursor,
  type AccountFilter,
  type AccountSection,
} from '@pos/database';
import { formatRupees } from '@pos/domain';
import Archive from 'lucide-react-native/icons/archive';
import { useTranslation } from 'react-i18next';
import { useDatabaseQuery, usePagedQuery, useToday } from '../../../data';
import { EmptyState, PagedList, SectionHeader } from '../../../ui';
import { NoParties } from '../no-parties';
import { PartyRow } from '../party-row';

/** Lists parties with those due today first, then the overdue ones. */
export function AccountList({
  onSelect,
  ...props
}: Omit<AccountFilter, 'today'> & { onSelect: (partyId: string) => void }) {
  const { t } = useTranslation('parties');
  const filter = { ...props, today: useToday() };
  const query = usePagedQuery(['parties', 'accounts', filter], (executor, cursor: AccountCursor | null) =>
    listAccounts(executor, filter, cursor),
  );
  const { data: totals } = useDatabaseQuery(['parties', 'sectionTotals', filter], (executor) =>
    sumAccountSections(executor, filter),
  );

  function renderHeader(section: AccountSection) {
    const totalPaise = totals?.[section];
    return (
      <SectionHeader
        title={t(`sections.${section}`)}
        trailingText={totalPaise ? formatRupees(totalPaise) : undefined}
      />
    );
  }

  const emptyState =
    filter.isArchived && !filter.searchText ? (
      <EmptyState icon={Archive} title={t('archive.emptyTitle')} message={t('archive.emptyMessage')} />
    ) : (
      <NoParties {...filter} />
    );
  return (
    <PagedList
      query={query}
      keyExtractor={(account) => account.id}
      renderItem={({ item, index }) => (
        <>
          {item.section !== query.data?.[index - 1]?.section && renderHeader(item.section)}
          <PartyRow party={item} overdue={item.overdue} onPress={() => onSelect(item.id)} />
        </>
      )}
      emptyState={emptyState}
    />
  );
}
