import { z } from 'zod';
import { cancellationSchema } from './cancellation.ts';
import { documentSchema } from './document.ts';
import { eventSchema } from './event.ts';
import { expenseSchema } from './expense.ts';
import { partySchema } from './party.ts';
import { paymentSchema } from './payment.ts';
import { categorySchema, productSchema, stockAdjustmentSchema } from './product.ts';
import { shopSchema } from './shop.ts';
import { credentialSchema, staffSchema } from './staff.ts';

const MUTABLE_SCHEMAS = {
  shop: shopSchema,
  staff: staffSchema,
  credential: credentialSchema,
  category: categorySchema,
  product: z.compile(productSchema),
  party: partySchema,
};

const IMMUTABLE_SCHEMAS = {
  document: z.compile(documentSchema),
  payment: paymentSchema,
  stockAdjustment: z.compile(stockAdjustmentSchema),
  expense: expenseSchema,
  cancellation: cancellationSchema,
  event: eventSchema,
};

type Schemas = typeof MUTABLE_SCHEMAS & typeof IMMUTABLE_SCHEMAS;

export type MutableRecordType = keyof typeof MUTABLE_SCHEMAS;
export type ImmutableRecordType = keyof typeof IMMUTABLE_SCHEMAS;
/** Each type is one RxDB collection, and free RxDB opens at most 13. */
export type RecordType = MutableRecordType | ImmutableRecordType;
export type RecordByType = { [Type in RecordType]: z.infer<Schemas[Type]> };

export const RECORD_SCHEMAS: { [Type in RecordType]: z.ZodType<RecordByType[Type]> } = {
  ...MUTABLE_SCHEMAS,
  ...IMMUTABLE_SCHEMAS,
};
export const RECORD_TYPES = Object.keys(RECORD_SCHEMAS) as RecordType[];

export function isMutableRecordType(recordType: RecordType): recordType is MutableRecordType {
  return recordType in MUTABLE_SCHEMAS;
}

interface RecordVersion {
  id: string;
  /** Absent on append-only records. */
  updatedAt?: number;
}

/** The conflict rule of phone and server: the newest `updatedAt` wins; the server keeps ties and append-only records. */
export function shouldReplaceServerRecord(clientRecord: RecordVersion, serverRecord: RecordVersion): boolean {
  return (clientRecord.updatedAt ?? 0) > (serverRecord.updatedAt ?? 0);
}
