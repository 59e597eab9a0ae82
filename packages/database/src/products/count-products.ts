import { sumColumn, type Executor } from '../sql/index.ts';

export interface ProductCounts {
  productCount: number;
  /** Includes the products that are out of stock. */
  lowStockCount: number;
  missingGstRateCount: number;
}

export async function countProducts(executor: Executor): Promise<ProductCounts> {
  const { rowCount, ...counts } = await executor
    .selectFrom('categoryTotals')
    .select([sumColumn('rowCount'), sumColumn('lowStockCount'), sumColumn('missingGstRateCount')])
    .executeTakeFirstOrThrow();
  return { productCount: rowCount, ...counts };
}
