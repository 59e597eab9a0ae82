import { createUpiLink, formatAmount, formatDate, formatRupeesWithPaise, sumBy } from '@pos/domain';
import { DOCUMENT_LABELS } from '../labels/index.ts';
import {
  describeClosingBalance,
  describeEntry,
  formatDateRange,
  isStatementPayable,
  type Statement,
  type StatementEntry,
} from '../labels/statement.ts';
import { createA4Page, type Letterhead } from './a4-page.ts';
import { renderFigure, renderParagraph, renderParty, renderUpiRequest, renderValues } from './a4-parts.ts';
import type { HtmlPage } from './html-page.ts';
import { markup, type Content } from './markup.ts';
import { createRupeeColumn, renderTable } from './table.ts';

function renderPaymentRequest({ shop, language }: Letterhead, amountPaise: number): Content {
  const { upiId, name, bankDetails } = shop;
  const note = DOCUMENT_LABELS.en.statement.title;
  const upiLink = upiId && createUpiLink({ upiId, payeeName: name, amountPaise, note });
  return markup`<div class="row unbroken">
    ${upiLink && renderUpiRequest({ upiLink, upiId, amountPaise }, language)}
    <section class="values">${renderParagraph(DOCUMENT_LABELS[language].bankDetails, bankDetails)}</section>
  </div>`;
}

export function createStatementPage(statement: Statement, letterhead: Letterhead): HtmlPage {
  const { party, range, entries, openingBalancePaise, closingBalancePaise } = statement;
  const { language } = letterhead;
  const { statement: labels, date: dateLabel, totals: totalLabels } = DOCUMENT_LABELS[language];
  // In the shop's books, a sale debits the customer and a purchase credits the supplier.
  const debitSign = party.type === 'customer' ? 1 : -1;
  const getDebit = (entry: StatementEntry) => Math.max(0, debitSign * entry.amountPaise);
  const getCredit = (entry: StatementEntry) => Math.max(0, -debitSign * entry.amountPaise);
  const debitPaise = sumBy(entries, getDebit);
  const creditPaise = sumBy(entries, getCredit);
  const closingBalance = describeClosingBalance(statement, language);

  const summary = renderValues([
    { label: labels.openingBalance, value: formatRupeesWithPaise(openingBalancePaise) },
    { label: labels.debit, value: formatRupeesWithPaise(debitPaise) },
    { label: labels.credit, value: formatRupeesWithPaise(creditPaise) },
  ]);
  const table = renderTable({
    columns: [
      { title: dateLabel, kind: 'code' },
      { title: labels.details, kind: 'text' },
      createRupeeColumn(labels.debit),
      createRupeeColumn(labels.credit),
      { ...createRupeeColumn(labels.balance), isBold: true },
    ],
    rows: [
      [formatDate(range.startDate, language), labels.openingBalance, '', '', formatAmount(openingBalancePaise)],
      ...entries.map((entry) => [
        formatDate(entry.date, language),
        describeEntry(entry, language),
        ...[getDebit(entry), getCredit(entry)].map((amountPaise) => (amountPaise > 0 ? formatAmount(amountPaise) : '')),
        formatAmount(entry.balancePaise),
      ]),
    ],
    totalRow: [totalLabels.total, '', ...[debitPaise, creditPaise, closingBalancePaise].map(formatAmount)],
    isDense: true,
  });

  const page = createA4Page(letterhead, {
    heading: labels.title,
    reference: formatDateRange(range, language),
    body: markup`
      <section class="row">
        <div class="grow">${renderParty(labels.account, party, language)}</div>
        <div class="values">${summary}</div>
        ${renderFigure(closingBalance.label, closingBalance.amountPaise)}
      </section>
      <section>${table}</section>
      ${isStatementPayable(statement) && renderPaymentRequest(letterhead, closingBalancePaise)}`,
  });
  return { ...page, title: `${labels.title} ${party.name} ${range.endDate}` };
}
