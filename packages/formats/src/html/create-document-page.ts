import {
  affectsBalance,
  doPricesIncludeTax,
  formatDate,
  formatState,
  getDocumentTitle,
  getTaxPaise,
  isSaleType,
  type BusinessDocument,
  type Language,
} from '@pos/domain';
import { createInvoiceUpiLink } from '../codes/invoice-upi-link.ts';
import { spellAmount } from '../labels/amount-in-words.ts';
import { getDeclaration, listReferences, type LabelledValue } from '../labels/document-references.ts';
import { DOCUMENT_LABELS } from '../labels/index.ts';
import { createA4Page, type Letterhead } from './a4-page.ts';
import { renderFigure, renderParagraph, renderParty, renderUpiRequest, renderValues } from './a4-parts.ts';
import { renderItemTable, renderTaxTable } from './document-tables.ts';
import { renderTotals, type DocumentWithPayments } from './document-totals.ts';
import type { HtmlPage } from './html-page.ts';
import { markup, type Content } from './markup.ts';

function listHeaderValues(document: BusinessDocument, language: Language): LabelledValue[] {
  const labels = DOCUMENT_LABELS[language];
  const values = [{ label: labels.date, value: formatDate(document.date, language) }];
  if (document.dueDate) values.push({ label: labels.dueDate, value: formatDate(document.dueDate, language) });
  values.push(...listReferences(document, language));
  if (document.shop.registration !== 'unregistered') {
    values.push({ label: labels.placeOfSupply, value: formatState(document.placeOfSupplyStateCode, language) });
    if (affectsBalance(document)) values.push({ label: labels.reverseCharge, value: labels.no });
  }
  return values;
}

function renderOverview({ document, outstandingPaise }: DocumentWithPayments, language: Language): Content {
  const labels = DOCUMENT_LABELS[language];
  const { party, deliveryAddress, type, totals } = document;
  const customerCaption = party?.address && !deliveryAddress ? labels.billAndShipTo : labels.billTo;
  return markup`<section class="row">
    <div class="grow stack">
      ${renderParty(isSaleType(type) ? customerCaption : labels.supplier, party, language)}
      ${renderParagraph(labels.shipTo, deliveryAddress)}
    </div>
    <div class="values">${renderValues(listHeaderValues(document, language))}</div>
    ${outstandingPaise > 0 && renderFigure(labels.balanceDue, outstandingPaise)}
    ${outstandingPaise === 0 && renderFigure(labels.totals.total, totals.totalPaise)}
  </section>`;
}

function renderSummary(source: DocumentWithPayments, language: Language): Content {
  const labels = DOCUMENT_LABELS[language];
  const { document, outstandingPaise: amountPaise } = source;
  const upiLink = createInvoiceUpiLink(document, amountPaise);
  const isTaxed = getTaxPaise(document.totals) > 0;
  const taxSection = markup`<section class="unbroken">
    <h3>${labels.taxSummary}</h3>
    ${renderTaxTable(document, language)}
  </section>`;
  return markup`<section class="row unbroken">
    <div class="grow">
      <div class="caption">${labels.totalInWords}</div>
      <b>${spellAmount(document.totals.totalPaise, language)}</b>
      ${isTaxed && doPricesIncludeTax(document.lines) && markup`<div class="caption">${labels.pricesIncludeGst}</div>`}
      ${upiLink && renderUpiRequest({ upiLink, upiId: document.shop.upiId, amountPaise }, language)}
    </div>
    ${renderTotals(source, language)}
  </section>
  ${isTaxed && taxSection}`;
}

function renderClosing({ type, shop, notes }: BusinessDocument, language: Language): Content {
  const labels = DOCUMENT_LABELS[language];
  const isSaleOffer = type === 'invoice' || type === 'quotation';
  return markup`<section class="row unbroken">
    <div class="grow stack">
      ${renderParagraph(labels.notes, notes)}
      ${isSaleOffer && renderParagraph(labels.terms, shop.terms)}
    </div>
    ${isSaleOffer && shop.bankDetails && markup`<div class="grow">${renderParagraph(labels.bankDetails, shop.bankDetails)}</div>`}
    <div class="signature"><b>${labels.signedFor} ${shop.name}</b><div class="muted">${labels.signatory}</div></div>
  </section>`;
}

/** The A4 page of any document, with the fields that Rule 46 of the CGST Rules requires of an invoice. */
export function createDocumentPage(source: DocumentWithPayments, options: Omit<Letterhead, 'shop'>): HtmlPage {
  const { document, isCancelled } = source;
  const { language } = options;
  const labels = DOCUMENT_LABELS[language];
  const remark = isCancelled
    ? markup`<div class="stamp large">${labels.cancelled}</div>`
    : document.type === 'invoice' && markup`<div class="muted">${labels.originalCopy}</div>`;

  return createA4Page(
    { ...options, shop: document.shop },
    {
      heading: labels.titles[getDocumentTitle(document)],
      reference: document.number,
      remark,
      declaration: getDeclaration(document),
      body: [
        renderOverview(source, language),
        markup`<section>${renderItemTable(document, language)}</section>`,
        renderSummary(source, language),
        renderClosing(document, language),
      ],
    },
  );
}
