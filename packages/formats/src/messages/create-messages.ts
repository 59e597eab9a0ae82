import {
  formatDate,
  formatItemName,
  formatQuantityWithUnit,
  formatRupees,
  getDocumentTitle,
  sumBy,
  type BusinessDate,
  type DocumentLine,
  type Language,
  type ShopProfile,
} from '@pos/domain';
import type { DocumentWithPayments } from '../html/document-totals.ts';
import { listReferences } from '../labels/document-references.ts';
import { DOCUMENT_LABELS } from '../labels/index.ts';
import { describeClosingBalance, formatDateRange, isStatementPayable, type Statement } from '../labels/statement.ts';
import { PHRASES } from './phrases.ts';

const MAX_LISTED_ITEM_COUNT = 15;
const MAX_LISTED_BILL_COUNT = 5;

type OptionalLine = string | null | false;

/** Omits the lines and paragraphs that are empty. */
function joinParagraphs(paragraphs: OptionalLine[][]): string {
  const texts = paragraphs.map((lines) => lines.filter(Boolean).join('\n'));
  return texts.filter(Boolean).join('\n\n');
}

function formatUpiLine({ upiId }: ShopProfile, language: Language): OptionalLine {
  return upiId && `${PHRASES[language].payByUpi}: ${upiId}`;
}

function formatItemLine(line: DocumentLine, language: Language): string {
  const quantity =
    line.quantityMilli > 0 ? ` x ${formatQuantityWithUnit(line.quantityMilli, line.unit, language)}` : '';
  return `${formatItemName(line, language)}${quantity}: ${formatRupees(line.totalPaise)}`;
}

export function createDocumentMessage(source: DocumentWithPayments, language: Language): string {
  const { document, isCancelled, outstandingPaise } = source;
  const { shop, type, lines, dueDate } = document;
  const labels = DOCUMENT_LABELS[language];
  const isUnpaid = outstandingPaise > 0;
  // A supplier must receive every line of an order.
  const listedLines = type === 'purchaseOrder' ? lines : lines.slice(0, MAX_LISTED_ITEM_COUNT);
  const omittedCount = lines.length - listedLines.length;
  return joinParagraphs([
    [
      shop.name,
      `${labels.titles[getDocumentTitle(document)]} ${document.number}, ${formatDate(document.date, language)}`,
      isCancelled && labels.cancelled.toUpperCase(),
      ...listReferences(document, language).map(({ label, value }) => `${label}: ${value}`),
    ],
    [
      ...listedLines.map((line) => formatItemLine(line, language)),
      omittedCount > 0 && PHRASES[language].formatOmittedCount(omittedCount),
    ],
    [
      `${labels.totals.total}: ${formatRupees(document.totals.totalPaise)}`,
      isUnpaid && `${labels.balanceDue}: ${formatRupees(outstandingPaise)}`,
      isUnpaid && dueDate && `${labels.dueDate}: ${formatDate(dueDate, language)}`,
      isUnpaid && type === 'invoice' && formatUpiLine(shop, language),
    ],
    [type === 'invoice' && !isCancelled && labels.thankYou],
  ]);
}

export function createStatementMessage(statement: Statement, shop: ShopProfile, language: Language): string {
  const labels = DOCUMENT_LABELS[language].statement;
  const closingBalance = describeClosingBalance(statement, language);
  return joinParagraphs([
    [shop.name, `${labels.title}: ${statement.party.name}`, formatDateRange(statement.range, language)],
    [
      `${labels.openingBalance}: ${formatRupees(statement.openingBalancePaise)}`,
      `${closingBalance.label}: ${formatRupees(closingBalance.amountPaise)}`,
      isStatementPayable(statement) && formatUpiLine(shop, language),
    ],
  ]);
}

interface Dues {
  party: { name: string };
  amountPaise: number;
  /** Null when the reminder is for the whole balance. */
  invoice: { number: string; dueDate: BusinessDate } | null;
  overdueDebits: readonly { documentNumber: string | null; dueDate: BusinessDate; outstandingPaise: number }[];
}

/** The lines add up to `amountPaise`. */
function formatOverdueLines({ overdueDebits, amountPaise }: Dues, language: Language): OptionalLine[] {
  const phrases = PHRASES[language];
  const listedDebits = overdueDebits.slice(0, MAX_LISTED_BILL_COUNT);
  const otherPaise = amountPaise - sumBy(listedDebits, (debit) => debit.outstandingPaise);
  const lines = listedDebits.map((debit) => {
    const text = phrases.formatOverdueBill(formatRupees(debit.outstandingPaise), formatDate(debit.dueDate, language));
    return `${debit.documentNumber ?? DOCUMENT_LABELS[language].onCredit}: ${text}`;
  });
  return [...lines, lines.length > 0 && otherPaise > 0 && `${phrases.otherDues}: ${formatRupees(otherPaise)}`];
}

export function createReminderMessage(dues: Dues, shop: ShopProfile, language: Language): string {
  const { party, invoice } = dues;
  const phrases = PHRASES[language];
  const labels = DOCUMENT_LABELS[language];
  const amount = formatRupees(dues.amountPaise);
  return joinParagraphs([
    [
      phrases.formatGreeting(party.name),
      invoice ? phrases.formatInvoiceDues(amount, shop.name, invoice.number) : phrases.formatDues(amount, shop.name),
      invoice && `${labels.dueDate}: ${formatDate(invoice.dueDate, language)}`,
    ],
    formatOverdueLines(dues, language),
    [formatUpiLine(shop, language), phrases.paymentRequest],
  ]);
}
