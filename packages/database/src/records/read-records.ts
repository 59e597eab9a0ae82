import { DomainError, type RecordByType, type RecordType } from '@pos/domain';
import type { Executor } from '../sql/index.ts';
import { getRecordTableName } from './tables.ts';

const RECORD_BATCH_SIZE = 500;

/** `data` comes from a record table, where it was validated on write. */
export function parseRecord<Type extends RecordType>(data: string): RecordByType[Type] {
  return JSON.parse(data) as RecordByType[Type];
}

function selectRecordRows(executor: Executor, recordType: RecordType) {
  return executor.selectFrom(getRecordTableName(recordType)).select(['sequence', 'data']);
}

/** Omits the `ids` that do not exist. The order of the result is unspecified. */
export async function findRecords<Type extends RecordType>(
  executor: Executor,
  recordType: Type,
  ids: readonly string[],
) {
  const rows = await executor.executeSql<{ data: string }>(
    `SELECT data FROM json_each(?) CROSS JOIN ${getRecordTableName(recordType)} AS record ON record.id = value`,
    [JSON.stringify([...new Set(ids)])],
  );
  return rows.map((row) => parseRecord<Type>(row.data));
}

export async function findRecord<Type extends RecordType>(
  executor: Executor,
  recordType: Type,
  id: string,
): Promise<RecordByType[Type] | null> {
  const [row] = await executor.executeSql<{ data: string }>(
    `SELECT data FROM ${getRecordTableName(recordType)} WHERE id = ?`,
    [id],
  );
  return row ? parseRecord<Type>(row.data) : null;
}

/** Throws `recordNotFound`. */
export async function getRecord<Type extends RecordType>(
  executor: Executor,
  recordType: Type,
  id: string,
): Promise<RecordByType[Type]> {
  const record = await findRecord(executor, recordType, id);
  if (!record) throw new DomainError({ code: 'recordNotFound', recordType, id });
  return record;
}

/** Only for the record types that stay small. */
export async function listAllRecords<Type extends 'shop' | 'staff' | 'category'>(executor: Executor, recordType: Type) {
  const rows = await selectRecordRows(executor, recordType).orderBy('id').execute();
  return rows.map((row) => parseRecord<Type>(row.data));
}

/** Yields every record in commit order. */
export async function* readRecordBatches<Type extends RecordType>(executor: Executor, recordType: Type) {
  let lastSequence = 0;
  for (;;) {
    const rows = await selectRecordRows(executor, recordType)
      .where('sequence', '>', lastSequence)
      .orderBy('sequence')
      .limit(RECORD_BATCH_SIZE)
      .execute();
    const lastRow = rows.at(-1);
    if (!lastRow) return;
    lastSequence = lastRow.sequence;
    yield rows.map((row) => parseRecord<Type>(row.data));
  }
}
