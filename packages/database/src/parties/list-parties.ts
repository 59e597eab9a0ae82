import type { PartyType, PartyWithBalance } from '@pos/domain';
import {
  containsSearchWords,
  createPage,
  getNameCursor,
  isAfterNameCursor,
  PAGE_SIZE,
  type Executor,
  type NameCursor,
  type Page,
} from '../sql/index.ts';
import { findParties } from './get-parties.ts';

export interface PartyFilter {
  type: PartyType;
  searchText?: string;
}

export async function listParties(
  executor: Executor,
  filter: PartyFilter,
  cursor: NameCursor | null = null,
): Promise<Page<PartyWithBalance, NameCursor>> {
  const rows = await executor
    .selectFrom('parties')
    .select('id')
    .where('type', '=', filter.type)
    .where('archived', '=', 0)
    .where(isAfterNameCursor(cursor))
    .where(containsSearchWords(filter.searchText ?? ''))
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
