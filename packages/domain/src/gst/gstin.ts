import { isValidStateCode } from './states.ts';

const GSTIN_LENGTH = 15;
export type GstinError = 'length' | 'format' | 'checksum';

const REGULAR_GSTIN_PATTERN = /^[0-9]{2}[A-Z]{5}[0-9]{4}[A-Z][1-9A-Z][Z1-9ABD-J][0-9A-Z]$/;
const RADIX = 36;
const REPLACED_STATE_CODES: Record<string, string> = { '25': '26', '28': '37' };

export function calculateGstinCheckCharacter(firstFourteenCharacters: string): string {
  const sum = [...firstFourteenCharacters].reduce((total, character, index) => {
    const product = parseInt(character, RADIX) * (index % 2 === 0 ? 1 : 2);
    return total + Math.floor(product / RADIX) + (product % RADIX);
  }, 0);
  return ((RADIX - (sum % RADIX)) % RADIX).toString(RADIX).toUpperCase();
}

/** Returns null when `text` is the GSTIN of a regular taxpayer. */
export function findGstinError(text: string): GstinError | null {
  if (text.length !== GSTIN_LENGTH) return 'length';
  if (!REGULAR_GSTIN_PATTERN.test(text) || !isValidStateCode(getGstinStateCode(text))) return 'format';
  return text.endsWith(calculateGstinCheckCharacter(text.slice(0, -1))) ? null : 'checksum';
}

export function isValidGstin(text: string): boolean {
  return findGstinError(text) === null;
}

/** Returns the current code of the state that issued `gstin`. */
export function getGstinStateCode(gstin: string): string {
  const prefix = gstin.slice(0, 2);
  return REPLACED_STATE_CODES[prefix] ?? prefix;
}
