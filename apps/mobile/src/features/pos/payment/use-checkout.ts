import { checkSale, completeSale, type CommandContext, type CompleteSaleInput } from '@pos/database';
import type { BusinessDocument, Cart } from '@pos/domain';
import { useState } from 'react';
import { useCommand } from '../../../data';
import { useServices } from '../../../services';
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
  // Set while the QR code is shown. The sale is approved first, so that a customer never pays for one that is refused.
  const [upiApproverIds, setUpiApproverIds] = useState<readonly string[] | null>(null);
  const errorOptions = { isErrorInline: true, onError: (error: Error) => void reportProblem(error) };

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

  async function approveSale(context: CommandContext, upiPlan: typeof plan) {
    await checkSale(context, createInput(store.getState().cart, upiPlan, null));
    return context.approverIds ?? [];
  }

  function sellCart(context: CommandContext, upiReference: string | null) {
    const approverIds = [...(context.approverIds ?? []), ...(upiApproverIds ?? [])];
    return store.finishCart((cart) => completeSale({ ...context, approverIds }, createInput(cart, plan, upiReference)));
  }

  const approval = useCommand(approveSale, {
    ...errorOptions,
    onSuccess: (approverIds) => setUpiApproverIds(approverIds),
  });
  const sale = useCommand(sellCart, {
    ...errorOptions,
    onSuccess(invoice) {
      haptics.playEffect('success');
      onCompleted(invoice);
    },
  });

  function clearError() {
    if (sale.error) sale.clearError();
    if (approval.error) approval.clearError();
  }

  return {
    /** Takes the note of the UPI QR code, or null. */
    completeSale: sale.run,
    isPending: sale.isPending || approval.isPending,
    error: sale.error ?? approval.error,
    clearError,
    isQrCodeShown: upiApproverIds !== null,
    showQrCode: approval.run,
    hideQrCode: () => setUpiApproverIds(null),
  };
}
