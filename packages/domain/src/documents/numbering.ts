import { z } from 'zod';
import type { DocumentType } from './document-types.ts';

export const DEFAULT_NUMBER_PREFIXES: Record<DocumentType, string> = {
  invoice: 'INV',
  quotation: 'QT',
  return: 'SR',
  creditNote: 'CN',
  purchaseOrder: 'PO',
  purchase: 'PUR',
  purchaseReturn: 'DN',
};

const MIN_SEQUENCE_DIGIT_COUNT = 4;
/** The highest number that a series can be set to. It leaves room for a year's bills within six digits. */
export const MAX_SEQUENCE_NUMBER = 500_000;
export const sequenceNumberSchema = z.int().positive().max(MAX_SEQUENCE_NUMBER);

/** Rule 46 of the CGST Rules, with the portal's alphanumeric first character. */
export function isValidDocumentNumber(text: string): boolean {
  return /^[A-Za-z0-9][A-Za-z0-9/-]{0,15}$/.test(text);
}

/** Seven characters leave room for a series letter and six digits. A hyphen could imitate another series. */
export function isValidNumberPrefix(text: string): boolean {
  return /^[A-Za-z0-9][A-Za-z0-9/]{0,6}$/.test(text);
}

/** "INV-0042" on the first phone, whose `seriesLetter` is empty, and "INV-B-0042" on another. */
export function formatDocumentNumber(prefix: string, seriesLetter: string, sequenceNumber: number): string {
  const digits = String(sequenceNumber).padStart(MIN_SEQUENCE_DIGIT_COUNT, '0');
  return seriesLetter ? `${prefix}-${seriesLetter}-${digits}` : `${prefix}-${digits}`;
}
