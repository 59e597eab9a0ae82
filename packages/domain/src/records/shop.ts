import { z } from 'zod';
import { DOCUMENT_TYPES } from '../documents/document-types.ts';
import { isValidNumberPrefix } from '../documents/numbering.ts';
import { getGstinStateCode, GST_REGISTRATIONS, isValidGstin } from '../gst/index.ts';
import {
  gstinSchema,
  monthSchema,
  nameSchema,
  noteSchema,
  phoneSchema,
  stateCodeSchema,
  upiIdSchema,
  withIssue,
  type IssueCode,
} from '../validation/index.ts';
import { mutableRecordSchema } from './base.ts';
import { imageSchema } from './image.ts';

/** What a bill says about the shop. Each document saves a copy. */
export const shopProfileSchema = z.object({
  name: nameSchema,
  address: noteSchema,
  phone: phoneSchema.nullable(),
  stateCode: stateCodeSchema,
  registration: z.enum(GST_REGISTRATIONS),
  gstin: gstinSchema.nullable(),
  upiId: upiIdSchema.nullable(),
  logo: imageSchema.nullable(),
  bankDetails: noteSchema,
  terms: noteSchema,
});

/** A zod refinement: a shop's GSTIN must belong to its state, which decides between CGST and IGST. */
export function checkGstinState(
  { gstin, stateCode }: Pick<ShopProfile, 'gstin' | 'stateCode'>,
  context: z.RefinementCtx,
): void {
  if (gstin === null || !isValidGstin(gstin) || getGstinStateCode(gstin) === stateCode) return;
  context.addIssue({ code: 'custom', path: ['stateCode'], message: 'gstinStateMismatch' satisfies IssueCode });
}

export const numberPrefixSchema = z.string().refine(isValidNumberPrefix, withIssue('prefixFormat'));

export const shopSchema = mutableRecordSchema.extend({
  ...shopProfileSchema.shape,
  numberPrefixes: z.record(z.enum(DOCUMENT_TYPES), numberPrefixSchema),
  allowsNegativeStock: z.boolean(),
  filedMonths: z.array(monthSchema),
});

export type ShopProfile = z.infer<typeof shopProfileSchema>;
export type Shop = z.infer<typeof shopSchema>;
