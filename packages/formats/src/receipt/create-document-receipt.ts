import {
  createUpiLink,
  doPricesIncludeTax,
  getTaxPaise,
  summarizeCheckout,
  type BusinessDocument,
  type Language,
} from '@pos/domain';
import { DOCUMENT_LABELS } from '../labels/index.ts';
import { ReceiptBuilder } from './receipt-builder.ts';
import { addHeader, addItems, addPayments, addTaxSummary, addTotals, type SectionContext } from './receipt-sections.ts';
import type { PaperWidth, Receipt } from './receipt.ts';

function addUpiRequest({ builder, document, labels }: SectionContext): void {
  const { upiId, name } = document.shop;
  const amountPaise = summarizeCheckout(document).creditPaise;
  if (!upiId || amountPaise <= 0) return;
  builder.addRule();
  builder.addQrCode(createUpiLink({ upiId, payeeName: name, amountPaise, note: document.number }));
  builder.addCenteredText(labels.scanToPay, 'bold');
  builder.addCenteredText(upiId);
}

/** Reads only the document's own record, so a reprint equals the first print. */
export function createDocumentReceipt(
  document: BusinessDocument,
  options: { paperWidth: PaperWidth; language: Language },
): Receipt {
  const builder = new ReceiptBuilder(options.paperWidth);
  const labels = DOCUMENT_LABELS[options.language];
  const context = { builder, document, labels, language: options.language };
  const isInvoice = document.type === 'invoice';

  addHeader(context);
  addItems(context);
  addTotals(context);
  if (isInvoice) addPayments(context);
  addTaxSummary(context);
  if (isInvoice) addUpiRequest(context);

  builder.addRule();
  if (getTaxPaise(document.totals) > 0 && doPricesIncludeTax(document.lines))
    builder.addCenteredText(labels.pricesIncludeGst);
  builder.addCenteredText(labels.thankYou, 'bold');
  return builder.receipt;
}
