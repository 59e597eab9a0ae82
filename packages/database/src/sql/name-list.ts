/** Parts of the lists that are ordered by name: tables with `sortKey`, `id` and `searchText`. */
import { getSearchTerms, getSortKey } from '@pos/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Executor } from './create-executor.ts';
import { PAGE_SIZE } from './page.ts';

export interface NameCursor {
  sortKey: string;
  id: string;
}

export function getNameCursor(item: { id: string; name: string }): NameCursor {
  return { sortKey: getSortKey(item.name), id: item.id };
}

export function isAfterNameCursor(cursor: NameCursor | null) {
  return sql<boolean>`(sortKey, id) > (${cursor?.sortKey ?? ''}, ${cursor?.id ?? ''})`;
}

export async function listIdsByName(
  executor: Executor,
  table: 'parties' | 'archivedProducts',
  {
    condition,
    cursor,
    limit = PAGE_SIZE,
  }: { condition: RawBuilder<boolean>; cursor: NameCursor | null; limit?: number },
): Promise<string[]> {
  const rows = await executor
    .selectFrom(table)
    .select('id')
    .where(condition)
    .where(isAfterNameCursor(cursor))
    .orderBy('sortKey')
    .orderBy('id')
    .limit(limit)
    .execute();
  return rows.map((row) => row.id);
}

function joinWithAnd(conditions: RawBuilder<unknown>[]) {
  return sql<boolean>`(${sql.join([sql`true`, ...conditions], sql` AND `)})`;
}

/** Every word of `searchText` is part of a word, or sounds like the start of one. */
export function containsSearchWords(searchText: string) {
  return joinWithAnd(
    getSearchTerms(searchText).map(
      ({ word, phoneticPrefix }) => sql`(instr(searchText, ${word}) OR instr(searchText, ${phoneticPrefix}))`,
    ),
  );
}

/** The closer matches of `containsSearchWords`: "dal" in "Toor Dal", but not in "Sandal Soap". */
export function containsWordStarts(searchText: string) {
  return joinWithAnd(getSearchTerms(searchText).map(({ phoneticWord }) => sql`instr(searchText, ${phoneticWord})`));
}
