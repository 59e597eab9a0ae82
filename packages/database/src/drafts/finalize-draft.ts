import {
  amountSchema,
  assertNotInFuture,
  codeSchema,
  documentDraftSchema,
  DomainError,
  getCreditLimitExcess,
  getDraftDates,
  getDraftPermission,
  isBillType,
  parseInput,
  paymentModeSchema,
  positiveAmountSchema,
  type BusinessDate,
  type BusinessDocument,
  type DocumentDraft,
  type PaymentEntry,
} from '@pos/domain';
import { z } from 'zod';
import { runCommand, type Command, type CommandContext } from '../commands/index.ts';
import { appendDocument } from '../documents/append-document.ts';
import { assertCancellable, assertStockCovers, reverseStockChanges } from '../documents/document-checks.ts';
import { getActiveDocument } from '../documents/get-document.ts';
import { findRecord } from '../records/read-records.ts';
import { planSettlement } from './plan-settlement.ts';
import { priceDraft } from './price-draft.ts';
import { replaceBill } from './replace-bill.ts';
import { resolveDraft } from './resolve-draft.ts';
import { removeDraft } from './write-drafts.ts';

const inputSchema = z.object({
  draft: documentDraftSchema,
  /** The total that the user was shown. */
  expectedTotalPaise: amountSchema,
  payment: z
    .object({
      mode: paymentModeSchema,
      amountPaise: positiveAmountSchema,
      reference: codeSchema.nullable().default(null),
    })
    .nullable(),
  /** Applies when a corrected copy totals less than was paid. Null keeps the difference as an advance. */
  refundMode: paymentModeSchema.nullable(),
});
export type FinalizeDraftInput = z.input<typeof inputSchema>;

function getHeaderFields(draft: DocumentDraft, today: BusinessDate, isOnCredit: boolean) {
  const { id, type, deliveryAddress, notes, sourceDocumentId, replacesDocumentId } = draft;
  const { date, dueDate } = getDraftDates(draft, today);
  assertNotInFuture(date, today);
  const billNumber = draft.supplierBillNumber.trim();
  return {
    id,
    type,
    date,
    deliveryAddress,
    notes,
    sourceDocumentId,
    replacesDocumentId,
    dueDate: isOnCredit ? dueDate : null,
    vehicleNumber: draft.vehicleNumber.trim() || null,
    supplierBill: billNumber === '' ? null : { number: billNumber, date: draft.supplierBillDate ?? date },
  };
}

/** Another phone can have converted or cancelled the source. Call it once the draft no longer marks the source. */
async function assertSourceOpen({ executor }: Command, { sourceDocumentId }: DocumentDraft) {
  if (sourceDocumentId === null) return;
  const { summary } = await getActiveDocument(executor, sourceDocumentId, ['quotation', 'purchaseOrder']);
  if (summary.isConverted) throw new DomainError({ code: 'documentConverted', number: summary.number });
}

/** Applies the checks of a draft, and returns its document's fields without writing anything. */
async function prepareDocument(command: Command, { draft, expectedTotalPaise, payment }: z.output<typeof inputSchema>) {
  const { executor } = command;
  const resolved = await resolveDraft(executor, draft);
  const priced = await priceDraft(command, draft, resolved);
  const { totalPaise } = priced.totals;
  if (totalPaise !== expectedTotalPaise) throw new DomainError({ code: 'totalChanged', totalPaise });

  const plan = await planSettlement(executor, draft, totalPaise);
  const { settlementId, original } = plan;
  if (original) await assertCancellable(executor, command.shop, original.summary);
  await assertStockCovers(command, [...priced.lines, ...reverseStockChanges(original?.document.lines ?? [])]);

  const { party } = resolved;
  const paidPaise = payment?.amountPaise ?? 0;
  const creditPaise = plan.duePaise - paidPaise;
  if (creditPaise < 0) throw new DomainError({ code: 'paymentExceedsDues', maxPaise: plan.duePaise });
  if (creditPaise > 0 && !party) throw new DomainError({ code: 'customerRequired' });
  if (party && getCreditLimitExcess(party, plan.balanceChangePaise - paidPaise) > 0)
    command.assertPermission('exceedCreditLimit');

  const fields = { ...getHeaderFields(draft, command.today, creditPaise > 0), ...priced, settlementId };
  return { fields, plan, party, creditPaise };
}

/** Throws what `finalizeDraft` would refuse, so that it is known before the customer pays. */
export function checkDraft(context: CommandContext, input: FinalizeDraftInput): Promise<void> {
  return runCommand(context, getDraftPermission(input.draft.type), async (command) => {
    command.assertLicense();
    await prepareDocument(command, parseInput(inputSchema, input));
  });
}

/** Saves a draft as a numbered document and deletes it. A second call with the same draft returns that document. */
export function finalizeDraft(context: CommandContext, input: FinalizeDraftInput): Promise<BusinessDocument> {
  return runCommand(context, getDraftPermission(input.draft.type), async (command) => {
    const parsedInput = parseInput(inputSchema, input);
    const { draft, payment, refundMode } = parsedInput;
    const savedDocument = await findRecord(command.executor, 'document', draft.id);
    if (savedDocument) return savedDocument;
    await removeDraft(command, draft);
    if (draft.replacesDocumentId === null) await assertSourceOpen(command, draft);

    const { fields, plan, party, creditPaise } = await prepareDocument(command, parsedInput);
    const { settlementId, original } = plan;
    const payments: PaymentEntry[] = payment
      ? [{ ...payment, id: command.generateId(), kind: 'payment', settlementId }]
      : [];
    if (original) {
      const copy = { ...fields, carriedPaymentPaise: fields.totals.totalPaise - creditPaise };
      return replaceBill(command, { ...plan, original: original.document, copy, payments, refundMode });
    }
    const previousBalancePaise = party && isBillType(draft.type) ? party.balancePaise : null;
    return appendDocument(command, { ...fields, payments, previousBalancePaise });
  });
}
