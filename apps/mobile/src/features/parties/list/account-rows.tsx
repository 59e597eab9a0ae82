import type { AccountFilter } from '@pos/database';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, PagedList } from '../../../ui';
import { useFormatListDate } from '../../date-range';
import { NoParties } from '../no-parties';
import { PartyRow } from '../party-row';
import type { ListedAccount } from './use-account-pages';

export interface AccountListProps extends Omit<AccountFilter, 'today'> {
  onSelect: (partyId: string) => void;
}

interface AccountRowsProps<Item> extends AccountListProps, AccountFilter {
  query: UseInfiniteQueryResult<Item[]>;
  /** Returns what stands above the row of `account`. */
  renderHeader: (account: Item, previousAccount: Item | undefined) => ReactNode;
}

export function AccountRows<Item extends ListedAccount>({
  query,
  renderHeader,
  onSelect,
  ...filter
}: AccountRowsProps<Item>) {
  const { t } = useTranslation('parties');
  const formatListDate = useFormatListDate();

  // Search results keep the phone number, which tells equal names apart.
  function describeLastPayment({ balancePaise, lastPaymentDate }: Item) {
    if (balancePaise <= 0 || lastPaymentDate === null || filter.searchText) return undefined;
    return lastPaymentDate === filter.today
      ? t('lastPaidToday')
      : t('lastPaid', { dateText: formatListDate(lastPaymentDate) });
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
          {renderHeader(item, query.data?.[index - 1])}
          <PartyRow
            party={item}
            overdue={item.overdue}
            subtitle={describeLastPayment(item)}
            onPress={() => onSelect(item.id)}
          />
        </>
      )}
      emptyState={emptyState}
    />
  );
}
