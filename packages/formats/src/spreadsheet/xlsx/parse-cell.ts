import { unescapeText } from './cell-text.ts';
import type { Workbook } from './read-workbook.ts';
import type { XmlAttributes } from './xml-parser.ts';

const MILLISECONDS_PER_DAY = 24 * 60 * 60 * 1000;
// The serial number of 1 January 1970 in each of Excel's date systems.
const UNIX_EPOCH_SERIAL_1900 = 25_569;
const UNIX_EPOCH_SERIAL_1904 = 24_107;
const BOOLEAN_TEXTS = ['false', 'true'];

/** An empty cell is an empty string. */
export type CellValue = string | number;

function getItem<Item>(items: Item[], indexText: string): Item {
  const item = items[Number(indexText)];
  if (item === undefined) throw new Error(`Index "${indexText}" is outside a list of ${items.length} items`);
  return item;
}

function formatDate(date: Date): string {
  return date.toISOString().slice(0, 10);
}

function parseNumber(text: string, styleIndexText: string | undefined, workbook: Workbook): CellValue {
  const value = Number(text);
  if (Number.isNaN(value)) throw new Error(`The numeric cell "${text}" is not a number`);
  if (!styleIndexText || !getItem(workbook.dateStyles, styleIndexText)) return value;
  const dayCount = value - (workbook.uses1904Dates ? UNIX_EPOCH_SERIAL_1904 : UNIX_EPOCH_SERIAL_1900);
  return formatDate(new Date(Math.floor(dayCount * MILLISECONDS_PER_DAY)));
}

/** Parses `text` by the cell's type: ECMA-376 Part 1, section 18.18.11. A formula error reads as an empty cell. */
export function parseCell(text: string, attributes: XmlAttributes, workbook: Workbook): CellValue {
  if (text === '') return '';
  switch (attributes.t || 'n') {
    case 'n':
      return parseNumber(text, attributes.s, workbook);
    case 's':
      return getItem(workbook.sharedStrings, text).trim();
    case 'str':
    case 'inlineStr':
      return unescapeText(text).trim();
    case 'b':
      return getItem(BOOLEAN_TEXTS, text);
    case 'd':
      return formatDate(new Date(text));
    case 'e':
      return '';
    default:
      throw new Error(`Unknown cell type "${attributes.t}"`);
  }
}
