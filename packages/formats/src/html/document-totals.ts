import {
  formatDate,
  formatRupeesWithPaise,
  getTaxPaise,
  getTaxRows,
  isBillType,
  sumBy,
  type BusinessDate,
  type BusinessDocument,
  type Language,
  type PaymentMode,
} from '@pos/domain';
import { DOCUMENT_LABELS } from '../labels/index.ts';
import { renderValues } from './a4-parts.ts';
import { markup, type Content } from './markup.ts';

/** A document as it was saved, with what has happened to it since. */
export interface DocumentWithPayments {
  document: BusinessDocument;
  isCancelled: boolean;
  outstandingPaise: number;
  /** `amountPaise` is negative for a payment and positive for a refund. */
  payments: readonly { date: BusinessDate; mode: PaymentMode | null; amountPaise: number }[];
}

function renderAmount(label: string, amountPaise: number): Content {
  return renderValues([{ label, value: formatRupeesWithPaise(amountPaise) }]);
}

function renderSettlement({ document, outstandingPaise, payments }: DocumentWithPayments, language: Language): Content {
  const labels = DOCUMENT_LABELS[language];
  const paymentRows = payments.map(({ date, mode, amountPaise }) => {
    const parts = [
      amountPaise < 0 ? labels.paid : labels.refund,
      mode && labels.paymentModes[mode],
      formatDate(date, language),
    ];
    return renderAmount(parts.filter(Boolean).join(' · '), amountPaise);
  });
  if (!isBillType(document.type)) return paymentRows;

  // Notes, advances and payments that cite no bill also settle it.
  const adjustedPaise = outstandingPaise - document.totals.totalPaise - sumBy(payments, (entry) => entry.amountPaise);
  return [
    paymentRows,
    adjustedPaise !== 0 && renderAmount(labels.adjusted, adjustedPaise),
    markup`<div class="balance">${renderAmount(labels.balanceDue, outstandingPaise)}</div>`,
  ];
}

export function renderTotals(source: DocumentWithPayments, language: Language): Content {
  const labels = DOCUMENT_LABELS[language].totals;
  const { totals, shop } = source.document;
  const roundOffText = (totals.roundOffPaise > 0 ? '+' : '') + formatRupeesWithPaise(totals.roundOffPaise);
  return markup`<div class="totals">
    ${renderAmount(getTaxPaise(totals) > 0 ? labels.taxableValue : labels.subtotal, totals.taxablePaise)}
    ${getTaxRows(totals, shop.stateCode).map((row) => renderAmount(labels[row.label], row.amountPaise))}
    ${totals.roundOffPaise !== 0 && renderValues([{ label: labels.roundOff, value: roundOffText }])}
    <div class="total">${renderAmount(labels.total, totals.totalPaise)}</div>
    ${!source.isCancelled && renderSettlement(source, language)}
  </div>`;
}
