// 32 characters, so a byte maps to one without bias. 0, 1, I and O are omitted because they look alike.
const ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
const CODE_LENGTH = 12;

/** Returns a 60-bit code such as "K7QM-42XD-9PLA". */
export function generateRandomCode(getRandomBytes: (byteCount: number) => Uint8Array): string {
  const characters = Array.from(getRandomBytes(CODE_LENGTH), (byte) => ALPHABET[byte % ALPHABET.length]);
  return normalizeRandomCode(characters.join(''));
}

/** Restores the letter case and hyphens of a typed code. */
export function normalizeRandomCode(text: string): string {
  return text
    .toUpperCase()
    .replace(/[\s-]/g, '')
    .replace(/(.{4})(?=.)/g, '$1-');
}
