import { checkSale, completeSale, type CompleteSaleInput } from '@pos/database';
import type { BusinessDocument, Cart } from '@pos/domain';
import { useServices } from '../../../services';
import { useBillCommand } from '../../payments';
import { useCartStore } from '../cart/cart-provider';
import { useCartActions } from '../cart/use-cart-actions';
import type { CheckoutForm } from './use-checkout-form';

/** Completes the sale as `form` describes it. */
export function useCheckout(
  { plan, totalPaise, dueDate }: CheckoutForm,
  onCompleted: (invoice: BusinessDocument) => void,
) {
  const store = useCartStore();
  const { reportProblem } = useCartActions();
  const { haptics } = useServices();

  function createInput(
    cart: Cart,
    { payments, cashTenderedPaise }: typeof plan,
    upiReference: string | null,
  ): CompleteSaleInput {
    const referencedPayments = payments.map((payment) => ({
      ...payment,
      reference: payment.mode === 'upi' ? upiReference : null,
    }));
    return { cart, expectedTotalPaise: totalPaise, payments: referencedPayments, cashTenderedPaise, dueDate };
  }

  const { run, ...command } = useBillCommand({
    checkBill: (context, upiPlan: typeof plan) => checkSale(context, createInput(store.getState().cart, upiPlan, null)),
    saveBill: (context, upiReference: string | null) =>
      store.finishCart((cart) => completeSale(context, createInput(cart, plan, upiReference))),
    onSuccess(invoice) {
      haptics.playEffect('success');
      onCompleted(invoice);
    },
    onError: (error) => void reportProblem(error),
  });

  return {
    ...command,
    /** Takes the note of the UPI QR code, or null. */
    completeSale: run,
  };
}
