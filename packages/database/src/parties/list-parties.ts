import type { PartyWithBalance } from '@pos/domain';
import { createPage, getNameCursor, listIdsByName, type Executor, type NameCursor, type Page } from '../sql/index.ts';
import { findParties } from './get-parties.ts';
import { createPartyCondition, type PartyFilter } from './search-parties.ts';

export async function listParties(
  executor: Executor,
  filter: PartyFilter,
  cursor: NameCursor | null = null,
): Promise<Page<PartyWithBalance, NameCursor>> {
  const condition = await createPartyCondition(executor, filter, false);
  const ids = await listIdsByName(executor, 'parties', { condition, cursor });
  return createPage(await findParties(executor, ids), getNameCursor);
}
