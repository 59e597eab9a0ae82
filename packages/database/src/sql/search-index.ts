/**
 * A search table narrows a search to candidates, which `containsSearchWords` then checks. Its tokens are the
 * fragments of each word ("atta" → att, tta, ta, a), because FTS5's own trigram tokenizer cannot find fewer than
 * three characters.
 */
import { sql } from 'kysely';
import type { TableDefinition } from '../schema/table-definition.ts';
import { insertRows } from './bulk-statements.ts';
import type { Executor } from './create-executor.ts';

type SearchTable = 'productSearch' | 'partySearch';

export interface SearchRow {
  recordId: string;
  tokens: string;
}

const FRAGMENT_LENGTH = 3;

export function defineSearchTable(name: SearchTable): TableDefinition {
  return {
    name,
    statements: [
      `CREATE VIRTUAL TABLE ${name} USING fts5(
        recordId UNINDEXED, tokens, tokenize = "ascii tokenchars '~#'", prefix = 1, detail = none, columnsize = 0
      )`,
    ],
  };
}

/** Follows each character with the next two of its word and a space. */
function createFragmentText(text: string): string {
  return text.replace(/\S(?=(\S{0,2}))/g, '$&$1 ');
}

/** The token by which a record's row is found again, since FTS5 has no other index. */
function getIdToken(recordId: string): string {
  return `#${recordId.replace(/[^a-z0-9]/gi, '')}`;
}

function createWordExpression(word: string): string {
  if (word.length < FRAGMENT_LENGTH) return `"${word}"*`;
  const fullFragments = createFragmentText(word)
    .split(' ')
    .filter((fragment) => fragment.length === FRAGMENT_LENGTH);
  return `(${fullFragments.map((fragment) => `"${fragment}"`).join(' AND ')})`;
}

/** Matches the rows that may contain one word from each of `wordGroups`. The words come from `getSearchTerms`. */
export function matchesSearchIndex(table: SearchTable, wordGroups: string[][]) {
  const expressions = wordGroups.map((words) => `(${[...new Set(words)].map(createWordExpression).join(' OR ')})`);
  return sql<boolean>`${sql.raw(table)} MATCH ${expressions.join(' AND ')}`;
}

export function insertSearchRows(
  executor: Executor,
  table: SearchTable,
  records: { id: string; searchText: string }[],
): Promise<void> {
  const rows = records.map(({ id, searchText }) => ({
    recordId: id,
    tokens: `${getIdToken(id)} ${createFragmentText(searchText)}`,
  }));
  return insertRows(executor, table, rows);
}

export async function deleteSearchRows(
  executor: Executor,
  table: SearchTable,
  records: { id: string }[],
): Promise<void> {
  if (records.length === 0) return;
  const name = sql.raw(table);
  const expressions = records.map(({ id }) => `"${getIdToken(id)}"`);
  await sql`DELETE FROM ${name} WHERE rowid IN (
    SELECT ${name}.rowid FROM json_each(${JSON.stringify(expressions)}) AS expression
    CROSS JOIN ${name} ON ${name} MATCH expression.value
  )`.execute(executor);
}
