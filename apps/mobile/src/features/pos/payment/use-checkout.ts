import { completeSale, type CommandContext } from '@pos/database';
import type { BusinessDocument } from '@pos/domain';
import { useCommand } from '../../../data';
import { useServices } from '../../../services';
import { useCartStore } from '../cart/cart-provider';
import { useCartActions } from '../cart/use-cart-actions';
import type { PaymentForm } from './use-payment-form';

/** Completes the sale as `form` describes it. `run` takes the note of the UPI QR code, or null. */
export function useCheckout(
  { plan, totalPaise, dueDate }: PaymentForm,
  onCompleted: (invoice: BusinessDocument) => void,
) {
  const store = useCartStore();
  const { reportProblem } = useCartActions();
  const { haptics } = useServices();

  function sellCart(context: CommandContext, upiReference: string | null) {
    const payments = plan.payments.map((payment) => ({
      ...payment,
      reference: payment.mode === 'upi' ? upiReference : null,
    }));
    return store.finishCart((cart) =>
      completeSale(context, {
        cart,
        expectedTotalPaise: totalPaise,
        payments,
        cashTenderedPaise: plan.cashTenderedPaise,
        dueDate,
      }),
    );
  }

  return useCommand(sellCart, {
    isErrorInline: true,
    onError: (error) => reportProblem(error),
    onSuccess(invoice) {
      haptics.playEffect('success');
      onCompleted(invoice);
    },
  });
}
