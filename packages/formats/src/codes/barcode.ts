import JsBarcode from 'jsbarcode';

const QUIET_ZONE = '0'.repeat(11);
const GTIN_FORMATS: Record<number, string> = { 8: 'EAN8', 12: 'UPC', 13: 'EAN13' };

/** Returns '' when `format` cannot hold `code`. */
function encodePattern(code: string, format: string): string {
  const result: { encodings?: { data: string }[] } = {};
  // With a `valid` callback, JsBarcode leaves `encodings` unset instead of throwing.
  JsBarcode(result, code, { format, flat: true, valid: () => {} });
  return (result.encodings ?? []).map((encoding) => encoding.data).join('');
}

/**
 * Returns the modules of a barcode with its quiet zones; true is a bar.
 * A GTIN with a correct check digit becomes EAN or UPC, and any other ASCII `code` becomes Code 128.
 */
export function encodeBarcode(code: string): boolean[] {
  const gtinFormat = GTIN_FORMATS[code.length];
  const pattern = (gtinFormat && encodePattern(code, gtinFormat)) || encodePattern(code, 'CODE128');
  if (!pattern) throw new RangeError(`code "${code}" must be non-empty ASCII text`);
  return [...QUIET_ZONE, ...pattern, ...QUIET_ZONE].map((digit) => digit === '1');
}
