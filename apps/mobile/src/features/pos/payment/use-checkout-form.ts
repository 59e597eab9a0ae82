import {
  addToDate,
  DEFAULT_CREDIT_DAY_COUNT,
  getCreditLimitExcess,
  planPayment,
  sumBy,
  type TenderedAmounts,
} from '@pos/domain';
import { useState } from 'react';
import { useToday } from '../../../data';
import { useKeypadFields } from '../../../ui';
import { useCart } from '../cart/cart-provider';

export type PaymentMethod = 'cash' | 'upi' | 'card' | 'credit' | 'split';

/** The state of `CheckoutSheet`, and the payment plan that follows from it. */
export function useCheckoutForm() {
  const today = useToday();
  const customer = useCart((state) => state.customer);
  const totalPaise = useCart((state) => state.totals.totalPaise);
  const [method, setMethod] = useState<PaymentMethod>('cash');
  const [includesBalance, setIncludesBalance] = useState(false);
  const [dueDate, setDueDate] = useState(addToDate(today, { days: DEFAULT_CREDIT_DAY_COUNT }));

  // Old dues raise the payable amount, and an advance lowers it.
  const includedBalancePaise = includesBalance && method !== 'credit' ? (customer?.balancePaise ?? 0) : 0;
  const payablePaise = Math.max(0, totalPaise + includedBalancePaise);
  const cashKeypad = useKeypadFields({ received: { kind: 'amount', initialValue: payablePaise } }, 'received');
  const splitKeypad = useKeypadFields(
    { cash: { kind: 'amount' }, upi: { kind: 'amount' }, card: { kind: 'amount' } },
    'cash',
  );

  const tenderedByMethod: Record<PaymentMethod, TenderedAmounts> = {
    cash: { cash: cashKeypad.getValue('received') },
    upi: { upi: payablePaise },
    card: { card: payablePaise },
    credit: {},
    split: { cash: splitKeypad.getValue('cash'), upi: splitKeypad.getValue('upi'), card: splitKeypad.getValue('card') },
  };
  const plan = planPayment(payablePaise, tenderedByMethod[method]);
  const balanceChangePaise = totalPaise - sumBy(plan.payments, (payment) => payment.amountPaise);

  return {
    customer,
    totalPaise,
    payablePaise,
    plan,
    /** The credit that an advance does not cover. */
    newDuesPaise: Math.min(plan.creditPaise, Math.max(0, (customer?.balancePaise ?? 0) + balanceChangePaise)),
    upiPaise: tenderedByMethod[method].upi ?? 0,
    limitExcessPaise: customer ? getCreditLimitExcess(customer, balanceChangePaise) : 0,
    method,
    setMethod,
    includesBalance,
    setIncludesBalance,
    dueDate,
    setDueDate,
    cashKeypad,
    splitKeypad,
  };
}

export type CheckoutForm = ReturnType<typeof useCheckoutForm>;
