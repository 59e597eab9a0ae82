import { formatAmount, formatNumericDate, summarizeCheckout } from '@pos/domain';
import { createInvoiceUpiLink } from '../codes/invoice-upi-link.ts';
import type { SectionContext } from './receipt-sections.ts';

/** Adds how a bill was paid when it was saved. */
export function addPayments({ builder, document, labels }: SectionContext): void {
  const { payments, changePaise, creditPaise, oldDuesPaidPaise, advanceUsedPaise } = summarizeCheckout(document);
  const { dueDate, previousBalancePaise, carriedPaymentPaise } = document;
  if (carriedPaymentPaise > 0) builder.addValue(labels.paid, formatAmount(carriedPaymentPaise));
  if (oldDuesPaidPaise > 0) builder.addValue(labels.oldDuesPaid, formatAmount(oldDuesPaidPaise));
  for (const { mode, amountPaise } of payments) {
    builder.addValue(labels.paymentModes[mode], formatAmount(amountPaise + (mode === 'cash' ? changePaise : 0)));
  }
  if (advanceUsedPaise > 0) builder.addValue(labels.advanceUsed, formatAmount(advanceUsedPaise));
  if (changePaise > 0) builder.addValue(labels.change, formatAmount(changePaise));
  if (creditPaise > 0) builder.addValue(labels.onCredit, formatAmount(creditPaise));
  if (creditPaise > 0 && dueDate) builder.addValue(labels.dueDate, formatNumericDate(dueDate));

  const balanceChangePaise = creditPaise + advanceUsedPaise - oldDuesPaidPaise;
  if (previousBalancePaise !== null && balanceChangePaise !== 0) {
    builder.addValue(labels.previousBalance, formatAmount(previousBalancePaise));
    builder.addValue(labels.newBalance, formatAmount(previousBalancePaise + balanceChangePaise), { emphasis: 'bold' });
  }
}

export function addRefunds({ builder, document, labels }: SectionContext): void {
  for (const { kind, mode, amountPaise } of document.payments) {
    if (kind !== 'refund' || mode === null) continue;
    builder.addValue(`${labels.refund} (${labels.paymentModes[mode]})`, formatAmount(amountPaise));
  }
}

export function addUpiRequest({ builder, document, labels }: SectionContext, outstandingPaise: number): void {
  const upiLink = createInvoiceUpiLink(document, outstandingPaise);
  if (!upiLink) return;
  builder.addRule();
  builder.addValue(labels.dueOnBill, formatAmount(outstandingPaise), { emphasis: 'bold' });
  builder.addQrCode(upiLink);
  builder.addCenteredText(labels.scanToPay, 'bold');
  builder.addCenteredText(document.shop.upiId ?? '');
}
