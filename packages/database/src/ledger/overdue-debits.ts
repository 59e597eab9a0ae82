import type { BusinessDate } from '@pos/domain';
import { sql } from 'kysely';
import type { Executor } from '../sql/index.ts';

export interface OverdueDebit {
  settlementId: string;
  /** Both are null for an amount-only entry. */
  documentId: string | null;
  documentNumber: string | null;
  dueDate: BusinessDate;
  outstandingPaise: number;
}

const MAX_OVERDUE_DEBIT_COUNT = 100;

/** Lists the party's longest overdue debits, from the oldest. */
export async function listOverdueDebits(
  executor: Executor,
  partyId: string,
  today: BusinessDate,
): Promise<OverdueDebit[]> {
  const { rows } = await sql<OverdueDebit>`
    SELECT settlementId, documentId, dueDate, outstandingPaise,
      (SELECT number FROM documents WHERE id = documentId) AS documentNumber
    FROM debits WHERE partyId = ${partyId} AND outstandingPaise > 0 AND dueDate < ${today}
    ORDER BY dueDate, settlementId LIMIT ${MAX_OVERDUE_DEBIT_COUNT}`.execute(executor);
  return rows;
}
