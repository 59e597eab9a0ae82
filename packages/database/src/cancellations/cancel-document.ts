import { DOCUMENT_TYPES, isBillType, type PaymentMode } from '@pos/domain';
import { runCommand, type CommandContext } from '../commands/index.ts';
import { assertCancellable, assertStockCovers, reverseStockChanges } from '../documents/document-checks.ts';
import { getActiveDocument } from '../documents/get-document.ts';
import { appendBillPayments, createRefundEntries } from '../payments/payment-entries.ts';
import { planBillRefund } from '../payments/plan-refund.ts';
import { appendCancellation, type CancelInput } from './append-cancellation.ts';

/** Reverses the document's stock and balance. Its payments stand: `refundMode` pays them back, and null keeps them. */
export function cancelDocument(
  context: CommandContext,
  input: CancelInput & { refundMode: PaymentMode | null },
): Promise<void> {
  return runCommand(context, 'cancelRecords', async (command) => {
    const { executor } = command;
    const { document, summary } = await getActiveDocument(executor, input.id, DOCUMENT_TYPES);
    await assertCancellable(executor, command.shop, summary);
    await assertStockCovers(command, reverseStockChanges(document.lines));

    const shares = isBillType(document.type)
      ? await planBillRefund(executor, document, document.totals.totalPaise)
      : [];
    await appendCancellation(command, 'document', input);
    await appendBillPayments(command, document, createRefundEntries(command, document, shares, input.refundMode));
  });
}
