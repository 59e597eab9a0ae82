/** A period is a range of commit sequences, so no change of the clock can move a record into another one. */
import type { DayClose } from '@pos/domain';
import { sql } from 'kysely';
import { parseRecord } from '../records/read-records.ts';
import { CREATED_AT_EXPRESSION, getRecordTableName } from '../records/tables.ts';
import type { Executor } from '../sql/index.ts';

const RECORD_BATCH_SIZE = 500;

// A document can be backdated, so every date needs a seek of its own in `documents_date`.
const DOCUMENT_DATES = sql`(WITH RECURSIVE dates (date) AS (
  SELECT min(date) FROM documents
  UNION ALL
  SELECT (SELECT min(date) FROM documents WHERE date > dates.date) FROM dates WHERE date IS NOT NULL
) SELECT date FROM dates)`;

type LastRecordIds = DayClose['lastRecordIds'];
type PeriodRecordType = keyof LastRecordIds;

export interface Period {
  deviceId: string;
  startedAt: number;
  /** The `lastRecordIds` of the previous close, or null before the first. */
  previousRecordIds: LastRecordIds | null;
}

function selectRecords(executor: Executor, recordType: PeriodRecordType) {
  return executor.selectFrom(getRecordTableName(recordType));
}

/** Returns the sequence before the phone's first record since `startedAt`, or the last one when it has none. */
async function findSequenceByTime(executor: Executor, recordType: PeriodRecordType, { deviceId, startedAt }: Period) {
  const table = sql.table(getRecordTableName(recordType));
  const isRecent =
    recordType === 'document'
      ? sql`id IN (SELECT id FROM documents WHERE date IN ${DOCUMENT_DATES} AND createdAt >= ${startedAt})`
      : sql`${CREATED_AT_EXPRESSION} >= ${startedAt}`;
  const isRelevant = recordType === 'cancellation' ? sql`true` : sql`data ->> 'deviceId' = ${deviceId}`;
  const { rows } = await sql<{ sequence: number | null }>`SELECT coalesce(
    (SELECT min(+sequence) - 1 FROM ${table} WHERE ${isRecent} AND ${isRelevant}),
    (SELECT max(sequence) FROM ${table})
  ) AS sequence`.execute(executor);
  return rows[0]?.sequence ?? 0;
}

/** Returns the sequence of the last record before `period`. Only a period with no such id is found by time. */
async function getStartSequence(executor: Executor, recordType: PeriodRecordType, period: Period): Promise<number> {
  const previousId = period.previousRecordIds?.[recordType];
  if (previousId === null) return 0;

  const query = selectRecords(executor, recordType).select('sequence');
  const previousRow = previousId && (await query.where('id', '=', previousId).executeTakeFirst());
  return previousRow ? previousRow.sequence : findSequenceByTime(executor, recordType, period);
}

/** Yields the records of every phone that were committed here since the start of `period`. */
export async function* readPeriodRecords<Type extends PeriodRecordType>(
  executor: Executor,
  recordType: Type,
  period: Period,
) {
  let lastSequence = await getStartSequence(executor, recordType, period);
  for (;;) {
    const rows = await selectRecords(executor, recordType)
      .select(['sequence', 'data'])
      .where('sequence', '>', lastSequence)
      .orderBy('sequence')
      .limit(RECORD_BATCH_SIZE)
      .execute();
    for (const row of rows) {
      lastSequence = row.sequence;
      yield parseRecord<Type>(row.data);
    }
    if (rows.length < RECORD_BATCH_SIZE) return;
  }
}

export function getLastRecordIds(executor: Executor): Promise<LastRecordIds> {
  const selectLastId = <Type extends PeriodRecordType>(recordType: Type) =>
    selectRecords(executor, recordType).select('id').orderBy('sequence', 'desc').limit(1).as(recordType);
  return executor
    .selectNoFrom([
      selectLastId('document'),
      selectLastId('payment'),
      selectLastId('expense'),
      selectLastId('cancellation'),
    ])
    .executeTakeFirstOrThrow();
}
