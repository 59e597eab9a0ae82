import { calculateDocumentTotals, calculateLineTotals, type PricedLine } from '../gst/index.ts';
import { BASIS_POINTS_PER_WHOLE, multiplyAndDivide, sumBy } from '../numbers/index.ts';
import type { BillDiscount } from '../records/index.ts';

const LARGE_DISCOUNT_BASIS_POINTS = 1000;
// Rounding a line's net amount, its two taxes and its share of the bill discount moves its total this much at most.
const ROUNDING_TOLERANCE_PAISE = 3;

/** The priced part of a cart or a draft. */
export interface PricedDraft<Line extends PricedLine = PricedLine> {
  lines: readonly Line[];
  billDiscount: BillDiscount | null;
}

/** Returns the tax-inclusive sum that a bill discount applies to. */
export function sumLineTotals(lines: readonly PricedLine[], isIntraState: boolean): number {
  return sumBy(lines, (line) => calculateLineTotals(line, isIntraState).totalPaise);
}

function getBillDiscountPaise({ lines, billDiscount }: PricedDraft, isIntraState: boolean): number {
  if (!billDiscount) return 0;
  if (billDiscount.type === 'amount') return billDiscount.amountPaise;
  return multiplyAndDivide([sumLineTotals(lines, isIntraState), billDiscount.basisPoints], BASIS_POINTS_PER_WHOLE);
}

export function calculateDraftTotals<Line extends PricedLine>(draft: PricedDraft<Line>, isIntraState: boolean) {
  const billDiscountPaise = getBillDiscountPaise(draft, isIntraState);
  return calculateDocumentTotals({ lines: draft.lines, isIntraState, billDiscountPaise });
}

/** Returns whether any line's own discount and its share of the bill discount together exceed 10%. */
export function hasLargeDiscount(draft: PricedDraft, isIntraState: boolean): boolean {
  const hasLineDiscount = draft.lines.some((line) => line.discountBasisPoints > 0 || (line.discountPaise ?? 0) > 0);
  if (!hasLineDiscount && !draft.billDiscount) return false;

  return calculateDraftTotals(draft, isIntraState).lines.some((line) => {
    const fullPaise = calculateLineTotals(
      { ...line, discountBasisPoints: 0, discountPaise: 0 },
      isIntraState,
    ).totalPaise;
    const discountPaise = fullPaise - line.totalPaise;
    const limitPaise = multiplyAndDivide([fullPaise, LARGE_DISCOUNT_BASIS_POINTS], BASIS_POINTS_PER_WHOLE);
    return discountPaise > limitPaise + ROUNDING_TOLERANCE_PAISE;
  });
}
