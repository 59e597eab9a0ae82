import { getSearchTerms, type PartyType } from '@pos/domain';
import { sql } from 'kysely';
import {
  containsSearchWords,
  createValueList,
  exceedsRowCount,
  matchesSearchIndex,
  type Executor,
} from '../sql/index.ts';

export interface PartyFilter {
  type: PartyType;
  searchText?: string;
}

// With more matches than this, a list fills a page sooner by checking its rows in their own order.
const MAX_LISTED_MATCH_COUNT = 80;

/** Returns the ids of the parties that match `searchText`, or null when there are over `maxCount` candidates. */
export async function findMatchingPartyIds(
  executor: Executor,
  searchText: string,
  maxCount: number,
): Promise<string[] | null> {
  const wordGroups = getSearchTerms(searchText).map((term) => [term.word, term.phoneticPrefix]);
  if (wordGroups.length === 0) return null;
  const isCandidate = matchesSearchIndex('partySearch', wordGroups);
  if (await exceedsRowCount(executor, sql`SELECT 1 FROM partySearch WHERE ${isCandidate}`, maxCount)) return null;

  const { rows } = await sql<{ id: string }>`
    SELECT id FROM partySearch CROSS JOIN parties ON id = recordId
    WHERE ${isCandidate} AND ${containsSearchWords(searchText)}`.execute(executor);
  return rows.map((row) => row.id);
}

/** Returns a condition on `parties`. */
export async function createPartyCondition(
  executor: Executor,
  { type, searchText = '' }: PartyFilter,
  isArchived: boolean,
) {
  const ids = await findMatchingPartyIds(executor, searchText, MAX_LISTED_MATCH_COUNT);
  const archived = isArchived ? 1 : 0;
  // The unary plus makes SQLite look up the ids, and not read the whole name index.
  return ids
    ? sql<boolean>`id IN ${createValueList(ids)} AND +type = ${type} AND archived = ${archived}`
    : sql<boolean>`type = ${type} AND archived = ${archived} AND ${containsSearchWords(searchText)}`;
}
