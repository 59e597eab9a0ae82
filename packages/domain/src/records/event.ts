import { z } from 'zod';
import { amountSchema, businessDateSchema, idSchema, noteSchema, timestampSchema } from '../validation/index.ts';
import { immutableRecordSchema } from './base.ts';
import { paymentModeSchema } from './payment.ts';

const reminderSchema = z.object({
  type: z.literal('reminder'),
  partyId: idSchema,
  documentId: idSchema.nullable(),
  channel: z.enum(['whatsapp', 'sms']),
  body: z.string().max(10_000),
});

const dayCloseSchema = z.object({
  type: z.literal('dayClose'),
  /** The time of this phone's previous close, or null for its first. */
  startedAt: timestampSchema.nullable(),
  openingCashPaise: amountSchema,
  expectedCashPaise: z.int(),
  countedCashPaise: amountSchema,
  totals: z.array(
    z.object({
      category: z.enum(['sales', 'collections', 'refunds', 'supplierPayments', 'supplierRefunds', 'expenses']),
      mode: paymentModeSchema,
      staffId: idSchema,
      amountPaise: z.int(),
    }),
  ),
  note: noteSchema,
});

/** A change to a last-write-wins record. Append-only records name their own author and need no audit entry. */
const auditEntrySchema = z.object({
  type: z.literal('audit'),
  action: z.enum([
    'priceChanged',
    'productArchived',
    'partyArchived',
    'openingBalanceChanged',
    'staffChanged',
    'pinChanged',
    'monthFiled',
    'monthReopened',
    'backupRestored',
  ]),
  /** The name of the product, party, staff member or month. */
  subject: noteSchema,
  previousPaise: z.int().nullable(),
  currentPaise: z.int().nullable(),
});

export const eventSchema = immutableRecordSchema.extend({
  date: businessDateSchema,
  details: z.discriminatedUnion('type', [reminderSchema, dayCloseSchema, auditEntrySchema]),
});

export type Reminder = z.infer<typeof reminderSchema>;
export type DayClose = z.infer<typeof dayCloseSchema>;
export type AuditEntry = z.infer<typeof auditEntrySchema>;
export type ShopEvent = z.infer<typeof eventSchema>;
