const GTIN_LENGTH = 14;

/**
 * Returns a key that is equal for the UPC-A, EAN-13 and GTIN-14 forms of one code, and ignores letter case.
 * Eleven digits are a UPC-A whose leading zero a spreadsheet removed.
 */
export function getBarcodeKey(barcode: string): string {
  const text = barcode.trim().toUpperCase();
  return /^(\d{8}|\d{11,14})$/.test(text) ? text.padStart(GTIN_LENGTH, '0') : text;
}

/** Returns whether searched `text` is a barcode rather than a name. */
export function isNumericBarcode(text: string): boolean {
  return /^\d{6,}$/.test(text);
}
