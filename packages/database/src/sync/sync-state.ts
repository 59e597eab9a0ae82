import { RECORD_TYPES } from '@pos/domain';
import { sql } from 'kysely';
import { PUSHED_SEQUENCES_SETTING, REPLICATION_SETTING } from '../replication/settings.ts';
import { readSetting } from '../settings/index.ts';
import type { Executor } from '../sql/index.ts';
import { WEB_API_RECORD_TYPES } from '../web-api-sync/load-rows.ts';
import { QUEUED_SEQUENCES_SETTING, WEB_API_SETTING } from '../web-api-sync/settings.ts';
import { countRecordsAfter } from './record-sequences.ts';

/** Pending counts stop here, so that they do not read a whole history that awaits its first sync. */
export const MAX_PENDING_COUNT = 1000;

export type SyncState = 'pending' | 'synced' | 'error';

/** Returns the lowest document cursor of the configured syncs, or null when there is none. */
async function findSentDocumentSequence(executor: Executor): Promise<number | null> {
  const cursors = [
    (await readSetting(executor, REPLICATION_SETTING)) && (await readSetting(executor, PUSHED_SEQUENCES_SETTING)),
    (await readSetting(executor, WEB_API_SETTING)) && (await readSetting(executor, QUEUED_SEQUENCES_SETTING)),
  ].filter((cursor) => cursor !== null);
  return cursors.length === 0 ? null : Math.min(...cursors.map((cursor) => cursor.document ?? 0));
}

/** A document is `synced` once every configured sync has it, and `pending` while none is configured. */
export async function getDocumentSyncState(executor: Executor, documentId: string): Promise<SyncState> {
  const sentSequence = await findSentDocumentSequence(executor);
  if (sentSequence === null) return 'pending';

  const outboxRow = await executor
    .selectFrom('webApiOutbox')
    .select('error')
    .where('recordType', '=', 'document')
    .where('id', '=', documentId)
    .executeTakeFirst();
  if (outboxRow) return outboxRow.error === null ? 'pending' : 'error';

  const { sequence } = await executor
    .selectFrom('documentRecords')
    .select('sequence')
    .where('id', '=', documentId)
    .executeTakeFirstOrThrow();
  return sequence > sentSequence ? 'pending' : 'synced';
}

async function countOutboxRows(executor: Executor, errorComparison: 'is' | 'is not'): Promise<number> {
  const rows = executor
    .selectFrom('webApiOutbox')
    .select('sequence')
    .where('error', errorComparison, null)
    .limit(MAX_PENDING_COUNT);
  const { rowCount } = await executor
    .selectFrom(rows.as('limitedRows'))
    .select(sql<number>`count(*)`.as('rowCount'))
    .executeTakeFirstOrThrow();
  return rowCount;
}

async function countReplicationPending(executor: Executor): Promise<number> {
  if ((await readSetting(executor, REPLICATION_SETTING)) === null) return 0;
  return countRecordsAfter(
    executor,
    await readSetting(executor, PUSHED_SEQUENCES_SETTING),
    RECORD_TYPES,
    MAX_PENDING_COUNT,
  );
}

async function countWebApiPending(executor: Executor): Promise<number> {
  if ((await readSetting(executor, WEB_API_SETTING)) === null) return 0;
  const unqueuedCount = await countRecordsAfter(
    executor,
    await readSetting(executor, QUEUED_SEQUENCES_SETTING),
    WEB_API_RECORD_TYPES,
    MAX_PENDING_COUNT,
  );
  return unqueuedCount + (await countOutboxRows(executor, 'is'));
}

export async function getSyncCounts(executor: Executor) {
  return {
    replicationPendingCount: Math.min(MAX_PENDING_COUNT, await countReplicationPending(executor)),
    webApiPendingCount: Math.min(MAX_PENDING_COUNT, await countWebApiPending(executor)),
    rejectedCount: await countOutboxRows(executor, 'is not'),
  };
}

/** Returns the ids of the newest documents that a configured sync has not delivered. */
export async function listUnsyncedDocumentIds(executor: Executor): Promise<string[]> {
  const queuedRows = await executor
    .selectFrom('webApiOutbox')
    .select('id')
    .where('error', 'is', null)
    .where('recordType', '=', 'document')
    .orderBy('sequence', 'desc')
    .limit(MAX_PENDING_COUNT)
    .execute();
  const newRows = await executor
    .selectFrom('documentRecords')
    .select('id')
    .where('sequence', '>', (await findSentDocumentSequence(executor)) ?? Number.MAX_SAFE_INTEGER)
    .orderBy('sequence', 'desc')
    .limit(MAX_PENDING_COUNT)
    .execute();
  return [...new Set([...queuedRows, ...newRows].map((row) => row.id))];
}
