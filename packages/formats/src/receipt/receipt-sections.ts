import {
  calculateLineNetPaise,
  formatAmount,
  formatItemName,
  formatNumericDate,
  formatPercent,
  formatPercentShare,
  formatPhone,
  formatQuantity,
  formatState,
  formatTime,
  getDocumentTitle,
  getStateTaxName,
  getTaxPaise,
  getTotalsRows,
  getUnitLabel,
  summarizeTaxByRate,
  type BusinessDocument,
  type DocumentLine,
  type Language,
} from '@pos/domain';
import { getDeclaration, listReferences } from '../labels/document-references.ts';
import type { DocumentLabels } from '../labels/index.ts';
import type { ReceiptBuilder } from './receipt-builder.ts';
import { countColumns } from './wrap-text.ts';

export interface SectionContext {
  builder: ReceiptBuilder;
  document: BusinessDocument;
  language: Language;
  labels: DocumentLabels;
}

const SIGNATURE_LINE = '_'.repeat(11);
const ITEM_COLUMN_COUNTS = [9, 9, 10];
const TAX_COLUMN_COUNTS = { 58: [10, 8, 8], 80: [14, 11, 10] };

function doValuesFit(values: string[], columnCounts: number[]): boolean {
  return values.every((value, index) => countColumns(value) < (columnCounts[index] ?? 0));
}

export function addHeader({ builder, document, language, labels }: SectionContext, isCancelled: boolean): void {
  const { shop, party } = document;
  builder.addCenteredText(getDeclaration(document));
  builder.addCenteredText(shop.name.toUpperCase(), 'large');
  builder.addCenteredText(shop.address);
  if (shop.phone) builder.addCenteredText(`${labels.phone} ${formatPhone(shop.phone)}`);
  if (shop.gstin) builder.addCenteredText(`GSTIN ${shop.gstin}`);
  builder.addRule();

  if (isCancelled) builder.addCenteredText(`*** ${labels.cancelled.toUpperCase()} ***`, 'large');
  builder.addValue(labels.titles[getDocumentTitle(document)].toUpperCase(), document.number, { emphasis: 'bold' });
  builder.addValue(`${formatNumericDate(document.date)} ${formatTime(document.createdAt)}`, party ? '' : labels.walkIn);
  if (party) {
    builder.addText(party.name, { emphasis: 'bold' });
    builder.addText(party.address);
    if (party.gstin) builder.addText(`GSTIN ${party.gstin}`);
  }
  if (!document.isIntraState)
    builder.addText(`${labels.placeOfSupply}: ${formatState(document.placeOfSupplyStateCode, language)}`);
  if (document.deliveryAddress) builder.addText(`${labels.shipTo}: ${document.deliveryAddress}`);
  for (const { label, value } of listReferences(document, language)) builder.addValue(label, value);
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
  const isPriceAdjustment = line.quantityMilli === 0;

  if (builder.receipt.paperWidth === 80 && doValuesFit([quantity, price, amount], ITEM_COLUMN_COUNTS)) {
    builder.addTableRow(name, isPriceAdjustment ? [amount] : [quantity, price, amount], ITEM_COLUMN_COUNTS);
    builder.addText(`${hsn} ${gstRate}`, { isIndented: true });
  } else {
    builder.addText(name);
    const hasOtherRates = document.lines.some((other) => other.gstRateBasisPoints !== line.gstRateBasisPoints);
    if (hsn || hasOtherRates) builder.addText(`${hsn} ${gstRate}`, { isIndented: true });
    builder.addValue(isPriceAdjustment ? '' : `${quantity} x ${price}`, amount, { isIndented: true });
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

/** A registered buyer claims input credit with the invoice, which then needs the remaining fields of Rule 46. */
export function addRegisteredBuyerFields({ builder, document, labels }: SectionContext): void {
  if (!document.party?.gstin || getDocumentTitle(document) !== 'taxInvoice') return;
  builder.addValue(labels.reverseCharge, labels.no);
  builder.addValue(labels.signatory, SIGNATURE_LINE);
}

export function addTaxSummary({ builder, document, labels }: SectionContext): void {
  if (getTaxPaise(document.totals) === 0) return;
  const { isIntraState, shop } = document;
  const columnCounts = TAX_COLUMN_COUNTS[builder.receipt.paperWidth];
  const taxLabels = isIntraState
    ? [labels.totals.cgst, labels.totals[getStateTaxName(shop.stateCode)]]
    : [labels.totals.igst];
  const headings = [labels.taxable, ...taxLabels];
  const rows = summarizeTaxByRate(document.lines).map((row) => ({
    basisPoints: row.gstRateBasisPoints,
    rate: formatPercent(row.gstRateBasisPoints),
    amounts: [row.taxablePaise, ...(isIntraState ? [row.cgstPaise, row.sgstPaise] : [row.igstPaise])].map(formatAmount),
  }));

  builder.addRule();
  if (rows.every(({ amounts }) => doValuesFit(amounts, columnCounts))) {
    builder.addTableRow('GST', headings, columnCounts, { emphasis: 'bold' });
    for (const { rate, amounts } of rows) builder.addTableRow(rate, amounts, columnCounts);
  } else {
    for (const { rate, amounts } of rows) {
      builder.addText(`GST ${rate}`, { emphasis: 'bold' });
      amounts.forEach((amount, index) => builder.addValue(headings[index] ?? '', amount, { isIndented: true }));
    }
  }

  // An invoice must state the rate of each tax.
  if (!isIntraState) return;
  for (const { rate, basisPoints } of rows.filter((row) => row.basisPoints > 0)) {
    const shares = taxLabels.map((label) => `${label} ${formatPercentShare(basisPoints, taxLabels.length)}`);
    builder.addText(`${rate} = ${shares.join(' + ')}`);
  }
}
