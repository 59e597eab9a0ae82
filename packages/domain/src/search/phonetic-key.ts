import { transliterateDevanagari } from './transliterate.ts';

/** Applied in order. Each merges spellings that people use for one Hindi sound. */
const SPELLING_RULES: [pattern: RegExp, replacement: string][] = [
  [/ee|\By/g, 'i'],
  [/oo/g, 'u'],
  [/[ao]u/g, 'o'],
  [/ai(?=[^aeiou])/g, 'a'],
  [/ph/g, 'f'],
  [/w/g, 'v'],
  [/z/g, 'j'],
  [/x/g, 'ks'],
  [/q|c(?!c?h)/g, 'k'],
  [/m(?=[bp])/g, 'n'],
  [/([^aeiou])h+/g, '$1'],
  [/(.)\1+/g, '$1'],
];

/** Returns one key for "chawal", "chaaval" and "चावल". `word` comes from `getSearchWords`. */
export function getPhoneticKey(word: string): string {
  let spelling = transliterateDevanagari(word);
  for (const [pattern, replacement] of SPELLING_RULES) spelling = spelling.replace(pattern, replacement);
  // Between later consonants, Hindi writes "a" sounds that it does not speak: नमकीन is "namkeen", not "namakeen".
  const firstSyllableLength = spelling.search(/[aeiou]/) + 1;
  return (
    spelling.slice(0, firstSyllableLength) +
    spelling.slice(firstSyllableLength).replace(/([^aeiou])a(?=[^aeiou])/g, '$1')
  );
}
