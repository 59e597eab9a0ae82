import { sumBy, type ReportRequest, type ReportRow } from '@pos/domain';
import { sql } from 'kysely';
import type { Executor } from '../../sql/index.ts';
import { createChart, getNextCursor, isInRangeAfter, type ReportCursor, type ReportSource } from './report-source.ts';

type ExpenseRequest = Pick<ReportRequest, 'range' | 'category'>;

const SUMS = [
  sql<number>`count(*)`.as('entryCount'),
  sql<number>`sum(gstPaise)`.as('taxPaise'),
  sql<number>`sum(amountPaise)`.as('totalPaise'),
] as const;

function selectExpenses(executor: Executor, { range, category }: ExpenseRequest, cursor: ReportCursor | null = null) {
  const query = executor.selectFrom('expenses').where(isInRangeAfter(range, cursor));
  return category === undefined ? query : query.where('category', '=', category);
}

export function listExpenseDays(executor: Executor, request: ExpenseRequest) {
  return selectExpenses(executor, request).select('date').select(SUMS).groupBy('date').execute();
}

export const expensesSource: ReportSource = {
  async loadOverview(executor, request) {
    const days = await listExpenseDays(executor, request);
    return {
      totals: {
        entryCount: sumBy(days, (day) => day.entryCount),
        taxPaise: sumBy(days, (day) => day.taxPaise),
        totalPaise: sumBy(days, (day) => day.totalPaise),
      },
      chart: createChart(days, request.range, (day) => day.totalPaise),
    };
  },

  async loadPage(executor, request) {
    const rows = await selectExpenses(executor, request)
      .select('category')
      .select(SUMS)
      .groupBy('category')
      .orderBy('totalPaise', 'desc')
      .execute();
    const items = rows.map((row): ReportRow => ({
      key: row.category,
      cells: row,
      link: { type: 'report', name: 'expenseEntries', range: request.range, category: row.category },
    }));
    return { items, nextCursor: null };
  },
};

export const expenseEntriesSource: ReportSource = {
  loadOverview: expensesSource.loadOverview,

  async loadPage(executor, request, { cursor, limit }) {
    const rows = await selectExpenses(executor, request, cursor)
      .selectAll()
      .orderBy('date')
      .orderBy('id')
      .limit(limit)
      .execute();
    return {
      items: rows.map((expense) => ({
        key: expense.id,
        cells: { ...expense, paymentMode: expense.mode, taxPaise: expense.gstPaise, totalPaise: expense.amountPaise },
        link: { type: 'expense', expense },
      })),
      nextCursor: getNextCursor(rows, limit, (row) => [row.date, row.id]),
    };
  },
};
