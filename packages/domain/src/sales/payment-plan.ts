import { sumBy } from '../numbers/index.ts';
import type { PaymentMode } from '../records/index.ts';

export type TenderedAmounts = Partial<Record<'cash' | 'upi' | 'card', number>>;

export interface PaymentPlan {
  /** The money kept. */
  payments: { mode: PaymentMode; amountPaise: number }[];
  /** Null when there is no change. */
  cashTenderedPaise: number | null;
  changePaise: number;
  creditPaise: number;
  /** How far UPI and card together exceed what is payable. They give no change, so it must be 0. */
  excessPaise: number;
}

/** Divides `payablePaise` into payments, change and credit, given what the customer hands over in each mode. */
export function planPayment(payablePaise: number, { cash = 0, upi = 0, card = 0 }: TenderedAmounts): PaymentPlan {
  const cashKeptPaise = Math.min(cash, Math.max(0, payablePaise - upi - card));
  const payments: PaymentPlan['payments'] = [
    { mode: 'cash', amountPaise: cashKeptPaise },
    { mode: 'upi', amountPaise: upi },
    { mode: 'card', amountPaise: card },
  ];
  const unpaidPaise = payablePaise - sumBy(payments, (payment) => payment.amountPaise);
  return {
    payments: payments.filter((payment) => payment.amountPaise > 0),
    cashTenderedPaise: cash > cashKeptPaise ? cash : null,
    changePaise: cash - cashKeptPaise,
    creditPaise: Math.max(0, unpaidPaise),
    excessPaise: Math.max(0, -unpaidPaise),
  };
}
