import type { BusinessDate, PartyWithBalance } from '@pos/domain';
import { getDocument } from '../documents/get-document.ts';
import { listOverdueDebits, type OverdueDebit } from '../ledger/overdue-debits.ts';
import { getParty } from '../parties/get-parties.ts';
import type { Executor } from '../sql/index.ts';

export interface ReminderTarget {
  partyId: string;
  /** An invoice of the party, or null for its whole balance. */
  documentId: string | null;
}

export interface ReminderDues {
  party: PartyWithBalance;
  amountPaise: number;
  invoice: { number: string; dueDate: BusinessDate } | null;
  /** Empty for a reminder about one invoice. */
  overdueDebits: OverdueDebit[];
  lastReminderDate: BusinessDate | null;
}

export async function getReminderDues(
  executor: Executor,
  { partyId, documentId }: ReminderTarget,
  today: BusinessDate,
): Promise<ReminderDues> {
  const party = await getParty(executor, partyId, 'customer');
  const invoice = documentId === null ? null : (await getDocument(executor, documentId)).summary;
  const lastReminder = await executor
    .selectFrom('events')
    .select('date')
    .where('partyId', '=', partyId)
    .orderBy('createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return {
    party,
    amountPaise: invoice ? invoice.outstandingPaise : party.balancePaise,
    invoice,
    overdueDebits: invoice ? [] : await listOverdueDebits(executor, partyId, today),
    lastReminderDate: lastReminder?.date ?? null,
  };
}
