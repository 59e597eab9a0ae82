import type { BusinessDate } from '@pos/domain';
import { sql } from 'kysely';
import { sumColumn, type Executor } from '../sql/index.ts';

/** Returns what customers owe on bills whose due date is (`=`) or precedes (`<`) `date`. */
export async function sumCustomerDues(executor: Executor, comparison: '=' | '<', date: BusinessDate): Promise<number> {
  const row = await executor
    .selectFrom('dueTotals')
    .select(sumColumn('outstandingPaise'))
    .where('partyType', '=', 'customer')
    .where('dueDate', comparison, date)
    .executeTakeFirstOrThrow();
  return row.outstandingPaise;
}

export async function countCustomersDueOn(executor: Executor, date: BusinessDate): Promise<number> {
  const row = await executor
    .selectFrom('debits')
    .select(sql<number>`count(DISTINCT partyId)`.as('customerCount'))
    .where('outstandingPaise', '>', sql.lit(0))
    .where('partyType', '=', 'customer')
    .where('dueDate', '=', date)
    .executeTakeFirstOrThrow();
  return row.customerCount;
}
