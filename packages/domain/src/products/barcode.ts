const GTIN_LENGTH = 14;

/** Returns a key that is equal for the UPC-A, EAN-13 and GTIN-14 forms of one code, and ignores letter case. */
export function getBarcodeKey(barcode: string): string {
  const text = barcode.trim().toUpperCase();
  return /^(\d{8}|\d{12,14})$/.test(text) ? text.padStart(GTIN_LENGTH, '0') : text;
}
