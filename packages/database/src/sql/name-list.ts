/** Conditions for the lists that are ordered by name: tables with `sortKey`, `id` and `searchText`. */
import { getSearchWords, getSortKey } from '@pos/domain';
import { sql } from 'kysely';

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

export function containsSearchWords(searchText: string) {
  const conditions = getSearchWords(searchText).map((word) => sql`instr(searchText, ${word})`);
  return sql<boolean>`${sql.join([sql`true`, ...conditions], sql` AND `)}`;
}
