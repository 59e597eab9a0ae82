import { listAccounts, sumAccountSections, type SectionedAccount } from '@pos/database';
import { formatRupees } from '@pos/domain';
import { useTranslation } from 'react-i18next';
import { useDatabaseQuery, useToday } from '../../../data';
import { SectionHeader } from '../../../ui';
import { AccountRows, type AccountListProps } from './account-rows';
import { useAccountPages } from './use-account-pages';

/** Lists parties with those due today first, then the overdue ones. */
export function AccountList({ onSelect, ...props }: AccountListProps) {
  const { t } = useTranslation('parties');
  const filter = { ...props, today: useToday() };
  const query = useAccountPages(filter, listAccounts);
  const { data: totals } = useDatabaseQuery(['parties', 'sectionTotals', filter], (executor) =>
    sumAccountSections(executor, filter),
  );

  function renderHeader({ section }: SectionedAccount, previousAccount: SectionedAccount | undefined) {
    if (section === previousAccount?.section) return null;
    const totalPaise = totals?.[section];
    return (
      <SectionHeader
        title={t(`sections.${section}`)}
        trailingText={totalPaise ? formatRupees(totalPaise) : undefined}
      />
    );
  }

  return <AccountRows {...filter} query={query} renderHeader={renderHeader} onSelect={onSelect} />;
}
