import {
  doPricesIncludeTax,
  getTaxPaise,
  isBillType,
  isSaleType,
  summarizeCheckout,
  type BusinessDocument,
  type Language,
} from '@pos/domain';
import { DOCUMENT_LABELS } from '../labels/index.ts';
import { addPayments, addRefunds, addUpiRequest } from './payment-sections.ts';
import { ReceiptBuilder } from './receipt-builder.ts';
import { addHeader, addItems, addRegisteredBuyerFields, addTaxSummary, addTotals } from './receipt-sections.ts';
import type { PaperWidth, Receipt } from './receipt.ts';

interface DocumentReceiptOptions {
  paperWidth: PaperWidth;
  language: Language;
  isCancelled?: boolean;
  /** What the UPI QR code asks for. The default is the amount that was unpaid when the document was saved. */
  outstandingPaise?: number;
}

/** A reprint equals the first print, except that it marks a cancellation and never asks for a paid amount. */
export function createDocumentReceipt(document: BusinessDocument, options: DocumentReceiptOptions): Receipt {
  const { paperWidth, language, isCancelled = false } = options;
  const builder = new ReceiptBuilder(paperWidth);
  const labels = DOCUMENT_LABELS[language];
  const context = { builder, document, labels, language };

  addHeader(context, isCancelled);
  addItems(context);
  addTotals(context);
  if (isBillType(document.type)) addPayments(context);
  addRefunds(context);
  addTaxSummary(context);
  if (!isCancelled) addUpiRequest(context, options.outstandingPaise ?? summarizeCheckout(document).creditPaise);

  builder.addRule();
  builder.addText(document.notes);
  addRegisteredBuyerFields(context);
  if (getTaxPaise(document.totals) > 0 && doPricesIncludeTax(document.lines))
    builder.addCenteredText(labels.pricesIncludeGst);
  if (isSaleType(document.type)) builder.addCenteredText(labels.thankYou, 'bold');
  return builder.receipt;
}
