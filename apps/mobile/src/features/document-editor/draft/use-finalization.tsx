import { finalizeDraft, type FinalizeDraftInput } from '@pos/database';
import { getErrorDetails } from '@pos/domain';
import { useCommand } from '../../../data';
import { InsufficientStockSheet, PriceAboveMrpSheet } from '../../pos';
import { useOpenSavedDocument } from '../use-open-saved-document';
import type { DraftEditor } from './use-draft';

export function useFinalization({ draft, resolved }: DraftEditor) {
  const openSavedDocument = useOpenSavedDocument();
  return useCommand(
    (context, settlement: Pick<FinalizeDraftInput, 'payment' | 'refundMode'>) =>
      finalizeDraft(context, { ...settlement, draft, expectedTotalPaise: resolved.totals.totalPaise }),
    { isErrorInline: true, onSuccess: openSavedDocument },
  );
}

export type Finalization = ReturnType<typeof useFinalization>;

/** Offers the counter's fixes when stock or an MRP has refused the document. */
export function FinalizationProblem({ finalization: { error, clearError } }: { finalization: Finalization }) {
  const stockDetails = getErrorDetails(error, 'insufficientStock');
  if (stockDetails) return <InsufficientStockSheet details={stockDetails} onFixed={clearError} onClose={clearError} />;
  const mrpDetails = getErrorDetails(error, 'priceAboveMrp');
  return mrpDetails && <PriceAboveMrpSheet details={mrpDetails} onFixed={clearError} onClose={clearError} />;
}
