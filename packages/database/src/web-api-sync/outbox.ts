import { WEB_API_BATCH_SIZE } from '@pos/domain';
import type { Database } from '../database.ts';
import { getRecordTableName } from '../records/tables.ts';
import { readSetting } from '../settings/index.ts';
import { createValueList, insertRows, type Executor } from '../sql/index.ts';
import { moveCursor } from '../sync/record-sequences.ts';
import { QUEUED_SEQUENCES_SETTING } from './settings.ts';
import type { WebApiRecordType } from './tables.ts';

/** Queues the next batch of records that were written after the cursor. */
export function queueNewRecords(database: Database, recordType: WebApiRecordType): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const { executor } = transaction;
    const cursors = await readSetting(executor, QUEUED_SEQUENCES_SETTING);
    const records = await executor
      .selectFrom(getRecordTableName(recordType))
      .select(['id', 'sequence'])
      .where('sequence', '>', cursors[recordType] ?? 0)
      .orderBy('sequence')
      .limit(WEB_API_BATCH_SIZE)
      .execute();
    const lastRecord = records.at(-1);
    if (!lastRecord) return;

    const ids = records.map((record) => record.id);
    await executor
      .deleteFrom('webApiOutbox')
      .where('recordType', '=', recordType)
      .where('id', 'in', createValueList(ids))
      .execute();
    await insertRows(
      executor,
      'webApiOutbox',
      ids.map((id) => ({ recordType, id })),
    );
    await moveCursor(transaction, QUEUED_SEQUENCES_SETTING, recordType, lastRecord.sequence);
  });
}

export function listPendingEntries(executor: Executor, recordType: WebApiRecordType, afterSequence: number) {
  return executor
    .selectFrom('webApiOutbox')
    .select(['sequence', 'id'])
    .where('error', 'is', null)
    .where('recordType', '=', recordType)
    .where('sequence', '>', afterSequence)
    .orderBy('sequence')
    .limit(WEB_API_BATCH_SIZE)
    .execute();
}

export interface OutboxResults {
  acceptedSequences: number[];
  rejections: { sequence: number; error: string }[];
}

export async function saveOutboxResults(
  database: Database,
  { acceptedSequences, rejections }: OutboxResults,
): Promise<void> {
  if (acceptedSequences.length === 0 && rejections.length === 0) return;
  await database.runTransaction(async ({ executor, publishChange }) => {
    await executor.deleteFrom('webApiOutbox').where('sequence', 'in', createValueList(acceptedSequences)).execute();
    for (const { sequence, error } of rejections) {
      await executor.updateTable('webApiOutbox').set({ error }).where('sequence', '=', sequence).execute();
    }
    publishChange('sync');
  });
}
