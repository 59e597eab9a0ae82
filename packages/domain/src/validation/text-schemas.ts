/** Schemas that read typed text and then apply a schema of `value-schemas.ts`, so forms and commands share rules. */
import { z } from 'zod';
import { normalizePhone } from '../contact/index.ts';
import {
  convertToLatinDigits,
  formatDecimal,
  formatFixedDecimal,
  PAISE_DECIMAL_COUNT,
  parseDecimal,
  QUANTITY_DECIMAL_COUNT,
} from '../numbers/index.ts';
import type { IssueCode } from './issue-codes.ts';
import { gstinSchema, hsnSchema, phoneSchema, pinSchema } from './value-schemas.ts';

function createDecimalTextSchema(decimalCount: number, decimalsIssueCode: IssueCode) {
  return z.string().transform((text, context) => {
    const result = parseDecimal(text, decimalCount);
    if (result.isValid) return result.value;
    const parseIssueCode = result.errorCode === 'tooManyDecimals' ? decimalsIssueCode : result.errorCode;
    const issueCode: IssueCode = text.trim() === '' ? 'required' : parseIssueCode;
    context.addIssue({ code: 'custom', message: issueCode });
    return z.NEVER;
  });
}

/** "₹ 1,200" → 120000 paise. Pipe it into `priceSchema`, `amountSchema` or a variant. */
export const rupeesTextSchema = createDecimalTextSchema(PAISE_DECIMAL_COUNT, 'tooManyMoneyDecimals');
/** "1.5" → 1500 thousandths. Pipe it into `quantitySchema` or a variant. */
export const quantityTextSchema = createDecimalTextSchema(QUANTITY_DECIMAL_COUNT, 'tooManyQuantityDecimals');

/** Returns the text that a rupee field starts with. */
export function formatRupeesInput(amountPaise: number | null): string {
  return amountPaise === null ? '' : formatFixedDecimal(amountPaise, PAISE_DECIMAL_COUNT).replace(/\.00$/, '');
}

/** Returns the text that a quantity field starts with. */
export function formatQuantityInput(quantityMilli: number | null): string {
  return quantityMilli === null ? '' : formatDecimal(quantityMilli, QUANTITY_DECIMAL_COUNT);
}

const compactTextSchema = z.string().transform((text) => convertToLatinDigits(text).replace(/\s/g, '').toUpperCase());

export const gstinTextSchema = compactTextSchema.pipe(gstinSchema);
export const hsnTextSchema = compactTextSchema.pipe(hsnSchema);
export const pinTextSchema = compactTextSchema.pipe(pinSchema);
export const phoneTextSchema = z
  .string()
  .transform((text) => normalizePhone(text) ?? text)
  .pipe(phoneSchema);

/** Returns a schema that reads blank text as null, and other text with `schema`. */
export function allowBlank<Output>(schema: z.ZodType<Output, string>) {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(schema.nullable());
}
