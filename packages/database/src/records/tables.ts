import type { RecordType } from '@pos/domain';
import { sql } from 'kysely';

/** Created and written only by the storage. */
interface RecordRow {
  /** The order of commits within one table. */
  sequence: number;
  id: string;
  /** The record as JSON. */
  data: string;
}

export type RecordTables = Record<`${RecordType}Records`, RecordRow>;

export const CREATED_AT_EXPRESSION = sql`data ->> 'createdAt'`;

/** The tables that a phone's first day close searches by time, except that of documents, which every sale writes. */
export const TIME_INDEXED_RECORD_TYPES: RecordType[] = ['payment', 'expense', 'cancellation'];

export function getRecordTableName<Name extends string>(collectionName: Name): `${Name}Records` {
  return `${collectionName}Records`;
}
