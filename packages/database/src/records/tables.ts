import type { RecordType } from '@pos/domain';

/** Created and written only by the storage. */
interface RecordRow {
  /** The order of commits within one table. */
  sequence: number;
  id: string;
  /** The record as JSON. */
  data: string;
}

export type RecordTables = Record<`${RecordType}Records`, RecordRow>;

export function getRecordTableName<Name extends string>(collectionName: Name): `${Name}Records` {
  return `${collectionName}Records`;
}
