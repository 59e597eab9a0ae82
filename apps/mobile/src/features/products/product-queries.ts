import { countProducts, listCategories, listProducts, type NameCursor, type ProductFilter } from '@pos/database';
import type { Category } from '@pos/domain';
import { useDatabaseQuery, usePagedQuery } from '../../data';

export function useProductList(filter: ProductFilter) {
  return usePagedQuery(['products', 'list', filter], (executor, cursor: NameCursor | null) =>
    listProducts(executor, filter, cursor),
  );
}

export function useProductCounts() {
  return useDatabaseQuery(['products', 'counts'], countProducts);
}

export function useCategories(): Category[] {
  return useDatabaseQuery(['products', 'categories'], listCategories).data ?? [];
}
