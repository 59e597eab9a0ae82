import {
  addToDate,
  DOCUMENT_TYPES,
  getFinancialYear,
  getFinancialYearRange,
  getSearchWords,
  SERIES_LETTERS,
} from '@pos/domain';
import { sql, type SelectQueryBuilder } from 'kysely';
import { findMatchingPartyIds } from '../parties/search-parties.ts';
import type { Tables } from '../schema/tables.ts';
import { containsSearchWords, createValueList, type Executor } from '../sql/index.ts';

// With more matching parties than this, their documents are dense enough that reading in date order fills a page.
export const MAX_PARTY_COUNT = 400;

async function listFinancialYears(executor: Executor): Promise<string[]> {
  const { rows } = await sql<{ firstDate: string | null; lastDate: string }>`SELECT
    (SELECT min(date) FROM documents) AS firstDate, (SELECT max(date) FROM documents) AS lastDate`.execute(executor);
  const [row] = rows;
  if (!row?.firstDate) return [];
  const years = [];
  for (
    let date = getFinancialYearRange(row.firstDate).startDate;
    date <= row.lastDate;
    date = addToDate(date, { years: 1 })
  ) {
    years.push(getFinancialYear(date));
  }
  return years;
}

/** "42", "inv 42" and "INV-0042" all find INV-0042. Naming every series lets SQLite seek in `documents_series`. */
async function findIdsByNumber(executor: Executor, searchText: string): Promise<string[]> {
  const [, prefixText = '', digits] = /^(.*?)(\d+)$/.exec(getSearchWords(searchText).join(' ')) ?? [];
  if (digits === undefined) return [];
  const rows = await executor
    .selectFrom('documents')
    .select(['id', 'number'])
    .where('type', 'in', createValueList(DOCUMENT_TYPES))
    .where('seriesLetter', 'in', createValueList(['', ...SERIES_LETTERS]))
    .where('financialYear', 'in', createValueList(await listFinancialYears(executor)))
    .where('sequenceNumber', '=', Number(digits))
    .execute();
  const prefixWords = getSearchWords(prefixText);
  return rows
    .filter(({ number }) => prefixWords.every((word) => number.toLowerCase().includes(word)))
    .map((row) => row.id);
}

/** Returns the ids of the parties that match `searchText`, or null when there are over `MAX_PARTY_COUNT`. */
async function findPartyIds(executor: Executor, searchText: string): Promise<string[] | null> {
  const indexedIds = await findMatchingPartyIds(executor, searchText, MAX_PARTY_COUNT);
  if (indexedIds) return indexedIds;

  // Many candidates can hold few matches: every phone number with "900" and "000" is one for 9000000000.
  const rows = await executor
    .selectFrom('parties')
    .select('id')
    .where(containsSearchWords(searchText))
    .limit(MAX_PARTY_COUNT + 1)
    .execute();
  return rows.length > MAX_PARTY_COUNT ? null : rows.map((row) => row.id);
}

/**
 * Returns the ids of the documents that match by number, and of the first page of those that match by their party's
 * current name or phone. `pageQuery` has the other filters, the order and the limit.
 */
export async function searchDocumentIds(
  executor: Executor,
  pageQuery: SelectQueryBuilder<Tables, 'documents', object>,
  searchText: string,
): Promise<string[]> {
  const numberIds = await findIdsByNumber(executor, searchText);
  const partyIds = await findPartyIds(executor, searchText);
  const hasMatchingParty = partyIds
    ? sql<boolean>`partyId IN ${createValueList(partyIds)}`
    : sql<boolean>`EXISTS (SELECT 1 FROM parties WHERE parties.id = +partyId AND ${containsSearchWords(searchText)})`;
  const rows = await pageQuery.select('id').where(hasMatchingParty).execute();
  return [...numberIds, ...rows.map((row) => row.id)];
}
