import type { BusinessDocument, PaymentEntry, PaymentMode } from '@pos/domain';
import { appendCancellation } from '../cancellations/append-cancellation.ts';
import type { Command } from '../commands/index.ts';
import { appendDocument, type DocumentFields } from '../documents/append-document.ts';
import { appendBillPayments, createRefundEntries } from '../payments/payment-entries.ts';
import type { SettlementPlan } from './plan-settlement.ts';

interface Replacement extends Pick<SettlementPlan, 'refundShares' | 'transfers'> {
  original: BusinessDocument;
  copy: DocumentFields;
  /** The difference that is paid now. */
  payments: PaymentEntry[];
  refundMode: PaymentMode | null;
}

/** Saves `copy` and cancels `original`. Money moves today, whatever the copy's date, so the copy embeds none. */
export async function replaceBill(
  command: Command,
  { original, copy, payments, transfers, refundShares, refundMode }: Replacement,
): Promise<BusinessDocument> {
  command.assertPermission('cancelRecords');
  const bill = await appendDocument(command, copy);
  await appendCancellation(command, 'document', { id: original.id, reason: `${original.number} → ${bill.number}` });

  const createTransferEntries = (kind: 'refund' | 'payment', { settlementId }: BusinessDocument) =>
    transfers.map((transfer) => ({ ...transfer, id: command.generateId(), kind, reference: null, settlementId }));
  await appendBillPayments(command, original, [
    ...createTransferEntries('refund', original),
    ...createRefundEntries(command, original, refundShares, refundMode),
  ]);
  await appendBillPayments(command, bill, [...createTransferEntries('payment', bill), ...payments]);
  return bill;
}
