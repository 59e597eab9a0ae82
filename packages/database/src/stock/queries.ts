import { sql } from 'kysely';
import type { Executor } from '../sql/index.ts';

export async function hasStockMovements(executor: Executor, productId: string): Promise<boolean> {
  const row = await executor
    .selectFrom('productStock')
    .select('productId')
    .where('productId', '=', productId)
    .executeTakeFirst();
  return row !== undefined;
}

export async function countOutOfStockProducts(executor: Executor): Promise<number> {
  const { productCount } = await executor
    .selectFrom('products')
    .select(sql<number>`count(*)`.as('productCount'))
    .where('isLowStock', '=', sql.lit(1))
    .where(sql<boolean>`(SELECT stockMilli FROM productStock WHERE productId = products.id) <= 0`)
    .executeTakeFirstOrThrow();
  return productCount;
}
