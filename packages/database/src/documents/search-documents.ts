import {
  addToDate,
  DOCUMENT_TYPES,
  getFinancialYear,
  getFinancialYearRange,
  getSearchWords,
  SERIES_LETTERS,
} from '@pos/domain';
import { sql } from 'kysely';
import { findMatchingPartyIds } from '../parties/search-parties.ts';
import { containsSearchWords, createValueList, exceedsRowCount, type Executor } from '../sql/index.ts';
import { NO_LEDGER_ENTRY_CONDITION } from './tables.ts';

// With more ledger entries than this, matches are dense enough that reading in date order fills a page sooner.
const MAX_SORTED_ENTRY_COUNT = 500;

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

/** Returns a condition on `documents` that matches a number, or a party's current name or phone. */
export async function createSearchCondition(executor: Executor, searchText: string) {
  const numberIds = createValueList(await findIdsByNumber(executor, searchText));
  const matchingPartyIds = await findMatchingPartyIds(executor, searchText);
  if (!matchingPartyIds) {
    return sql<boolean>`(id IN ${numberIds}
      OR EXISTS (SELECT 1 FROM parties WHERE parties.id = partyId AND ${containsSearchWords(searchText)}))`;
  }

  const partyIds = createValueList(matchingPartyIds);
  const entryIds = sql`SELECT id FROM ledgerEntries WHERE partyId IN ${partyIds}`;
  if (await exceedsRowCount(executor, entryIds, MAX_SORTED_ENTRY_COUNT))
    return sql<boolean>`(partyId IN ${partyIds} OR id IN ${numberIds})`;
  return sql<boolean>`id IN (
    SELECT value FROM ${numberIds} UNION ALL ${entryIds}
    UNION ALL SELECT id FROM documents WHERE partyId IN ${partyIds} AND ${sql.raw(NO_LEDGER_ENTRY_CONDITION)})`;
}
