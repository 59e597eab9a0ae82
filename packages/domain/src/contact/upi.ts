import { formatFixedDecimal, PAISE_DECIMAL_COUNT } from '../numbers/index.ts';

export function isValidUpiId(text: string): boolean {
  return /^[A-Za-z0-9][A-Za-z0-9._-]{1,99}@[A-Za-z][A-Za-z0-9.]{1,49}$/.test(text);
}

export interface UpiPaymentRequest {
  upiId: string;
  payeeName: string;
  amountPaise: number;
  /** At most 50 characters; normally the document number. */
  note: string;
}

/** `upiId` is not percent-encoded: it has only safe characters, and some UPI apps misread `%40`. */
export function createUpiLink({ upiId, payeeName, amountPaise, note }: UpiPaymentRequest): string {
  const amount = formatFixedDecimal(amountPaise, PAISE_DECIMAL_COUNT);
  return `upi://pay?pa=${upiId}&pn=${encodeURIComponent(payeeName)}&am=${amount}&cu=INR&tn=${encodeURIComponent(note)}`;
}
