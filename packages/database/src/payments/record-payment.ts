import {
  assertNotInFuture,
  DOCUMENT_TYPE_RULES,
  DomainError,
  getCreditLimitExcess,
  getDraftDates,
  idSchema,
  parseInput,
  paymentSchema,
  type PartyType,
  type PartyWithBalance,
  type PaymentKind,
  type Permission,
} from '@pos/domain';
import type { z } from 'zod';
import { runCommand, type Command, type CommandContext } from '../commands/index.ts';
import { getActiveDocument } from '../documents/get-document.ts';
import { getParty } from '../parties/get-parties.ts';
import { findRecord } from '../records/read-records.ts';
import { planAdvanceRefund, sumAmounts, takeAmount } from './plan-refund.ts';

const inputSchema = paymentSchema
  .pick({
    id: true,
    kind: true,
    mode: true,
    amountPaise: true,
    reference: true,
    date: true,
    dueDate: true,
    note: true,
    partyId: true,
  })
  .extend({
    /** The bill that a `payment` settles first. Its party replaces `partyId`. */
    documentId: idSchema.nullable(),
  })
  .refine(
    ({ kind, mode }) => (kind === 'payment' || kind === 'refund') === (mode !== null),
    'mode must be set for a payment or a refund, and null otherwise',
  )
  .refine(
    ({ kind, documentId }) => kind === 'payment' || documentId === null,
    'documentId requires the kind "payment"',
  );
export type RecordPaymentInput = z.infer<typeof inputSchema>;

const CUSTOMER_PERMISSIONS: Record<PaymentKind, Permission> = {
  payment: 'collectPayments',
  charge: 'sell',
  refund: 'createReturns',
  writeOff: 'cancelRecords',
};

/** Whose entry it is, and the settlements that its amount is divided over. */
interface Allocation {
  partyId: string | null;
  partyType: PartyType;
  shares: { settlementId: string; amountPaise: number }[];
}

async function allocateToBill({ executor }: Command, documentId: string, amountPaise: number): Promise<Allocation> {
  const { document, summary } = await getActiveDocument(executor, documentId, ['invoice', 'purchase']);
  if (!document.party && amountPaise > summary.outstandingPaise)
    throw new DomainError({ code: 'paymentExceedsDues', maxPaise: summary.outstandingPaise });
  return {
    partyId: summary.partyId,
    partyType: DOCUMENT_TYPE_RULES[document.type].partyType,
    shares: [{ settlementId: document.settlementId, amountPaise }],
  };
}

async function getRefundShares({ executor }: Command, party: PartyWithBalance, amountPaise: number) {
  const credits = await planAdvanceRefund(executor, party);
  const maxPaise = sumAmounts(credits);
  if (amountPaise > maxPaise) throw new DomainError({ code: 'refundExceedsPaid', maxPaise });
  return takeAmount(credits, amountPaise);
}

async function allocateToParty(
  command: Command,
  { id, kind, amountPaise, partyId }: RecordPaymentInput,
): Promise<Allocation> {
  if (partyId === null)
    throw new DomainError({ code: 'invalidInput', description: 'partyId or documentId is required' });
  const party = await getParty(command.executor, partyId);
  if (kind === 'writeOff' && amountPaise > party.balancePaise)
    throw new DomainError({ code: 'writeOffExceedsBalance', maxPaise: Math.max(0, party.balancePaise) });
  if (kind === 'charge' && getCreditLimitExcess(party, amountPaise) > 0) command.assertPermission('exceedCreditLimit');
  const shares =
    kind === 'refund' ? await getRefundShares(command, party, amountPaise) : [{ settlementId: id, amountPaise }];
  return { partyId, partyType: party.type, shares };
}

/** Records a payment, refund, write-off or amount-only charge. A second call with the same `id` does nothing. */
export function recordPayment(context: CommandContext, input: RecordPaymentInput): Promise<void> {
  return runCommand(context, null, async (command) => {
    const fields = parseInput(inputSchema, input);
    if (await findRecord(command.executor, 'payment', fields.id)) return;
    assertNotInFuture(fields.date, command.today);
    const dueDate = fields.kind === 'charge' ? getDraftDates(fields, command.today).dueDate : null;
    if (dueDate !== null && dueDate < fields.date) throw new DomainError({ code: 'dueDateBeforeDate' });

    const { shares, ...partyFields } =
      fields.documentId === null
        ? await allocateToParty(command, fields)
        : await allocateToBill(command, fields.documentId, fields.amountPaise);
    command.assertPermission(
      partyFields.partyType === 'customer' ? CUSTOMER_PERMISSIONS[fields.kind] : 'managePurchases',
    );
    await command.appendRecords(
      'payment',
      shares.map((share, index) => ({
        ...fields,
        ...partyFields,
        ...share,
        dueDate,
        id: index === 0 ? fields.id : command.generateId(),
      })),
    );
  });
}
