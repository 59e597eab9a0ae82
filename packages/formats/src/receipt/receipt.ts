/** The widths of a roll in millimetres. */
export const PAPER_WIDTHS = [58, 80] as const;
export type PaperWidth = (typeof PAPER_WIDTHS)[number];

export const COLUMN_COUNTS: Record<PaperWidth, number> = { 58: 32, 80: 48 };

export interface ReceiptCell {
  text: string;
  columnCount: number;
  alignment: 'left' | 'center' | 'right';
}

/** `large` is bold and twice as high. */
export type Emphasis = 'normal' | 'bold' | 'large';

/** One printed line. Each text fits its cell, and the cells together fill the paper's columns. */
export interface ReceiptRow {
  type: 'row';
  cells: ReceiptCell[];
  emphasis: Emphasis;
}

export type ReceiptBlock = ReceiptRow | { type: 'rule' } | { type: 'qrCode'; content: string };

/** The one layout that the preview, the PDF and the printer all draw. */
export interface Receipt {
  paperWidth: PaperWidth;
  blocks: ReceiptBlock[];
}
