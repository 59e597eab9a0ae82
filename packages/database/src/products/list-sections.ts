/** A product list is a sequence of sections, each read in the order of one index, so that no page needs a sort. */
import { getSearchTerms, getSortKey } from '@pos/domain';
import { sql, type RawBuilder } from 'kysely';
import {
  containsSearchWords,
  containsWordStarts,
  createValueList,
  isAfterNameCursor,
  matchesSearchIndex,
  type NameCursor,
} from '../sql/index.ts';

const LAST_CHARACTER = '\u{10FFFF}';

export interface SectionRow extends NameCursor {
  /** The sort value in a section that is not read by name. */
  position: number;
}

export interface Section {
  /** Returns the query of the rows after `lastRow` that satisfy `condition`, without a limit. */
  selectRows(condition: RawBuilder<unknown>, lastRow: SectionRow | undefined): RawBuilder<SectionRow>;
  /** Whether the order of the rows means nothing to a user, so that each page is shown by name. */
  isUnordered?: boolean;
}

function createNameSection(prefix: string, excludedIds: readonly string[]): Section {
  return {
    selectRows: (condition, lastRow) => sql`
      SELECT id, sortKey, 0 AS position FROM products
      WHERE ${isAfterNameCursor(lastRow ?? { sortKey: prefix, id: '' })} AND sortKey < ${prefix + LAST_CHARACTER}
        AND id NOT IN ${createValueList(excludedIds)} AND ${condition}
      ORDER BY sortKey, id`,
  };
}

function createPinnedSection(ids: readonly string[]): Section {
  return {
    selectRows: (condition, lastRow) => sql`
      SELECT products.id, sortKey, pinned.rowid AS position
      FROM json_each(${JSON.stringify(ids)}) AS pinned CROSS JOIN products ON products.id = pinned.value
      WHERE pinned.rowid > ${lastRow?.position ?? -1} AND ${condition}
      ORDER BY pinned.rowid`,
  };
}

function createIndexSection(wordGroups: string[][], sectionCondition: RawBuilder<unknown>): Section {
  return {
    isUnordered: true,
    selectRows: (condition, lastRow) => sql`
      SELECT id, sortKey, productSearch.rowid AS position
      FROM productSearch CROSS JOIN products ON id = recordId
      WHERE ${matchesSearchIndex('productSearch', wordGroups)} AND productSearch.rowid > CAST(${lastRow?.position ?? 0} AS INTEGER)
        AND ${sectionCondition} AND ${condition}
      ORDER BY productSearch.rowid`,
  };
}

/**
 * Without a search: `pinnedIds` in their order, then the other products by name. With one: the names that start with
 * it, then the names with words that start with its words, then every other match.
 */
export function getSections(searchText: string, pinnedIds: readonly string[]): Section[] {
  const prefix = getSortKey(searchText);
  if (prefix === '' && pinnedIds.length > 0) return [createPinnedSection(pinnedIds), createNameSection('', pinnedIds)];

  const terms = getSearchTerms(searchText);
  if (terms.length === 0) return [createNameSection(prefix, [])];

  const hasOtherPrefix = sql`instr(sortKey, ${prefix}) != 1`;
  const hasWordStarts = containsWordStarts(searchText);
  const sections = [
    createNameSection(prefix, []),
    createIndexSection(
      terms.map((term) => [term.phoneticWord]),
      sql`${hasOtherPrefix} AND ${hasWordStarts}`,
    ),
  ];
  if (terms.every((term) => term.word === term.phoneticWord)) return sections;
  return [
    ...sections,
    createIndexSection(
      terms.map((term) => [term.word, term.phoneticPrefix]),
      sql`${hasOtherPrefix} AND NOT ${hasWordStarts} AND ${containsSearchWords(searchText)}`,
    ),
  ];
}
