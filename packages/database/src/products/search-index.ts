/**
 * `productSearch` narrows a search to candidates, which `containsSearchWords` then checks. Its tokens are the
 * fragments of each word ("atta" → att, tta, ta, a), because FTS5's own trigram tokenizer cannot find fewer than
 * three characters.
 */
import { sql } from 'kysely';
import { insertRows, type Executor } from '../sql/index.ts';

const FRAGMENT_LENGTH = 3;

/** Follows each character with the next two of its word and a space. */
function createFragmentText(text: string): string {
  return text.replace(/\S(?=(\S{0,2}))/g, '$&$1 ');
}

/** The token by which a product's row is found again, since FTS5 has no other index. */
function getIdToken(productId: string): string {
  return `#${productId.replace(/[^a-z0-9]/gi, '')}`;
}

function createWordExpression(word: string): string {
  if (word.length < FRAGMENT_LENGTH) return `"${word}"*`;
  const fullFragments = createFragmentText(word)
    .split(' ')
    .filter((fragment) => fragment.length === FRAGMENT_LENGTH);
  return `(${fullFragments.map((fragment) => `"${fragment}"`).join(' AND ')})`;
}

/** Matches the rows that may contain one word from each of `wordGroups`. The words come from `getSearchTerms`. */
export function matchesSearchIndex(wordGroups: string[][]) {
  const expressions = wordGroups.map((words) => `(${[...new Set(words)].map(createWordExpression).join(' OR ')})`);
  return sql<boolean>`productSearch MATCH ${expressions.join(' AND ')}`;
}

export function insertSearchRows(executor: Executor, products: { id: string; searchText: string }[]): Promise<void> {
  const rows = products.map(({ id, searchText }) => ({
    productId: id,
    tokens: `${getIdToken(id)} ${createFragmentText(searchText)}`,
  }));
  return insertRows(executor, 'productSearch', rows);
}

export async function deleteSearchRows(executor: Executor, products: { id: string }[]): Promise<void> {
  if (products.length === 0) return;
  const expressions = products.map(({ id }) => `"${getIdToken(id)}"`);
  await sql`DELETE FROM productSearch WHERE rowid IN (
    SELECT productSearch.rowid FROM json_each(${JSON.stringify(expressions)}) AS expression
    CROSS JOIN productSearch ON productSearch MATCH expression.value
  )`.execute(executor);
}
