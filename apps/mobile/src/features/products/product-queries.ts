import {
  countProducts,
  getProduct,
  listCategories,
  listProducts,
  type ProductCursor,
  type ProductFilter,
} from '@pos/database';
import type { Category } from '@pos/domain';
import { useState } from 'react';
import { useDatabaseQuery, usePagedQuery } from '../../data';

export function useProductList(filter: ProductFilter) {
  return usePagedQuery(['products', 'list', filter], (executor, cursor: ProductCursor | null) =>
    listProducts(executor, filter, cursor),
  );
}

export function useProduct(productId: string) {
  return useDatabaseQuery(['products', 'detail', productId], (executor) => getProduct(executor, productId));
}

export function useProductCounts() {
  return useDatabaseQuery(['products', 'counts'], countProducts);
}

export function useCategories(): Category[] {
  return useDatabaseQuery(['products', 'categories'], listCategories).data ?? [];
}

/** Holds the id of the selected category, which becomes null when that category is deleted. */
export function useCategoryFilter() {
  const [categoryId, setCategoryId] = useState<string | null>(null);
  const selectedCategory = useCategories().find((category) => category.id === categoryId);
  return [selectedCategory?.id ?? null, setCategoryId] as const;
}
