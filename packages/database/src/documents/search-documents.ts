import { addToDate, DOCUMENT_TYPES, getFinancialYear, getFinancialYearRange, getSearchWords } from '@pos/domain';
import { sql } from 'kysely';
import { containsSearchWords, createValueList, type Executor } from '../sql/index.ts';
import { NO_LEDGER_ENTRY_CONDITION } from './tables.ts';

const SERIES_LETTERS = ['', ...'BCDEFGHIJKLMNOPQRSTUVWXYZ'];
// With more ledger entries than this, matches are dense enough that reading in date order fills a page sooner.
const MAX_SORTED_ENTRY_COUNT = 2000;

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
    .where('seriesLetter', 'in', createValueList(SERIES_LETTERS))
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
  const parties = await executor.selectFrom('parties').select('id').where(containsSearchWords(searchText)).execute();
  const partyIds = createValueList(parties.map((party) => party.id));
  const entries = await executor
    .selectFrom('ledgerEntries')
    .select('id')
    .where('partyId', 'in', partyIds)
    .limit(MAX_SORTED_ENTRY_COUNT)
    .execute();

  if (entries.length === MAX_SORTED_ENTRY_COUNT) return sql<boolean>`(partyId IN ${partyIds} OR id IN ${numberIds})`;
  return sql<boolean>`id IN (
    SELECT value FROM ${numberIds} UNION ALL SELECT value FROM ${createValueList(entries.map((entry) => entry.id))}
    UNION ALL SELECT id FROM documents WHERE partyId IN ${partyIds} AND ${sql.raw(NO_LEDGER_ENTRY_CONDITION)})`;
}
