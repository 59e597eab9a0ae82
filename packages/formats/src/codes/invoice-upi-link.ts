import { createUpiLink, type BusinessDocument } from '@pos/domain';

/** Returns null unless `document` is an invoice with an amount to pay, from a shop that has a UPI ID. */
export function createInvoiceUpiLink({ type, shop, number }: BusinessDocument, amountPaise: number): string | null {
  if (type !== 'invoice' || !shop.upiId || amountPaise <= 0) return null;
  return createUpiLink({ upiId: shop.upiId, payeeName: shop.name, amountPaise, note: number });
}
