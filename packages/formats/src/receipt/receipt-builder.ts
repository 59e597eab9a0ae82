import { sumBy } from '@pos/domain';
import { COLUMN_COUNTS, type Emphasis, type PaperWidth, type Receipt, type ReceiptCell } from './receipt.ts';
import { countColumns, wrapText } from './wrap-text.ts';

interface RowOptions {
  emphasis?: Emphasis;
  isIndented?: boolean;
}

/** Appends blocks to a receipt, wrapping text so that nothing is cut off. */
export class ReceiptBuilder {
  readonly receipt: Receipt;
  private readonly columnCount: number;

  constructor(paperWidth: PaperWidth) {
    this.receipt = { paperWidth, blocks: [] };
    this.columnCount = COLUMN_COUNTS[paperWidth];
  }

  addRule(): void {
    this.receipt.blocks.push({ type: 'rule' });
  }

  addQrCode(content: string): void {
    this.receipt.blocks.push({ type: 'qrCode', content });
  }

  /** Adds nothing when `text` is empty. */
  addCenteredText(text: string, emphasis: Emphasis = 'normal'): void {
    for (const line of wrapText(text, this.columnCount)) {
      this.addCells([{ text: line, columnCount: this.columnCount, alignment: 'center' }], emphasis);
    }
  }

  /** Adds nothing when `text` is empty. */
  addText(text: string, { emphasis, isIndented }: RowOptions = {}): void {
    const indent = isIndented ? ' ' : '';
    for (const line of wrapText(text, this.columnCount - indent.length)) {
      this.addCells([{ text: indent + line, columnCount: this.columnCount, alignment: 'left' }], emphasis);
    }
  }

  /** Adds `label` on the left and `value` on the right. */
  addValue(label: string, value: string, options: RowOptions = {}): void {
    this.addTableRow(label, [value], [], options);
  }

  /**
   * Adds `label` and right-aligned `values`, each in at least its entry of `minColumnCounts`.
   * A label that does not fit beside the values stands above them.
   */
  addTableRow(label: string, values: string[], minColumnCounts: number[], options: RowOptions = {}): void {
    const valueCells = values.map((text, index) => ({
      text,
      columnCount: Math.max(minColumnCounts[index] ?? 0, countColumns(text) + 1),
      alignment: 'right' as const,
    }));
    const labelColumnCount = this.columnCount - sumBy(valueCells, (cell) => cell.columnCount);
    if (labelColumnCount < 0) {
      this.addText(label, options);
      for (const text of values.flatMap((value) => wrapText(value, this.columnCount))) {
        this.addCells([{ text, columnCount: this.columnCount, alignment: 'right' }], options.emphasis);
      }
      return;
    }

    const labelText = (options.isIndented ? ' ' : '') + wrapText(label, Infinity).join('');
    const doesLabelFit = countColumns(labelText) <= labelColumnCount;
    if (!doesLabelFit) this.addText(label, options);
    const labelCell = {
      text: doesLabelFit ? labelText : '',
      columnCount: labelColumnCount,
      alignment: 'left' as const,
    };
    this.addCells([labelCell, ...valueCells], options.emphasis);
  }

  private addCells(cells: ReceiptCell[], emphasis: Emphasis = 'normal'): void {
    this.receipt.blocks.push({ type: 'row', cells, emphasis });
  }
}
