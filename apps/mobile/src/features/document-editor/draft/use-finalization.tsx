import { checkDraft, finalizeDraft, type FinalizeDraftInput } from '@pos/database';
import { getErrorDetails } from '@pos/domain';
import { useBillCommand } from '../../payments';
import { InsufficientStockSheet, PriceAboveMrpSheet } from '../../pos';
import { useOpenSavedDocument } from '../use-open-saved-document';
import type { DraftEditor } from './use-draft';

type Settlement = Pick<FinalizeDraftInput, 'payment' | 'refundMode'>;

export function useFinalization({ draft, resolved }: DraftEditor) {
  const bill = { draft, expectedTotalPaise: resolved.totals.totalPaise };
  return useBillCommand({
    checkBill: (context, settlement: Settlement) => checkDraft(context, { ...bill, ...settlement }),
    saveBill: (context, settlement: Settlement) => finalizeDraft(context, { ...bill, ...settlement }),
    onSuccess: useOpenSavedDocument(),
  });
}

export type Finalization = ReturnType<typeof useFinalization>;

/** Offers the counter's fixes when stock or an MRP has refused the document. */
export function FinalizationProblem({ finalization: { error, clearError } }: { finalization: Finalization }) {
  const stockDetails = getErrorDetails(error, 'insufficientStock');
  if (stockDetails) return <InsufficientStockSheet details={stockDetails} onFixed={clearError} onClose={clearError} />;
  const mrpDetails = getErrorDetails(error, 'priceAboveMrp');
  return mrpDetails && <PriceAboveMrpSheet details={mrpDetails} onFixed={clearError} onClose={clearError} />;
}
