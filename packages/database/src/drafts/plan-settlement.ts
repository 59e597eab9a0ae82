import { isBillType, type DocumentDraft, type PaymentEntry } from '@pos/domain';
import { getActiveDocument, type DocumentWithSummary } from '../documents/get-document.ts';
import { listSettlementEntries } from '../ledger/list-entries.ts';
import { planBillRefund, sumAmounts, takeAmount, type RefundShare } from '../payments/plan-refund.ts';
import type { Executor } from '../sql/index.ts';

/** What finalizing a draft does to the money, before any new payment. */
export interface SettlementPlan {
  settlementId: string;
  duePaise: number;
  /** The change of the party's balance. */
  balanceChangePaise: number;
  /** The bill that a corrected copy cancels. */
  original: DocumentWithSummary | null;
  /** What the original's party paid beyond the corrected total. */
  refundShares: RefundShare[];
  /** The payments that move from the original's party to another party. */
  transfers: Pick<PaymentEntry, 'mode' | 'amountPaise'>[];
}

/** All entries of a settlement have one party, so a copy for another party starts its own and the payments move. */
async function planPartyChange(
  executor: Executor,
  draftId: string,
  original: DocumentWithSummary,
  totalPaise: number,
): Promise<SettlementPlan> {
  const { settlementId, totals } = original.document;
  const moneyEntries = (await listSettlementEntries(executor, settlementId)).filter((entry) => entry.mode !== null);
  const payments = moneyEntries
    .filter((entry) => entry.kind === 'payment')
    .map(({ mode, amountPaise }) => ({ mode, amountPaise: -amountPaise }));
  const paidPaise = Math.min(totals.totalPaise, -sumAmounts(moneyEntries));
  const transfers = takeAmount(payments, Math.min(paidPaise, totalPaise));
  const duePaise = totalPaise - sumAmounts(transfers);
  const refundShares = paidPaise > totalPaise ? [{ settlementId, amountPaise: paidPaise - totalPaise }] : [];
  return { settlementId: draftId, duePaise, balanceChangePaise: duePaise, original, refundShares, transfers };
}

export async function planSettlement(
  executor: Executor,
  draft: DocumentDraft,
  totalPaise: number,
): Promise<SettlementPlan> {
  if (draft.replacesDocumentId === null) {
    const duePaise = isBillType(draft.type) ? totalPaise : 0;
    return {
      settlementId: draft.id,
      duePaise,
      balanceChangePaise: duePaise,
      original: null,
      refundShares: [],
      transfers: [],
    };
  }
  const original = await getActiveDocument(executor, draft.replacesDocumentId, [draft.type]);
  const { document, summary } = original;
  if (summary.partyId !== draft.partyId) return planPartyChange(executor, draft.id, original, totalPaise);

  const differencePaise = totalPaise - summary.totalPaise;
  return {
    settlementId: document.settlementId,
    duePaise: Math.max(0, summary.outstandingPaise + differencePaise),
    balanceChangePaise: differencePaise,
    original,
    refundShares: differencePaise < 0 ? await planBillRefund(executor, document, -differencePaise) : [],
    transfers: [],
  };
}
