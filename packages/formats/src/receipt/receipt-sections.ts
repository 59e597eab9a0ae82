import {
  calculateLineNetPaise,
  formatAmount,
  formatItemName,
  formatNumericDate,
  formatPercent,
  formatPhone,
  formatQuantity,
  formatState,
  formatTime,
  getDocumentTitle,
  getStateTaxName,
  getTaxPaise,
  getTotalsRows,
  getUnitLabel,
  summarizeCheckout,
  summarizeTaxByRate,
  type BusinessDocument,
  type DocumentLine,
  type Language,
} from '@pos/domain';
import { COMPOSITION_DECLARATION, type DocumentLabels } from '../labels/index.ts';
import type { ReceiptBuilder } from './receipt-builder.ts';

export interface SectionContext {
  builder: ReceiptBuilder;
  document: BusinessDocument;
  language: Language;
  labels: DocumentLabels;
}

const ITEM_COLUMN_COUNTS = [8, 9, 10];
const TAX_COLUMN_COUNTS = { 58: [10, 8, 8], 80: [14, 11, 10] };

export function addHeader({ builder, document, language, labels }: SectionContext): void {
  const { shop, party } = document;
  if (shop.registration === 'composition') builder.addCenteredText(COMPOSITION_DECLARATION);
  builder.addCenteredText(shop.name.toUpperCase(), 'large');
  builder.addCenteredText(shop.address);
  if (shop.phone) builder.addCenteredText(`${labels.phone} ${formatPhone(shop.phone)}`);
  if (shop.gstin) builder.addCenteredText(`GSTIN ${shop.gstin}`);
  builder.addRule();

  builder.addValue(labels.titles[getDocumentTitle(document)].toUpperCase(), document.number, { emphasis: 'bold' });
  builder.addValue(`${formatNumericDate(document.date)} ${formatTime(document.createdAt)}`, party ? '' : labels.walkIn);
  if (party) {
    builder.addText(party.name, { emphasis: 'bold' });
    builder.addText(party.address);
    if (party.gstin) builder.addText(`GSTIN ${party.gstin}`);
  }
  if (!document.isIntraState)
    builder.addText(`${labels.placeOfSupply}: ${formatState(document.placeOfSupplyStateCode, language)}`);
  builder.addRule();
}

function addItem({ builder, document, language, labels }: SectionContext, line: DocumentLine): void {
  const name = formatItemName(line, language);
  const unitLabel = line.unit === 'piece' ? '' : ` ${getUnitLabel(line.unit, language, line.quantityMilli)}`;
  const quantity = formatQuantity(line.quantityMilli) + unitLabel;
  const price = formatAmount(line.unitPricePaise);
  const amount = formatAmount(line.grossPaise);
  const hsn = line.hsn ? `HSN ${line.hsn}` : '';
  const gstRate = getTaxPaise(document.totals) > 0 ? `GST ${formatPercent(line.gstRateBasisPoints)}` : '';

  if (builder.receipt.paperWidth === 80) {
    builder.addTableRow(name, [quantity, price, amount], ITEM_COLUMN_COUNTS);
    builder.addText(`${hsn} ${gstRate}`, { isIndented: true });
  } else {
    builder.addText(name);
    if (hsn) builder.addText(`${hsn} ${gstRate}`, { isIndented: true });
    builder.addValue(`${quantity} x ${price}`, amount, { isIndented: true });
  }

  const discountPaise = line.grossPaise - calculateLineNetPaise(line);
  if (discountPaise > 0) {
    const percent = line.discountBasisPoints > 0 ? formatPercent(line.discountBasisPoints) : '';
    builder.addText(`${labels.totals.discount} ${percent} (-${formatAmount(discountPaise)})`, { isIndented: true });
  }
}

export function addItems(context: SectionContext): void {
  const { builder, document, labels } = context;
  if (builder.receipt.paperWidth === 80) {
    builder.addTableRow(labels.item, [labels.quantity, labels.rate, labels.amount], ITEM_COLUMN_COUNTS, {
      emphasis: 'bold',
    });
  }
  for (const line of document.lines) addItem(context, line);
  builder.addRule();
}

export function addTotals({ builder, document, labels }: SectionContext): void {
  for (const row of getTotalsRows(document.lines, document.totals, document.shop.stateCode)) {
    builder.addValue(labels.totals[row.label], formatAmount(row.amountPaise));
  }
  // A thermal printer's character set has no rupee sign.
  builder.addValue(labels.totals.total.toUpperCase(), `Rs ${formatAmount(document.totals.totalPaise)}`, {
    emphasis: 'large',
  });
}

export function addPayments({ builder, document, labels }: SectionContext): void {
  const { payments, changePaise, creditPaise, oldDuesPaidPaise, advanceUsedPaise } = summarizeCheckout(document);
  const { dueDate, previousBalancePaise } = document;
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

export function addTaxSummary({ builder, document, labels }: SectionContext): void {
  if (getTaxPaise(document.totals) === 0) return;
  const { isIntraState, shop } = document;
  const columnCounts = TAX_COLUMN_COUNTS[builder.receipt.paperWidth];
  const taxLabels = isIntraState
    ? [labels.totals.cgst, labels.totals[getStateTaxName(shop.stateCode)]]
    : [labels.totals.igst];

  builder.addRule();
  builder.addTableRow('GST', [labels.taxable, ...taxLabels], columnCounts, { emphasis: 'bold' });
  for (const row of summarizeTaxByRate(document.lines)) {
    const taxes = isIntraState ? [row.cgstPaise, row.sgstPaise] : [row.igstPaise];
    builder.addTableRow(
      formatPercent(row.gstRateBasisPoints),
      [row.taxablePaise, ...taxes].map(formatAmount),
      columnCounts,
    );
  }
}
