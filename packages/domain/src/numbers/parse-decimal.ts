export type DecimalErrorCode = 'notANumber' | 'tooManyDecimals';
export type DecimalResult = { isValid: true; value: number } | { isValid: false; errorCode: DecimalErrorCode };

const DEVANAGARI_ZERO = 0x0966;
const CURRENCY_AND_PERCENT_MARKS = /₹|^(rs\.?|inr|रु\.?)|(\/-|%)$/gi;
// A comma is accepted only as Indian or international grouping, so that "1,5" is not read as 15.
const DECIMAL_PATTERN = /^([-−+]?)\s*(\d*|[1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.(\d*))?$/;

export function convertToLatinDigits(text: string): string {
  return text.replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - DEVANAGARI_ZERO));
}

/** Parses text such as "₹ 1,200.50" to an integer scaled by 10^`decimalCount`, without floating point. */
export function parseDecimal(text: string, decimalCount: number): DecimalResult {
  const bareText = convertToLatinDigits(text).trim().replace(CURRENCY_AND_PERCENT_MARKS, '').trim();
  const [, sign = '', integerPart = '', fractionPart = ''] = DECIMAL_PATTERN.exec(bareText) ?? [];
  if (integerPart === '' && fractionPart === '') return { isValid: false, errorCode: 'notANumber' };

  const significantFraction = fractionPart.replace(/0+$/, '');
  if (significantFraction.length > decimalCount) return { isValid: false, errorCode: 'tooManyDecimals' };

  const magnitude = Number(integerPart.replaceAll(',', '') + significantFraction.padEnd(decimalCount, '0'));
  const isNegative = sign !== '' && sign !== '+' && magnitude > 0;
  return { isValid: true, value: isNegative ? -magnitude : magnitude };
}
