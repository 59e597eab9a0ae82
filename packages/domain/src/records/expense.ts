import type { z } from 'zod';
import { amountSchema, businessDateSchema, nameSchema, noteSchema, positiveAmountSchema } from '../validation/index.ts';
import { immutableRecordSchema } from './base.ts';
import { paymentModeSchema } from './payment.ts';

export const expenseSchema = immutableRecordSchema.extend({
  category: nameSchema,
  date: businessDateSchema,
  /** Includes `gstPaise`. */
  amountPaise: positiveAmountSchema,
  gstPaise: amountSchema,
  mode: paymentModeSchema,
  note: noteSchema,
});

export type Expense = z.infer<typeof expenseSchema>;
