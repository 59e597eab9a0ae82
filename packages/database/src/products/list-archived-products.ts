import type { StockedProduct } from '@pos/domain';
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
import { findProducts } from './get-products.ts';

export async function listArchivedProducts(
  executor: Executor,
  searchText: string,
  cursor: NameCursor | null = null,
): Promise<Page<StockedProduct, NameCursor>> {
  const rows = await executor
    .selectFrom('archivedProducts')
    .select('id')
    .where(isAfterNameCursor(cursor))
    .where(containsSearchWords(searchText))
    .orderBy('sortKey')
    .orderBy('id')
    .limit(PAGE_SIZE)
    .execute();
  const ids = rows.map((row) => row.id);
  return createPage(await findProducts(executor, ids), getNameCursor);
}
