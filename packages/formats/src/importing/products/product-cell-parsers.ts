import {
  barcodeSchema,
  convertToLatinDigits,
  isValidGstRate,
  isValidHsn,
  parseDecimal,
  PERCENT_DECIMAL_COUNT,
  type ProductFields,
} from '@pos/domain';
import { CellProblem, parseCode, type CellParser } from '../cell-parsers.ts';

// What remains of 8.90106E+12 once it is saved as a number again.
const ROUNDED_BARCODE_PATTERN = /^[1-9]\d{5}0{6,8}$/;

export const parseBarcode: CellParser<string> = (text) => {
  const code = parseCode(convertToLatinDigits(text));
  if (typeof code !== 'string') return code;
  const barcode = /^[\d\s,]+$/.test(code) ? code.replace(/\D/g, '') : code;
  if (ROUNDED_BARCODE_PATTERN.test(barcode)) return new CellProblem('codeDestroyed');
  return barcodeSchema.safeParse(barcode).success ? barcode : new CellProblem('barcodeFormat');
};

/** Every HSN has an even length, so an odd one is a code of chapters 01 to 09 that was saved as a number. */
export const parseHsn: CellParser<{ hsn: string; isZeroRestored: boolean }> = (text) => {
  const code = parseCode(convertToLatinDigits(text));
  if (typeof code !== 'string') return code;
  const digits = code.replace(/[\s.,]/g, '');
  // No chapter has a heading 00.
  const isZeroRestored = digits.length % 2 === 1 && /^[1-9](?!00)/.test(digits);
  const hsn = isZeroRestored ? `0${digits}` : digits;
  return isValidHsn(hsn) ? { hsn, isZeroRestored } : new CellProblem('hsnFormat');
};

type GstFields = Partial<Pick<ProductFields, 'gstRateBasisPoints' | 'zeroRateType'>>;

/** Reads "18", "18%", "GST@18%", "IGST18", "Exempt", and the 0.18 that a cell in percent format holds. */
export const parseGstRate: CellParser<GstFields> = (text) => {
  if (/^none$/i.test(text)) return undefined;
  if (/exempt/i.test(text)) return { gstRateBasisPoints: 0, zeroRateType: 'exempt' };
  if (/^non\W?gst/i.test(text)) return { gstRateBasisPoints: 0, zeroRateType: 'nonGst' };
  if (/^nil/i.test(text)) return { gstRateBasisPoints: 0, zeroRateType: 'nilRated' };

  const numberText = text.replace(/\bi?gst|\btax|[@()\s]/gi, '');
  const decimalCounts = text.includes('%')
    ? [PERCENT_DECIMAL_COUNT]
    : [PERCENT_DECIMAL_COUNT, PERCENT_DECIMAL_COUNT + 2];
  for (const decimalCount of decimalCounts) {
    const result = parseDecimal(numberText, decimalCount);
    if (result.isValid && isValidGstRate(result.value)) return { gstRateBasisPoints: result.value };
  }
  return new CellProblem('unknownGstRate');
};

/** Returns undefined for other text, because a "Type" column may hold anything. */
export const parseIsService: CellParser<boolean> = (text) => {
  if (/^(services?|सेवा)$/i.test(text)) return true;
  return /^(goods|products?|inventory|सामान)$/i.test(text) ? false : undefined;
};
