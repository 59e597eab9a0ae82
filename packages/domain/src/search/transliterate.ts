function createTable(pairsText: string): Map<string, string> {
  return new Map(pairsText.split(' ').map((pair) => [pair.slice(0, 1), pair.slice(1)]));
}

const CONSONANTS = createTable(
  'कk खkh गg घgh ङn चch छchh जj झjh ञn टt ठth डd ढdh णn तt थth दd धdh नn पp फph बb भbh मm यy रr लl ळl वv शsh षsh सs हh',
);
/** Each replaces the inherent "a" of the consonant before it. The last is the virama, which has no sound. */
const VOWEL_SIGNS = createTable('ाa िi ीi ुu ूu ृri ॅe ॆe ेe ैai ॉo ॊo ोo ौau ्');
const OTHER_LETTERS = createTable('अa आa इi ईi उu ऊu ऋri ऍe एe ऐai ऑo ओo औau ँn ंn ःh');

/** "चावल" → "chaval": the inherent "a" of the last consonant is silent. Other scripts are returned unchanged. */
export function transliterateDevanagari(word: string): string {
  return word.replace(/[\u0900-\u097F]/g, (letter, index: number) => {
    const consonant = CONSONANTS.get(letter);
    if (consonant === undefined) return VOWEL_SIGNS.get(letter) ?? OTHER_LETTERS.get(letter) ?? letter;
    const nextLetter = word.charAt(index + 1);
    return nextLetter === '' || VOWEL_SIGNS.has(nextLetter) ? consonant : `${consonant}a`;
  });
}
