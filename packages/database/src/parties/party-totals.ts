import { sql } from 'kysely';
import type { Executor } from '../sql/index.ts';

export interface PartyTotals {
  /** What customers owe, and advances paid to suppliers. */
  receivablePaise: number;
  /** What is owed to suppliers, and advances held for customers. */
  payablePaise: number;
  customerCount: number;
  supplierCount: number;
  archivedCount: number;
}

export function getPartyTotals(
  executor: Executor,
  { includesSuppliers }: { includesSuppliers: boolean },
): Promise<PartyTotals> {
  const receivable = sql`iif(type = 'customer', balancePaise, -balancePaise)`;
  return executor
    .selectFrom('parties')
    .innerJoin('partyBalances', 'partyId', 'id')
    .select([
      sql<number>`coalesce(sum(max(0, ${receivable})), 0)`.as('receivablePaise'),
      sql<number>`coalesce(sum(max(0, -${receivable})), 0)`.as('payablePaise'),
      sql<number>`count(*) FILTER (WHERE type = 'customer' AND NOT archived)`.as('customerCount'),
      sql<number>`count(*) FILTER (WHERE type = 'supplier' AND NOT archived)`.as('supplierCount'),
      sql<number>`count(*) FILTER (WHERE archived)`.as('archivedCount'),
    ])
    .$if(!includesSuppliers, (query) => query.where('type', '=', 'customer'))
    .executeTakeFirstOrThrow();
}
