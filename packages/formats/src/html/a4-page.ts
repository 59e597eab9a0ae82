import { formatPhone, formatState, type Language, type ShopProfile } from '@pos/domain';
import type { LabelledValue } from '../labels/document-references.ts';
import { DOCUMENT_LABELS } from '../labels/index.ts';
import { renderValues } from './a4-parts.ts';
import { A4_STYLES } from './a4-styles.ts';
import { A4_PAPER, type HtmlPage } from './html-page.ts';
import { markup, type Content } from './markup.ts';
import { renderTable, type Table } from './table.ts';

const MARGIN_MM = 12;
const MAX_LARGE_NAME_LENGTH = 30;

export interface Letterhead {
  shop: ShopProfile;
  language: Language;
  /** The JPEG file of `shop.logo`. */
  logoBase64?: string | null;
}

interface A4PageContent {
  /** The kind of page, such as "Tax Invoice". */
  heading: string;
  /** The document number or the date range. Every page's footer repeats it. */
  reference: string;
  /** Stands below `reference`. */
  remark?: Content;
  /** Stands above the shop's name. */
  declaration?: string;
  body: Content;
}

/** Escapes every character, so that `text` can end neither the string nor the style element. */
function formatCssString(text: string): string {
  return `"${[...text].map((character) => `\\${character.codePointAt(0)?.toString(16)} `).join('')}"`;
}

function renderShop({ shop, language, logoBase64 }: Letterhead) {
  const phoneText = shop.phone && ` · ${DOCUMENT_LABELS[language].phone} ${formatPhone(shop.phone)}`;
  return markup`
    ${logoBase64 ? markup`<img alt="" src="data:image/jpeg;base64,${logoBase64}">` : null}
    <div class="grow">
      <h1 class="${shop.name.length > MAX_LARGE_NAME_LENGTH && 'long'}">${shop.name}</h1>
      <div class="multiline">${shop.address}</div>
      <div>${formatState(shop.stateCode, language)}${phoneText}</div>
      ${shop.gstin && markup`<b>GSTIN ${shop.gstin}</b>`}
    </div>`;
}

/** Puts `body` under the shop's letterhead, on numbered pages. */
export function createA4Page(letterhead: Letterhead, content: A4PageContent): HtmlPage {
  const { heading, reference, remark = null, declaration = '', body } = content;
  const footerText = formatCssString(`${reference} · ${DOCUMENT_LABELS[letterhead.language].page} `);
  return {
    title: `${heading} ${reference}`,
    size: { ...A4_PAPER, margin: MARGIN_MM },
    styles: `${A4_STYLES}
      @page { @bottom-right {
        content: ${footerText} counter(page) " / " counter(pages);
        color: #555966; font: 11px Inter, Devanagari, sans-serif;
      } }`,
    body: markup`
      ${declaration && markup`<p class="declaration">${declaration}</p>`}
      <header class="row">
        ${renderShop(letterhead)}
        <div class="right"><h2>${heading}</h2><div class="large">${reference}</div>${remark}</div>
      </header>
      ${body}`,
  };
}

export interface TablePageContent extends Pick<A4PageContent, 'heading' | 'reference'> {
  /** The figures above the tables. */
  summary?: readonly LabelledValue[];
  tables: readonly (Table & { title?: string })[];
}

/** A report: a few figures, and tables of any length. */
export function createTablePage(letterhead: Letterhead, { summary, tables, ...header }: TablePageContent): HtmlPage {
  const body = [
    summary ? markup`<section class="values">${renderValues(summary)}</section>` : null,
    tables.map(
      ({ title = '', ...table }) =>
        markup`<section>${title && markup`<h3>${title}</h3>`}${renderTable({ isDense: true, ...table })}</section>`,
    ),
  ];
  return createA4Page(letterhead, { ...header, body });
}
