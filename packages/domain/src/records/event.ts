import { z } from 'zod';
import { sumBy } from '../numbers/index.ts';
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

/** `cancellations` reverses the entries that were recorded before the period and cancelled during it. */
export const DAY_CLOSE_CATEGORIES = [
  'sales',
  'collections',
  'supplierRefunds',
  'refunds',
  'supplierPayments',
  'expenses',
  'cancellations',
] as const;

const dayCloseSchema = z.object({
  type: z.literal('dayClose'),
  /** Counts the closes of one phone from 1. It orders them whatever the clock says. */
  closeNumber: z.int().positive(),
  /** The start of the period. */
  startedAt: timestampSchema,
  /** The last committed record of each type, or null when there was none. The next period starts after them. */
  lastRecordIds: z.record(z.enum(['document', 'payment', 'expense', 'cancellation']), z.string().nullable()),
  openingCashPaise: amountSchema,
  expectedCashPaise: z.int(),
  countedCashPaise: amountSchema,
  totals: z.array(
    z.object({
      category: z.enum(DAY_CLOSE_CATEGORIES),
      mode: paymentModeSchema,
      staffId: idSchema,
      /** Positive for money received, and negative for money paid out. */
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
    'staffAdded',
    'staffChanged',
    'staffDeactivated',
    'staffReactivated',
    'pinChanged',
    'pinRecovered',
    'recoveryCodeReplaced',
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
export type DayCloseEvent = ShopEvent & { details: DayClose };
export type DayCloseTotal = DayClose['totals'][number];

/** Returns the cash received minus the cash paid out. */
export function sumCashFlow(totals: readonly DayCloseTotal[]): number {
  return sumBy(totals, ({ mode, amountPaise }) => (mode === 'cash' ? amountPaise : 0));
}
