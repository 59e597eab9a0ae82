import { z } from 'zod';
import {
  amountSchema,
  gstinSchema,
  nameSchema,
  noteSchema,
  phoneSchema,
  signedAmountSchema,
  stateCodeSchema,
} from '../validation/index.ts';
import { mutableRecordSchema } from './base.ts';

export const partyTypeSchema = z.enum(['customer', 'supplier']);

/** What a bill says about the party. Each document saves a copy. */
export const partyProfileSchema = z.object({
  name: nameSchema,
  phone: phoneSchema.nullable(),
  address: noteSchema,
  gstin: gstinSchema.nullable(),
  stateCode: stateCodeSchema.nullable(),
});

export const partyFieldsSchema = partyProfileSchema.extend({
  type: partyTypeSchema,
  isWholesale: z.boolean(),
  creditLimitPaise: amountSchema.nullable(),
  /** Like every balance: positive when a customer owes the shop, or when the shop owes a supplier. */
  openingBalancePaise: signedAmountSchema,
});

export const partySchema = mutableRecordSchema.extend({ ...partyFieldsSchema.shape, archived: z.boolean() });

export type PartyType = z.infer<typeof partyTypeSchema>;
export type PartyFields = z.infer<typeof partyFieldsSchema>;
export type Party = z.infer<typeof partySchema>;
