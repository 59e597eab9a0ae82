import type { StockedProduct } from '@pos/domain';
import { sql } from 'kysely';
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

export interface ProductFilter {
  searchText?: string;
  categoryId?: string | null;
  isLowStock?: boolean;
  isMissingGstRate?: boolean;
}

export async function listProducts(
  executor: Executor,
  filter: ProductFilter,
  cursor: NameCursor | null = null,
): Promise<Page<StockedProduct, NameCursor>> {
  let query = executor.selectFrom('products').select('id').where(isAfterNameCursor(cursor));
  if (filter.searchText) query = query.where(containsSearchWords(filter.searchText));
  if (filter.categoryId) query = query.where('categoryId', '=', filter.categoryId);
  // SQLite uses a partial index only for a literal value.
  if (filter.isLowStock) query = query.where('isLowStock', '=', sql.lit(1));
  if (filter.isMissingGstRate) query = query.where('hasGstRate', '=', sql.lit(0));

  const rows = await query.orderBy('sortKey').orderBy('id').limit(PAGE_SIZE).execute();
  return createPage(
    await findProducts(
      executor,
      rows.map((row) => row.id),
    ),
    getNameCursor,
  );
}
