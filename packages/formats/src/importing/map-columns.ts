import { getColumnLetters } from '../spreadsheet/sheet.ts';
import type { ColumnMapping } from './import-format.ts';

const BRACKETED_TEXT = /\(.*?\)|\[.*?\]/gs;
const CURRENCY_AND_TAX_WORDS = /\b(in )?(rs|inr)\b|\b(incl|excl)\w*\W+(of )?(gst|tax)\b/gi;

function getHeadingKey(heading: string): string {
  return heading
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{M}\p{N}]/gu, '');
}

/** Returns a function that maps a row of headings to fields, whatever their case, punctuation or remarks in brackets. */
export function createColumnMapper<Field extends string>(headingsByField: Record<Field | 'name', string>) {
  const keysByField = Object.entries<string>(headingsByField).map(([field, headings]) => ({
    field: field as Field,
    keys: headings.split(',').map(getHeadingKey),
  }));
  const knownKeys = new Set(keysByField.flatMap(({ keys }) => keys));

  function getColumnKey(heading: string): string {
    const fullKey = getHeadingKey(heading);
    if (knownKeys.has(fullKey)) return fullKey;
    return getHeadingKey(heading.replace(BRACKETED_TEXT, '').replace(CURRENCY_AND_TAX_WORDS, ''));
  }

  return (headings: readonly string[]): ColumnMapping<Field> => {
    const columnKeys = headings.map(getColumnKey);
    const columns: ColumnMapping<Field> = {};
    for (const { field, keys } of keysByField) {
      const key = keys.find((candidate) => columnKeys.includes(candidate));
      if (key !== undefined) columns[field] = columnKeys.indexOf(key);
    }
    return columns;
  };
}

/** Returns the heading of a column on one line, or its letters when it has none. */
export function getColumnName(headings: readonly string[], columnIndex: number): string {
  return headings[columnIndex]?.replace(/\s+/g, ' ') || getColumnLetters(columnIndex);
}
