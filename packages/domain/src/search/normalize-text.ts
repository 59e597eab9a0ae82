import { convertToLatinDigits } from '../numbers/index.ts';

/** Returns the key that orders and compares names. SQLite's NOCASE collation folds only ASCII. */
export function getSortKey(name: string): string {
  return name.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();
}

/** Splits `text` into the words that search compares. Indexed text and queries both pass through it. */
export function getSearchWords(text: string): string[] {
  return convertToLatinDigits(getSortKey(text))
    .split(/[^\p{L}\p{M}\p{N}]+/u)
    .filter((word) => word !== '');
}
