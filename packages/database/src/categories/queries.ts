import type { Category } from '@pos/domain';
import { listAllRecords } from '../records/read-records.ts';
import type { Executor } from '../sql/index.ts';

export async function listCategories(executor: Executor): Promise<Category[]> {
  const categories = await listAllRecords(executor, 'category');
  return categories.filter((category) => !category.archived).sort((a, b) => a.sortOrder - b.sortOrder);
}
