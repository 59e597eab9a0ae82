import {
  formatPhone,
  formatRupees,
  formatRupeesWithPaise,
  formatState,
  getGstinStateCode,
  type Language,
  type Party,
} from '@pos/domain';
import { createModulePath, encodeQrCode } from '../codes/index.ts';
import type { LabelledValue } from '../labels/document-references.ts';
import { DOCUMENT_LABELS } from '../labels/index.ts';
import { markup, type Content } from './markup.ts';

const QR_MODULE_SIZE_PX = 3;
const MAX_QR_CODE_SIZE_PX = 240;

export function renderValues(values: readonly LabelledValue[]): Content {
  return values.map(({ label, value }) => markup`<div class="value"><span>${label}</span><span>${value}</span></div>`);
}

/** Renders nothing when `text` is empty. */
export function renderParagraph(caption: string, text: string): Content {
  return text && markup`<div><div class="caption">${caption}</div><div class="multiline">${text}</div></div>`;
}

export function renderFigure(label: string, amountPaise: number): Content {
  return markup`<div class="figure">${label}<b>${formatRupeesWithPaise(amountPaise)}</b></div>`;
}

export function renderParty(
  caption: string,
  party: Pick<Party, 'name' | 'phone' | 'address' | 'gstin' | 'stateCode'> | null,
  language: Language,
): Content {
  const labels = DOCUMENT_LABELS[language];
  const heading = markup`<div class="caption">${caption}</div><div class="large">${party?.name ?? labels.walkIn}</div>`;
  if (!party) return markup`<div>${heading}</div>`;

  const stateCode = party.stateCode ?? (party.gstin && getGstinStateCode(party.gstin));
  return markup`<div>
    ${heading}
    <div class="multiline">${party.address}</div>
    ${stateCode && markup`<div>${formatState(stateCode, language)}</div>`}
    ${party.phone && markup`<div>${labels.phone} ${formatPhone(party.phone)}</div>`}
    ${party.gstin && markup`<b>GSTIN ${party.gstin}</b>`}
  </div>`;
}

/** The UPI ID is also written out, because UPI apps limit what a QR code from a shared file can collect. */
export function renderUpiRequest(
  { upiLink, upiId, amountPaise }: { upiLink: string; upiId: string | null; amountPaise: number },
  language: Language,
): Content {
  const labels = DOCUMENT_LABELS[language];
  const modules = encodeQrCode(upiLink);
  const size = Math.min(MAX_QR_CODE_SIZE_PX, modules.length * QR_MODULE_SIZE_PX);
  return markup`<div class="upi">
    <svg width="${size}" height="${size}" viewBox="0 0 ${modules.length} ${modules.length}">
      <path d="${createModulePath(modules)}"/>
    </svg>
    <div>
      <div class="large">${labels.scanToPayAmount} ${formatRupees(amountPaise)}</div>
      <div>${labels.withUpiApp}</div>
      <div class="muted">${upiId}</div>
    </div>
  </div>`;
}
