import { z } from 'zod';
import { businessDateSchema, idSchema, noteSchema, withIssue } from '../validation/index.ts';
import { immutableRecordSchema } from './base.ts';

/** The id is derived from the target, so two phones that cancel the same record reverse it once. */
export function getCancellationId(targetId: string): string {
  return `cancel:${targetId}`;
}

export const cancellationSchema = immutableRecordSchema.extend({
  targetType: z.enum(['document', 'payment', 'expense']),
  /** For a payment, this may be the id of an entry embedded in a document. */
  targetId: idSchema,
  /** The document that embeds the cancelled payment, when there is one. */
  documentId: idSchema.nullish(),
  date: businessDateSchema,
  reason: noteSchema.min(1, withIssue('required')),
});

export type Cancellation = z.infer<typeof cancellationSchema>;
