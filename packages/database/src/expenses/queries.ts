import type { DateRange } from '@pos/domain';
import { sql } from 'kysely';
import { createPage, PAGE_SIZE, sumColumn, type Executor, type Page } from '../sql/index.ts';
import type { ExpenseTables } from './tables.ts';

export type ExpenseSummary = ExpenseTables['expenses'];
export type ExpenseCursor = Pick<ExpenseSummary, 'date' | 'createdAt' | 'id'>;

export interface ExpenseFilter {
  range: DateRange;
  category: string | null;
}

const RECENT_EXPENSE_COUNT = 1000;

function selectExpenses(executor: Executor, { range, category }: ExpenseFilter) {
  const query = executor.selectFrom('expenses').where('date', '>=', range.startDate).where('date', '<=', range.endDate);
  return category === null ? query : query.where('category', '=', category);
}

/** Lists expenses from the newest. */
export async function listExpenses(
  executor: Executor,
  filter: ExpenseFilter,
  cursor: ExpenseCursor | null = null,
): Promise<Page<ExpenseSummary, ExpenseCursor>> {
  let query = selectExpenses(executor, filter).selectAll();
  if (cursor)
    query = query.where(sql<boolean>`(date, createdAt, id) < (${cursor.date}, ${cursor.createdAt}, ${cursor.id})`);
  const rows = await query
    .orderBy('date', 'desc')
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE)
    .execute();
  return createPage(rows, ({ date, createdAt, id }) => ({ date, createdAt, id }));
}

export function sumExpenses(
  executor: Executor,
  filter: ExpenseFilter,
): Promise<{ amountPaise: number; gstPaise: number }> {
  return selectExpenses(executor, filter)
    .select([sumColumn('amountPaise'), sumColumn('gstPaise')])
    .executeTakeFirstOrThrow();
}

/** Lists the categories of the latest expenses by name. */
export async function listExpenseCategories(executor: Executor): Promise<string[]> {
  const { rows } = await sql<{ category: string }>`
    SELECT DISTINCT category FROM (SELECT category FROM expenses ORDER BY date DESC LIMIT ${RECENT_EXPENSE_COUNT})
    ORDER BY category`.execute(executor);
  return rows.map((row) => row.category);
}
