import type { ReportName, ReportOverview, ReportRequest, ReportRow } from '@pos/domain';
import type { Database } from '../database.ts';
import { PAGE_SIZE } from '../sql/index.ts';
import { createDuesSource } from './sources/dues.ts';
import { expenseEntriesSource, expensesSource } from './sources/expenses.ts';
import { hsnSource } from './sources/hsn.ts';
import { bestSellersSource, profitByProductSource } from './sources/product-sales.ts';
import { profitSource } from './sources/profit.ts';
import { purchaseTaxSource, salesByBillSource } from './sources/registers.ts';
import type { ReportCursor, ReportPage, ReportSource } from './sources/report-source.ts';
import { salesSource } from './sources/sales.ts';
import { stockSource } from './sources/stock.ts';
import { taxCollectedSource } from './sources/tax-collected.ts';
import { readSummaries } from './summaries/update-summaries.ts';

const EXPORT_BATCH_SIZE = 500;

const SOURCES: Record<ReportName, ReportSource> = {
  sales: salesSource,
  salesByBill: salesByBillSource,
  bestSellers: bestSellersSource,
  profit: profitSource,
  profitByProduct: profitByProductSource,
  hsn: hsnSource,
  taxCollected: taxCollectedSource,
  purchaseTax: purchaseTaxSource,
  expenses: expensesSource,
  expenseEntries: expenseEntriesSource,
  receivables: createDuesSource('customer'),
  payables: createDuesSource('supplier'),
  stock: stockSource,
};

/** Returns the totals and the chart of a report. */
export function loadReportOverview(database: Database, request: ReportRequest): Promise<ReportOverview> {
  return readSummaries(database, (executor) => SOURCES[request.name].loadOverview(executor, request));
}

export function loadReportPage(
  database: Database,
  request: ReportRequest,
  cursor: ReportCursor | null = null,
  limit = PAGE_SIZE,
): Promise<ReportPage> {
  return readSummaries(database, (executor) => SOURCES[request.name].loadPage(executor, request, { cursor, limit }));
}

/** Yields every row of a report, in batches that bound the memory of an export. */
export async function* readReportBatches(database: Database, request: ReportRequest): AsyncGenerator<ReportRow[]> {
  let cursor: ReportCursor | null = null;
  do {
    const page: ReportPage = await loadReportPage(database, request, cursor, EXPORT_BATCH_SIZE);
    yield page.items;
    cursor = page.nextCursor;
  } while (cursor);
}
