import { getLastPaymentDates, type Account, type AccountFilter, type Executor, type Page } from '@pos/database';
import type { BusinessDate } from '@pos/domain';
import { usePagedQuery } from '../../../data';

export type ListedAccount = Account & { lastPaymentDate: BusinessDate | null };

/** Loads the pages of `listPage`, and adds the date of each account's last payment. */
export function useAccountPages<Filter extends AccountFilter, Item extends Account, Cursor>(
  filter: Filter,
  listPage: (executor: Executor, filter: Filter, cursor: Cursor | null) => Promise<Page<Item, Cursor>>,
) {
  return usePagedQuery(['parties', 'accounts', filter], async (executor, cursor: Cursor | null) => {
    const { items, nextCursor } = await listPage(executor, filter, cursor);
    const partyIds = items.map((account) => account.id);
    const datesByPartyId = await getLastPaymentDates(executor, partyIds);
    return {
      items: items.map((account) => ({ ...account, lastPaymentDate: datesByPartyId.get(account.id) ?? null })),
      nextCursor,
    };
  });
}
