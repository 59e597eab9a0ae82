import { listSortedAccounts, type AccountSortField } from '@pos/database';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../data';
import { SectionHeader } from '../../../ui';
import { AccountRows, type AccountListProps } from './account-rows';
import { useAccountPages } from './use-account-pages';

export function SortedAccountList({ onSelect, ...props }: AccountListProps & { sortField: AccountSortField }) {
  const { t } = useTranslation('parties');
  const filter = { ...props, today: useToday() };
  const query = useAccountPages(filter, listSortedAccounts);
  return (
    <AccountRows
      {...filter}
      query={query}
      renderHeader={(_, previousAccount) => !previousAccount && <SectionHeader title={t(`sort.${filter.sortField}`)} />}
      onSelect={onSelect}
    />
  );
}
