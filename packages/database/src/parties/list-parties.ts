import type { PartyWithBalance } from '@pos/domain';
import {
  createPage,
  getNameCursor,
  isAfterNameCursor,
  PAGE_SIZE,
  type Executor,
  type NameCursor,
  type Page,
} from '../sql/index.ts';
import { findParties } from './get-parties.ts';
import { createPartyCondition, type PartyFilter } from './search-parties.ts';

export async function listParties(
  executor: Executor,
  filter: PartyFilter,
  cursor: NameCursor | null = null,
): Promise<Page<PartyWithBalance, NameCursor>> {
  const rows = await executor
    .selectFrom('parties')
    .select('id')
    .where(await createPartyCondition(executor, filter, false))
    .where(isAfterNameCursor(cursor))
    .orderBy('sortKey')
    .orderBy('id')
    .limit(PAGE_SIZE)
    .execute();
  return createPage(
    await findParties(
      executor,
      rows.map((row) => row.id),
    ),
    getNameCursor,
  );
}
