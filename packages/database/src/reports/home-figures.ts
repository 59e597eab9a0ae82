import type { BusinessDate } from '@pos/domain';
import { countCustomersDueOn, sumCustomerDues } from '../ledger/due-totals.ts';
import { countProducts } from '../products/count-products.ts';
import type { Executor } from '../sql/index.ts';
import { countOutOfStockProducts } from '../stock/queries.ts';
import { listDailyReceipts, listDailySales, sumDailyCredit } from './daily-sales.ts';

const CHART_DAY_COUNT = 7;

/** Returns the figures of the strip above the POS. */
export async function getHomeFigures(executor: Executor, today: BusinessDate) {
  const [sales] = await listDailySales(executor, today, 1);
  return {
    salesPaise: sales?.salesPaise ?? 0,
    invoiceCount: sales?.invoiceCount ?? 0,
    dueTodayPaise: await sumCustomerDues(executor, '=', today),
    ...(await countProducts(executor)),
  };
}

/** Returns the figures of the Today screen. */
export async function getTodayFigures(executor: Executor, today: BusinessDate) {
  return {
    ...(await getHomeFigures(executor, today)),
    recentDays: await listDailySales(executor, today, CHART_DAY_COUNT),
    receipts: await listDailyReceipts(executor, today),
    creditPaise: await sumDailyCredit(executor, today),
    dueCustomerCount: await countCustomersDueOn(executor, today),
    overduePaise: await sumCustomerDues(executor, '<', today),
    outOfStockCount: await countOutOfStockProducts(executor),
  };
}

export type TodayFigures = Awaited<ReturnType<typeof getTodayFigures>>;
