import type { Category } from '@pos/domain';
import { listAllRecords } from '../records/read-records.ts';
import type { Executor } from '../sql/index.ts';

export async function listCategories(executor: Executor): Promise<Category[]> {
  const categories = await listAllRecords(executor, 'category');
  return categories.filter((category) => !category.archived).sort((a, b) => a.sortOrder - b.sortOrder);
}

export type CountedCategory = Category & { productCount: number };

export async function listCountedCategories(executor: Executor): Promise<CountedCategory[]> {
  const totals = await executor.selectFrom('categoryTotals').select(['categoryId', 'rowCount']).execute();
  const productCounts = new Map(totals.map((total) => [total.categoryId, total.rowCount]));
  const categories = await listCategories(executor);
  return categories.map((category) => ({ ...category, productCount: productCounts.get(category.id) ?? 0 }));
}
