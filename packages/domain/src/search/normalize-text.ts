import { convertToLatinDigits } from '../numbers/index.ts';

// Latin accents, the Devanagari nukta and the zero-width joiners, all of which people type inconsistently.
const IGNORED_MARKS = /[\u0300-\u036F]|\u093C|\u200C|\u200D/g;

/** Returns the key that orders and compares names. SQLite's NOCASE collation folds only ASCII. */
export function getSortKey(name: string): string {
  return name.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();
}

/** Splits `text` into runs of letters and runs of digits. Indexed text and queries both pass through it. */
export function getSearchWords(text: string): string[] {
  const plainText = convertToLatinDigits(text).normalize('NFKD').toLowerCase().replace(IGNORED_MARKS, '');
  return plainText.match(/[\p{L}\p{M}]+|\p{N}+/gu) ?? [];
}
