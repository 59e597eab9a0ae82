import { z } from 'zod';
import { isValidPin } from '../access/index.ts';
import { isValidUpiId, normalizePhone } from '../contact/index.ts';
import { findGstinError, isValidGstRate, isValidHsn, isValidStateCode, type GstinError } from '../gst/index.ts';
import {
  BASIS_POINTS_PER_WHOLE,
  MAX_AMOUNT_PAISE,
  MAX_QUANTITY_MILLI,
  MAX_UNIT_PRICE_PAISE,
} from '../numbers/index.ts';
import { ALL_UNITS } from '../units.ts';
import { withIssue, type IssueCode } from './issue-codes.ts';

export const MAX_ID_LENGTH = 100;
export const MAX_NAME_LENGTH = 200;
export const MAX_NOTE_LENGTH = 1000;
export const MAX_CODE_LENGTH = 64;

export const idSchema = z.string().min(1).max(MAX_ID_LENGTH);
export const timestampSchema = z.int().nonnegative();
export const businessDateSchema = z.iso.date(withIssue('required'));
export const monthSchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);

// Half of a surrogate pair, left where an emoji was cut, cannot be encoded in a URL or in UTF-8.
const textSchema = z
  .string()
  .overwrite((text) => text.replace(/\p{Cs}/gu, ''))
  .trim();

export const nameSchema = textSchema.min(1, withIssue('required')).max(MAX_NAME_LENGTH, withIssue('tooLong'));
/** Free text that may be empty: an address, a note or terms. */
export const noteSchema = textSchema.max(MAX_NOTE_LENGTH, withIssue('tooLong'));
/** A SKU, a payment reference or another short identifier. */
export const codeSchema = textSchema.min(1, withIssue('required')).max(MAX_CODE_LENGTH, withIssue('tooLong'));
export const barcodeSchema = codeSchema.regex(/^[ -~]+$/, withIssue('asciiOnly'));

function createBoundedIntegerSchema(maxMagnitude: number, issueCode: IssueCode) {
  return z.number().min(-maxMagnitude, withIssue(issueCode)).max(maxMagnitude, withIssue(issueCode)).int();
}

export const priceSchema = createBoundedIntegerSchema(MAX_UNIT_PRICE_PAISE, 'priceTooLarge').nonnegative(
  withIssue('negative'),
);
export const signedAmountSchema = createBoundedIntegerSchema(MAX_AMOUNT_PAISE, 'amountTooLarge');
export const amountSchema = signedAmountSchema.nonnegative(withIssue('negative'));
export const positiveAmountSchema = signedAmountSchema.positive(withIssue('notPositive'));
export const signedQuantitySchema = createBoundedIntegerSchema(MAX_QUANTITY_MILLI, 'quantityTooLarge');
export const quantitySchema = signedQuantitySchema.nonnegative(withIssue('negative'));
export const positiveQuantitySchema = signedQuantitySchema.positive(withIssue('notPositive'));
export const percentSchema = createBoundedIntegerSchema(BASIS_POINTS_PER_WHOLE, 'percentTooLarge').nonnegative(
  withIssue('negative'),
);

export const unitSchema = z.enum(ALL_UNITS);
export const packSizeSchema = z.object({ quantityMilli: positiveQuantitySchema, unit: unitSchema });

const GSTIN_ISSUE_CODES: Record<GstinError, IssueCode> = {
  length: 'gstinLength',
  format: 'gstinFormat',
  checksum: 'gstinChecksum',
};

export const gstinSchema = z.string().superRefine((text, context) => {
  const error = findGstinError(text);
  if (error) context.addIssue({ code: 'custom', message: GSTIN_ISSUE_CODES[error] });
});
export const gstRateSchema = z.number().refine(isValidGstRate);
export const hsnSchema = z.string().refine(isValidHsn, withIssue('hsnFormat'));
export const stateCodeSchema = z.string(withIssue('required')).refine(isValidStateCode, withIssue('required'));
export const upiIdSchema = z.string().refine(isValidUpiId, withIssue('upiIdFormat'));
export const phoneSchema = z.string().refine((text) => normalizePhone(text) === text, withIssue('phoneFormat'));
export const pinSchema = z.string().refine(isValidPin, withIssue('pinFormat'));
