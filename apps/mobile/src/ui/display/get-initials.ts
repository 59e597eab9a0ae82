/** Returns the first letters of two Latin words, or the first syllable of a name in another script. */
export function getInitials(name: string): string {
  const words = name.match(/\p{L}[\p{L}\p{M}'’]*/gu) ?? [];
  const [first = [...name][0] ?? '', second = ''] = words.map((word) => /^\p{L}\p{M}*/u.exec(word)?.[0]);
  const isLatin = /^[A-Za-z]+$/.test(first + second);
  // A syllable that ends in a virama is the first half of a conjunct.
  return isLatin ? (first + second).toUpperCase() : first.replace(/\u094D$/, '').toUpperCase();
}
