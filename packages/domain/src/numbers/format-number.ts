export const PAISE_DECIMAL_COUNT = 2;
export const QUANTITY_DECIMAL_COUNT = 3;
export const PERCENT_DECIMAL_COUNT = 2;

const MINUS_SIGN = '−';

/** Formats an integer scaled by 10^`decimalCount` with every decimal and no grouping: 23600 → "236.00". */
export function formatFixedDecimal(value: number, decimalCount: number): string {
  const digits = String(Math.abs(value)).padStart(decimalCount + 1, '0');
  return `${value < 0 ? '-' : ''}${digits.slice(0, -decimalCount)}.${digits.slice(-decimalCount)}`;
}

/** The inverse of `parseDecimal`, without trailing zeros: 23650 → "236.5". */
export function formatDecimal(value: number, decimalCount: number): string {
  return formatFixedDecimal(value, decimalCount).replace(/\.?0*$/, '');
}

/** Adds Indian digit grouping to the integer part of `decimalText`. Intl output varies by OS version. */
export function groupDigits(decimalText: string): string {
  return decimalText.replace(/\d+/, (digits) => digits.replace(/\B(?=(\d{2})*\d{3}$)/g, ','));
}

/** 123450 → "1,23,450". */
export function formatCount(count: number): string {
  return groupDigits(String(count));
}

/** 123450 → "1,234.50". */
export function formatAmount(amountPaise: number): string {
  return groupDigits(formatFixedDecimal(amountPaise, PAISE_DECIMAL_COUNT));
}

/** 123400 → "₹1,234.00", for columns. */
export function formatRupeesWithPaise(amountPaise: number): string {
  return `${amountPaise < 0 ? MINUS_SIGN : ''}₹${formatAmount(Math.abs(amountPaise))}`;
}

/** 123400 → "₹1,234", and 123450 → "₹1,234.50". */
export function formatRupees(amountPaise: number): string {
  return formatRupeesWithPaise(amountPaise).replace(/\.00$/, '');
}

/** 1250500 → "1,250.5". */
export function formatQuantity(quantityMilli: number): string {
  return groupDigits(formatDecimal(quantityMilli, QUANTITY_DECIMAL_COUNT));
}

/** 250 → "2.5%". */
export function formatPercent(basisPoints: number): string {
  return `${formatDecimal(basisPoints, PERCENT_DECIMAL_COUNT)}%`;
}

/** One of `shareCount` equal parts of a rate: 25 in two → "0.125%". */
export function formatPercentShare(basisPoints: number, shareCount: number): string {
  return `${formatDecimal((basisPoints * 10) / shareCount, PERCENT_DECIMAL_COUNT + 1)}%`;
}

const COMPACT_SCALES = [
  { suffix: 'Cr', paise: 1_00_00_000_00 },
  { suffix: 'L', paise: 1_00_000_00 },
  { suffix: 'k', paise: 1_000_00 },
];

/** 1842000 → "18.4k", for chart labels. */
export function formatCompactAmount(amountPaise: number): string {
  const scale = COMPACT_SCALES.find(({ paise }) => Math.abs(amountPaise) >= paise);
  if (!scale) return String(Math.round(amountPaise / 100));
  return formatDecimal(Math.round((amountPaise * 10) / scale.paise), 1) + scale.suffix;
}
