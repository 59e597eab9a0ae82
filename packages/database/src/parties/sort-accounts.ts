import { sql, type RawBuilder } from 'kysely';
import {
  createPage,
  getNameCursor,
  listIdsByName,
  PAGE_SIZE,
  type Executor,
  type NameCursor,
  type Page,
} from '../sql/index.ts';
import { findParties } from './get-parties.ts';
import { getOverdueByPartyId, type Account, type AccountFilter } from './list-accounts.ts';
import { createPartyCondition } from './search-parties.ts';

export type AccountSortField = 'balance' | 'name';
export type SortedAccountCursor = NameCursor & { balancePaise: number };

async function listIdsByBalance(
  executor: Executor,
  { condition, cursor }: { condition: RawBuilder<boolean>; cursor: SortedAccountCursor | null },
): Promise<string[]> {
  const isAfterCursor = cursor ? sql`(balancePaise, partyId) < (${cursor.balancePaise}, ${cursor.id})` : sql`true`;
  const { rows } = await sql<{ id: string }>`
    SELECT id FROM partyBalances CROSS JOIN parties ON id = partyId
    WHERE ${condition} AND ${isAfterCursor}
    ORDER BY balancePaise DESC, partyId DESC LIMIT ${PAGE_SIZE}`.execute(executor);
  return rows.map((row) => row.id);
}

/** Lists parties without sections: by name, or from the highest balance. */
export async function listSortedAccounts(
  executor: Executor,
  filter: AccountFilter & { sortField: AccountSortField },
  cursor: SortedAccountCursor | null = null,
): Promise<Page<Account, SortedAccountCursor>> {
  const condition = await createPartyCondition(executor, filter, filter.isArchived);
  const ids =
    filter.sortField === 'name'
      ? await listIdsByName(executor, 'parties', { condition, cursor })
      : await listIdsByBalance(executor, { condition, cursor });
  const overdueByPartyId = await getOverdueByPartyId(executor, ids, filter.today);
  const parties = await findParties(executor, ids);
  return createPage(
    parties.map((party) => ({ ...party, overdue: overdueByPartyId.get(party.id) ?? null })),
    (account) => ({ ...getNameCursor(account), balancePaise: account.balancePaise }),
  );
}
