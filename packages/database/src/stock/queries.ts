import { sql } from 'kysely';
import { selectLatestCost } from '../products/unit-cost.ts';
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

/** Returns the cost of all stock on hand. Negative stock, and a product without a cost, count as nothing. */
export async function getStockValuePaise(executor: Executor): Promise<number> {
  const { rows } = await sql<{ valuePaise: number }>`
    SELECT total(round(stockMilli / 1000.0 * coalesce(${selectLatestCost('products.id')}, purchasePricePaise))) AS valuePaise
    FROM productStock CROSS JOIN products ON products.id = productStock.productId
    WHERE stockMilli > 0 AND stockEntryCount > 0 AND reorderLevelMilli IS NOT NULL`.execute(executor);
  return rows[0]?.valuePaise ?? 0;
}
