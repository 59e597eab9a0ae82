import type { StockedProduct } from '@pos/domain';
import {
  containsSearchWords,
  createPage,
  getNameCursor,
  listIdsByName,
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
  const ids = await listIdsByName(executor, 'archivedProducts', { condition: containsSearchWords(searchText), cursor });
  return createPage(await findProducts(executor, ids), getNameCursor);
}
