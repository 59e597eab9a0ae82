import { z } from 'zod';
import { businessDateSchema, codeSchema, idSchema, noteSchema, positiveAmountSchema } from '../validation/index.ts';
import { immutableRecordSchema } from './base.ts';
import { partyTypeSchema } from './party.ts';

export const PAYMENT_MODES = ['cash', 'upi', 'card', 'bank'] as const;
export const paymentModeSchema = z.enum(PAYMENT_MODES);

/** A payment as it is embedded in the document that it was taken with. */
export const paymentEntrySchema = z.object({
  id: idSchema,
  /** `payment` and `writeOff` lower the party's balance; `refund` and `charge` ("You gave") raise it. */
  kind: z.enum(['payment', 'refund', 'writeOff', 'charge']),
  /** Null when no money moves. */
  mode: paymentModeSchema.nullable(),
  amountPaise: positiveAmountSchema,
  reference: codeSchema.nullable(),
  /** The `settlementId` of the document or credit that this entry cites; its own `id` when it cites none. */
  settlementId: idSchema,
});

export const paymentSchema = immutableRecordSchema.extend({
  ...paymentEntrySchema.shape,
  date: businessDateSchema,
  /** Applies only to a `charge`. */
  dueDate: businessDateSchema.nullable(),
  /** Null for a walk-in. */
  partyId: idSchema.nullable(),
  partyType: partyTypeSchema,
  note: noteSchema,
});

export type PaymentMode = z.infer<typeof paymentModeSchema>;
export type PaymentEntry = z.infer<typeof paymentEntrySchema>;
export type PaymentKind = PaymentEntry['kind'];
export type Payment = z.infer<typeof paymentSchema>;
