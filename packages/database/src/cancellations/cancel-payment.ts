import { DomainError, PAYMENT_BALANCE_SIGNS } from '@pos/domain';
import { runCommand, type CommandContext } from '../commands/index.ts';
import { listSettlementEntries } from '../ledger/list-entries.ts';
import { sumAmounts } from '../payments/plan-refund.ts';
import { appendCancellation, assertNotCancelled, type CancelInput } from './append-cancellation.ts';

/** Cancels a payment, refund, write-off or charge, whether it is a record or is embedded in a document. */
export function cancelPayment(context: CommandContext, input: CancelInput): Promise<void> {
  return runCommand(context, 'cancelRecords', async (command) => {
    const { executor } = command;
    await assertNotCancelled(command, input.id);
    const entry = await executor.selectFrom('ledgerEntries').selectAll().where('id', '=', input.id).executeTakeFirst();
    if (!entry || !(entry.kind in PAYMENT_BALANCE_SIGNS))
      throw new DomainError({ code: 'recordNotFound', recordType: 'payment', id: input.id });

    const otherEntries = (await listSettlementEntries(executor, entry.settlementId)).filter(
      ({ id }) => id !== entry.id,
    );
    const excessRefundPaise = sumAmounts(otherEntries.filter(({ mode }) => mode !== null));
    if (entry.kind === 'payment' && excessRefundPaise > 0) throw new DomainError({ code: 'paymentRefunded' });
    if (entry.partyId === null && entry.kind === 'refund' && sumAmounts(otherEntries) < 0)
      throw new DomainError({ code: 'walkInRefundRequired' });
    await appendCancellation(command, 'payment', input, entry.documentId);
  });
}
