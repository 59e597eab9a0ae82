import { sumBy } from '@pos/domain';
import { createModulePath, encodeQrCode } from '../codes/index.ts';
import { isPrintableAscii } from '../esc-pos/draw-row.ts';
import { COLUMN_COUNTS, type Receipt, type ReceiptBlock } from '../receipt/index.ts';
import type { HtmlPage } from './html-page.ts';
import { markup, type Markup } from './markup.ts';

/** All lengths are in millimetres, and equal those of the thermal printer. */
const COLUMN_WIDTH = 1.5;
const ROW_HEIGHTS = { normal: 4, bold: 4, large: 7 };
const RULE_HEIGHT = 3;
const QR_CODE_HEIGHT = 42;
const MARGIN = 4;
/** Keeps rounding from moving the last row to a second page. */
const SPARE_HEIGHT = 4;
/** A longer receipt continues on another page; PDF viewers refuse a page above 5 m. */
const MAX_PAGE_HEIGHT = 2000;

const STYLES = `
main { margin: auto; font-size: 2.5mm; white-space: pre; }
main > div { display: flex; align-items: center; break-inside: avoid; }
span { display: flex; flex: none; }
.ascii { font-family: 'Noto Sans Mono', Menlo, monospace; }
.center { justify-content: center; }
.right { justify-content: flex-end; }
.bold, .large { font-weight: 600; }
.large span { transform: scaleY(1.7); }
hr { flex: 1; border: 0; border-top: 0.2mm dashed; }
svg { flex: 1; height: 36mm; }`;

function getBlockHeight(block: ReceiptBlock): number {
  if (block.type === 'row') return ROW_HEIGHTS[block.emphasis];
  return block.type === 'rule' ? RULE_HEIGHT : QR_CODE_HEIGHT;
}

function renderBlock(block: ReceiptBlock): Markup {
  const style = `height: ${getBlockHeight(block)}mm`;
  if (block.type === 'rule') return markup`<div style="${style}"><hr></div>`;
  if (block.type === 'qrCode') {
    const modules = encodeQrCode(block.content);
    const viewBox = `0 0 ${modules.length} ${modules.length}`;
    return markup`<div style="${style}"><svg viewBox="${viewBox}"><path d="${createModulePath(modules)}"/></svg></div>`;
  }
  const cells = block.cells.map(({ text, columnCount, alignment }) => {
    const classNames = `${alignment} ${isPrintableAscii(text) ? 'ascii' : ''}`;
    return markup`<span class="${classNames}" style="width: ${columnCount * COLUMN_WIDTH}mm">${text}</span>`;
  });
  return markup`<div class="${block.emphasis}" style="${style}">${cells}</div>`;
}

/** A page of the size that `receipt` has on its roll. */
export function createReceiptPage({ paperWidth, blocks }: Receipt, title: string): HtmlPage {
  const height = Math.min(MAX_PAGE_HEIGHT, sumBy(blocks, getBlockHeight) + 2 * MARGIN + SPARE_HEIGHT);
  const textWidth = COLUMN_COUNTS[paperWidth] * COLUMN_WIDTH;
  return {
    title,
    size: { width: paperWidth, height, margin: MARGIN },
    styles: STYLES,
    body: markup`<main style="width: ${textWidth}mm">${blocks.map(renderBlock)}</main>`,
  };
}
