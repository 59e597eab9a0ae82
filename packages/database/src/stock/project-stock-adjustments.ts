import type { StockAdjustment } from '@pos/domain';
import { insertRows, type Executor } from '../sql/index.ts';

export function projectStockAdjustments(executor: Executor, adjustments: StockAdjustment[]): Promise<void> {
  return insertRows(
    executor,
    'stockAdjustments',
    adjustments.map(({ id, productId, date, createdAt, stockDeltaMilli, reason }) => ({
      id,
      productId,
      date,
      createdAt,
      stockDeltaMilli,
      reason,
    })),
  );
}
