import type { BusinessDate } from '@pos/domain';
import { sql } from 'kysely';
import { createPage, isAfterNameCursor, PAGE_SIZE, type Executor, type NameCursor, type Page } from '../sql/index.ts';

export interface OverdueCustomer extends NameCursor {
  name: string;
  phone: string | null;
  overduePaise: number;
  earliestDueDate: BusinessDate;
  lastReminderDate: BusinessDate | null;
}

const LAST_REMINDER_DATE = sql<BusinessDate | null>`(
  SELECT date FROM events WHERE partyId = parties.id ORDER BY createdAt DESC LIMIT 1)`;

function getOverdueDebitsClause(today: BusinessDate) {
  return sql`FROM debits WHERE partyId = parties.id AND outstandingPaise > 0 AND dueDate < ${today}`;
}

function filterOverdueCustomers(executor: Executor, today: BusinessDate) {
  return executor
    .selectFrom('parties')
    .where('type', '=', 'customer')
    .where('archived', '=', 0)
    .where(sql<boolean>`EXISTS (SELECT 1 ${getOverdueDebitsClause(today)})`);
}

function selectOverdueCustomers(executor: Executor, today: BusinessDate, cursor: NameCursor | null) {
  return filterOverdueCustomers(executor, today)
    .select([
      'id',
      'sortKey',
      'phone',
      sql<string>`(SELECT data ->> 'name' FROM partyRecords WHERE id = parties.id)`.as('name'),
      sql<number>`(SELECT sum(outstandingPaise) ${getOverdueDebitsClause(today)})`.as('overduePaise'),
      sql<BusinessDate>`(SELECT min(dueDate) ${getOverdueDebitsClause(today)})`.as('earliestDueDate'),
      LAST_REMINDER_DATE.as('lastReminderDate'),
    ])
    .where(isAfterNameCursor(cursor))
    .orderBy('sortKey')
    .orderBy('id');
}

/** Lists by name, so that a reminder does not move its row. */
export async function listOverdueCustomers(
  executor: Executor,
  today: BusinessDate,
  cursor: NameCursor | null = null,
): Promise<Page<OverdueCustomer, NameCursor>> {
  const customers = await selectOverdueCustomers(executor, today, cursor).limit(PAGE_SIZE).execute();
  return createPage(customers, ({ sortKey, id }) => ({ sortKey, id }));
}

/** Returns the first overdue customer after `cursor` who has a phone number and was not reminded `today`. */
export async function findCustomerToRemind(
  executor: Executor,
  today: BusinessDate,
  cursor: NameCursor | null,
): Promise<OverdueCustomer | null> {
  const customer = await selectOverdueCustomers(executor, today, cursor)
    .where('phone', 'is not', null)
    .where(sql<boolean>`${LAST_REMINDER_DATE} IS NOT ${today}`)
    .limit(1)
    .executeTakeFirst();
  return customer ?? null;
}

/** Counts the overdue customers who have a phone number, and those of them who were reminded `today`. */
export function getReminderProgress(executor: Executor, today: BusinessDate) {
  return filterOverdueCustomers(executor, today)
    .select([
      sql<number>`count(phone)`.as('reachableCount'),
      sql<number>`count(phone) FILTER (WHERE ${LAST_REMINDER_DATE} = ${today})`.as('remindedCount'),
    ])
    .executeTakeFirstOrThrow();
}
