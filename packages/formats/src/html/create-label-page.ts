import { formatRupees } from '@pos/domain';
import { createModulePath, encodeBarcode, type LabelRequest, type ProductLabel } from '../codes/index.ts';
import { A4_PAPER, type HtmlPage } from './html-page.ts';
import { markup, type Markup } from './markup.ts';

/** By the number of labels on a sheet. Lengths are in millimetres; `pitch` is from one column to the next. */
export const LABEL_SHEETS = {
  65: { columnCount: 5, width: 38.1, height: 21.2, left: 4.7, top: 10.9, pitch: 40.6, fontSize: 2.1 },
  24: { columnCount: 3, width: 64, height: 33.9, left: 6.5, top: 12.9, pitch: 66.5, fontSize: 3.1 },
};
export type LabelsPerSheet = keyof typeof LABEL_SHEETS;

const MIN_MODULE_WIDTH = 0.2;
const MAX_MODULE_WIDTH = 0.42;

export interface LabelPageOptions {
  title: string;
  labelsPerSheet: LabelsPerSheet;
  /** The number of used labels on the first sheet, counted along the rows. */
  startIndex: number;
  /** Moves everything right and down, in millimetres. */
  offset: { x: number; y: number };
}

const STYLES = `
.sheet { position: relative; width: ${A4_PAPER.width}mm; height: ${A4_PAPER.height - 2}mm; overflow: hidden; }
.sheet + .sheet { break-before: page; }
.label { position: absolute; display: flex; flex-direction: column; align-items: center; padding: 0.7em 0 0.5em;
  line-height: 1.25; }
.text { align-self: stretch; padding: 0 0.9em; }
.heading { display: flex; justify-content: space-between; gap: 0.5em; }
.name { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2; overflow: hidden;
  align-self: center; overflow-wrap: anywhere; }
.price { font-size: 1.6em; line-height: 1.1; white-space: nowrap; }
.price small { font-size: 0.55em; }
.mrp { font-size: 0.85em; white-space: nowrap; }
svg { flex: 1; min-height: 0; margin: 0.3em 0 0.15em; }
.digits { letter-spacing: 0.15em; white-space: pre; }`;

/** Returns whether the bars of `code` are wide enough to scan on this sheet. */
export function doesBarcodeFitSheet(code: string, labelsPerSheet: LabelsPerSheet): boolean {
  return encodeBarcode(code).length * MIN_MODULE_WIDTH <= LABEL_SHEETS[labelsPerSheet].width;
}

function renderLabel(label: ProductLabel, labelWidth: number): Markup {
  const { name, barcode, pricePaise, priceSuffix, mrpPaise, mrpSuffix } = label;
  const modules = encodeBarcode(barcode);
  const barcodeWidth = Math.min(labelWidth, modules.length * MAX_MODULE_WIDTH);
  return markup`
    <div class="text">
      <div class="heading">
        <b class="name">${name}</b>
        ${pricePaise !== null && markup`<b class="price">${formatRupees(pricePaise)}<small>${priceSuffix}</small></b>`}
      </div>
      ${mrpPaise !== null && markup`<div class="mrp">MRP ${formatRupees(mrpPaise)} ${mrpSuffix}</div>`}
    </div>
    <svg style="width: ${barcodeWidth}mm" viewBox="0 0 ${modules.length} 1" preserveAspectRatio="none">
      <path d="${createModulePath([modules])}"/>
    </svg>
    <div class="digits">${barcode}</div>`;
}

/** Lays labels out on as many A4 sheets as they need. */
export function createLabelPage(requests: readonly LabelRequest[], options: LabelPageOptions): HtmlPage {
  const { title, labelsPerSheet, startIndex, offset } = options;
  const { columnCount, width, height, left, top, pitch, fontSize } = LABEL_SHEETS[labelsPerSheet];
  const slots = [
    ...Array<null>(startIndex).fill(null),
    ...requests.flatMap(({ label, copyCount }) => Array<Markup>(copyCount).fill(renderLabel(label, width))),
  ];

  function renderSlot(content: Markup | null, index: number) {
    const x = left + offset.x + (index % columnCount) * pitch;
    const y = top + offset.y + Math.floor(index / columnCount) * height;
    return (
      content && markup`<div class="label" style="left: ${x.toFixed(1)}mm; top: ${y.toFixed(1)}mm">${content}</div>`
    );
  }

  const sheets: Markup[] = [];
  for (let index = 0; index < slots.length; index += labelsPerSheet) {
    sheets.push(markup`<div class="sheet">${slots.slice(index, index + labelsPerSheet).map(renderSlot)}</div>`);
  }
  return {
    title,
    size: { ...A4_PAPER, margin: 0 },
    styles: `${STYLES} .label { width: ${width}mm; height: ${height}mm; font-size: ${fontSize}mm; }`,
    body: markup`${sheets}`,
  };
}
