import type { Expense } from '@pos/domain';
import { omitCancelled } from '../cancellations/queries.ts';
import { insertRows, type Executor } from '../sql/index.ts';

export async function projectExpenses(executor: Executor, expenses: Expense[]): Promise<void> {
  const activeExpenses = await omitCancelled(executor, expenses);
  await insertRows(
    executor,
    'expenses',
    activeExpenses.map((expense) => ({
      id: expense.id,
      date: expense.date,
      createdAt: expense.createdAt,
      category: expense.category,
      amountPaise: expense.amountPaise,
      gstPaise: expense.gstPaise,
      mode: expense.mode,
      note: expense.note,
      staffId: expense.staffId,
      deviceId: expense.deviceId,
    })),
  );
}
