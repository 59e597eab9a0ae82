import {
  DOCUMENT_TYPE_RULES,
  DomainError,
  type BusinessDocument,
  type PaymentEntry,
  type PaymentMode,
} from '@pos/domain';
import type { Command } from '../commands/index.ts';
import type { RefundShare } from './plan-refund.ts';

/** A null `mode` keeps the money as an advance, which a walk-in cannot have. */
export function createRefundEntries(
  command: Command,
  bill: BusinessDocument,
  shares: readonly RefundShare[],
  mode: PaymentMode | null,
): PaymentEntry[] {
  if (mode !== null)
    return shares.map((share) => ({ ...share, id: command.generateId(), kind: 'refund', mode, reference: null }));
  if (shares.length > 0 && !bill.party) throw new DomainError({ code: 'walkInRefundRequired' });
  return [];
}

/** Saves `entries` as today's payments of the party of `bill`. */
export async function appendBillPayments(
  command: Command,
  bill: BusinessDocument,
  entries: readonly PaymentEntry[],
): Promise<void> {
  if (entries.length === 0) return;
  const { partyType } = DOCUMENT_TYPE_RULES[bill.type];
  const sharedFields = { date: command.today, dueDate: null, partyId: bill.party?.id ?? null, partyType, note: '' };
  await command.appendRecords(
    'payment',
    entries.map((entry) => ({ ...entry, ...sharedFields })),
  );
}
