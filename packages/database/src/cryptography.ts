/** Hermes has no `crypto` global, so the entry point supplies these. */
export interface Cryptography {
  getRandomBytes: (byteCount: number) => Uint8Array;
  /** Returns the SHA-256 digest of `text` in hexadecimal. */
  hashText: (text: string) => Promise<string>;
  /** Returns the 32-byte PBKDF2-SHA256 key of the UTF-8 `secret` and `salt` in hexadecimal. */
  deriveKey: (secret: string, salt: string, iterationCount: number) => Promise<string>;
}

export function formatHex(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}
