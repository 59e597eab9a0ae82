import { RECORD_TYPES, type RecordType } from '@pos/domain';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Transaction } from '../database.ts';
import { getRecordTableName } from '../records/tables.ts';
import { defineSetting, readSetting, writeSetting, type Setting } from '../settings/index.ts';
import type { Executor } from '../sql/index.ts';

/** A commit sequence for each record type. An absent type is at 0. */
export type RecordSequences = Partial<Record<RecordType, number>>;

export function defineCursorSetting(key: string): Setting<RecordSequences> {
  return defineSetting(key, z.partialRecord(z.enum(RECORD_TYPES), z.int()), {});
}

/** Publishes only `sync`: a cursor moves often, and no screen reads it as a setting. */
export async function moveCursor(
  { executor, publishChange }: Transaction,
  setting: Setting<RecordSequences>,
  recordType: RecordType,
  sequence: number,
): Promise<void> {
  const cursors = await readSetting(executor, setting);
  await writeSetting({ executor, publishChange: () => publishChange('sync') }, setting, {
    ...cursors,
    [recordType]: sequence,
  });
}

export async function getLatestSequences(executor: Executor): Promise<Record<RecordType, number>> {
  return executor
    .selectNoFrom(
      RECORD_TYPES.map((type) =>
        sql<number>`coalesce((SELECT max(sequence) FROM ${sql.id(getRecordTableName(type))}), 0)`.as(type),
      ),
    )
    .executeTakeFirstOrThrow();
}

/** Counts the records of `recordTypes` that were written after `cursors`, up to `limit` of each type. */
export async function countRecordsAfter(
  executor: Executor,
  cursors: RecordSequences,
  recordTypes: readonly RecordType[],
  limit: number,
): Promise<number> {
  const counts = recordTypes.map(
    (type) =>
      sql`(SELECT count(*) FROM (SELECT 1 FROM ${sql.id(getRecordTableName(type))} WHERE sequence > ${cursors[type] ?? 0} LIMIT ${limit}))`,
  );
  const row = await executor
    .selectNoFrom(sql<number>`${sql.join(counts, sql` + `)}`.as('recordCount'))
    .executeTakeFirstOrThrow();
  return row.recordCount;
}
