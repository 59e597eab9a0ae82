import { convertToLatinDigits } from '../numbers/index.ts';

/** Returns the ten digits of an Indian number written with +91, a leading 0, spaces or hyphens; else null. */
export function normalizePhone(text: string): string | null {
  const compactText = convertToLatinDigits(text).replace(/[\s().-]/g, '');
  return /^(?:\+91|0091|91)?0?([1-9]\d{9})$/.exec(compactText)?.[1] ?? null;
}

/** "9876543210" → "98765 43210" */
export function formatPhone(phone: string): string {
  return `${phone.slice(0, 5)} ${phone.slice(5)}`;
}
