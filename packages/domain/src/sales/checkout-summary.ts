import { sumBy } from '../numbers/index.ts';
import { PAYMENT_MODES, type BusinessDocument, type PaymentMode } from '../records/index.ts';

export interface CheckoutSummary {
  /** The money kept, by mode, including what went to old dues. */
  payments: { mode: PaymentMode; amountPaise: number }[];
  oldDuesPaidPaise: number;
  advanceUsedPaise: number;
  /** The part of the total that neither a payment nor the party's advance covered. */
  creditPaise: number;
  changePaise: number;
}

/** Describes the payments that were taken with `document`. Later payments do not change it. */
export function summarizeCheckout(document: BusinessDocument): CheckoutSummary {
  const entries = document.payments.filter((entry) => entry.kind === 'payment');
  const sumMode = (mode: PaymentMode) => sumBy(entries, (entry) => (entry.mode === mode ? entry.amountPaise : 0));
  const billPaidPaise = sumBy(entries, (entry) =>
    entry.settlementId === document.settlementId ? entry.amountPaise : 0,
  );
  const unpaidPaise = document.totals.totalPaise - document.carriedPaymentPaise - billPaidPaise;
  const advanceUsedPaise = Math.min(unpaidPaise, Math.max(0, -(document.previousBalancePaise ?? 0)));
  return {
    payments: PAYMENT_MODES.map((mode) => ({ mode, amountPaise: sumMode(mode) })).filter(
      ({ amountPaise }) => amountPaise > 0,
    ),
    oldDuesPaidPaise: sumBy(entries, (entry) => entry.amountPaise) - billPaidPaise,
    advanceUsedPaise,
    creditPaise: unpaidPaise - advanceUsedPaise,
    changePaise: document.cashTenderedPaise === null ? 0 : document.cashTenderedPaise - sumMode('cash'),
  };
}
