import { getSearchWords } from './normalize-text.ts';
import { getPhoneticKey } from './phonetic-key.ts';

// A shorter key would match every word with that first letter.
const MIN_PHONETIC_KEY_LENGTH = 2;
const MAX_CACHED_WORD_COUNT = 10_000;

/** One word of a query. It matches a `createSearchText` that contains one of its forms. */
export interface SearchTerm {
  /** Matches any part of a word. */
  word: string;
  /** Matches the start of a word that sounds the same. Equals `word` for a number or a single sound. */
  phoneticWord: string;
  /** `phoneticWord` without a last "a", which a longer word's key drops: "chawa" is on its way to "chawal". */
  phoneticPrefix: string;
}

// A catalogue repeats a few thousand words, so an import finds most of them here.
const phoneticWordCache = new Map<string, string>();

function getPhoneticWord(word: string): string {
  const cachedWord = /^\d/.test(word) ? word : phoneticWordCache.get(word);
  if (cachedWord !== undefined) return cachedWord;

  const key = getPhoneticKey(word);
  // "~" anchors the key to the start of a word, and upper case keeps a plain word from matching inside it.
  const phoneticWord = key.length < MIN_PHONETIC_KEY_LENGTH ? word : `~${key.toUpperCase()}`;
  if (phoneticWordCache.size >= MAX_CACHED_WORD_COUNT) phoneticWordCache.clear();
  phoneticWordCache.set(word, phoneticWord);
  return phoneticWord;
}

export function getSearchTerms(text: string): SearchTerm[] {
  return getSearchWords(text).map((word) => {
    const phoneticWord = getPhoneticWord(word);
    return { word, phoneticWord, phoneticPrefix: phoneticWord.replace(/([AEIOU][^AEIOU]+)A$/, '$1') };
  });
}

/** Returns the text to index: "Chakki Atta 5 kg" → "chakki atta 5 kg ~CAKI ~AT ~KG". */
export function createSearchText(text: string): string {
  const words = getSearchWords(text);
  return [...new Set(words.concat(words.map(getPhoneticWord)))].join(' ');
}
