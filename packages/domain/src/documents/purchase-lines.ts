import type { GstRegistration } from '../gst/index.ts';
import { MAX_QUANTITY_MILLI, MILLI_PER_UNIT } from '../numbers/index.ts';
import type { StockedProduct } from '../products/index.ts';
import type { DraftLine } from '../records/index.ts';
import { calculateDraftTotals, createProductLine } from '../sales/index.ts';
import type { DocumentDraft } from './document-draft.ts';

/** A larger difference from the supplier's bill is a wrong line, not rounding. */
export const MAX_ROUND_OFF_PAISE = 10_00;

/** Returns a line for one unit at the latest cost, which includes GST in a shop that cannot claim it. */
export function createPurchaseLine(id: string, product: StockedProduct, registration: GstRegistration): DraftLine {
  return {
    ...createProductLine(id, product, { registration, isWholesale: false }),
    listPricePaise: null,
    unitPricePaise: product.unitCostPaise ?? 0,
    gstRateBasisPoints: product.gstRateBasisPoints ?? 0,
    taxInclusive: registration !== 'regular',
  };
}

/** Returns the whole units, at least one, that raise the stock to twice the reorder level. */
export function getReorderQuantity({ stockMilli, reorderLevelMilli }: StockedProduct): number {
  const unitCount = Math.ceil((2 * reorderLevelMilli - (stockMilli ?? 0)) / MILLI_PER_UNIT);
  return Math.min(MAX_QUANTITY_MILLI, Math.max(1, unitCount) * MILLI_PER_UNIT);
}

/** Like `calculateDraftTotals`, with the draft's own `roundOffPaise` when it has one. */
export function calculateTotalsWithRoundOff(
  draft: Pick<DocumentDraft, 'lines' | 'billDiscount' | 'roundOffPaise'>,
  isIntraState: boolean,
) {
  const totals = calculateDraftTotals(draft, isIntraState);
  const roundOffPaise = draft.roundOffPaise ?? totals.roundOffPaise;
  return { ...totals, roundOffPaise, totalPaise: totals.totalPaise - totals.roundOffPaise + roundOffPaise };
}
