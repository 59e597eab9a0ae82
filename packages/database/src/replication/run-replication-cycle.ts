import {
  DomainError,
  isMutableRecordType,
  RECORD_FORMAT_VERSION,
  RECORD_TYPES,
  type FileStore,
  type ReplicationService,
} from '@pos/domain';
import type { Database } from '../database.ts';
import { readSetting } from '../settings/index.ts';
import { getLatestSequences, moveCursor } from '../sync/record-sequences.ts';
import { replicateCollection } from './replicate-collection.ts';
import { PULLED_SEQUENCES_SETTING, PUSHED_SEQUENCES_SETTING, REPLICATION_SETTING } from './settings.ts';

export interface ReplicationContext {
  database: Database;
  replicationService: ReplicationService;
  fileStore: FileStore;
}

export interface CycleOptions {
  signal?: AbortSignal;
  onRecordsPulled?: (recordCount: number) => void;
}

/**
 * Pushes and pulls every collection that has changed on either side. When none has, it makes one request.
 * A phone below the shop's format version pushes only append-only records, and then throws `updateRequired`.
 */
export async function runReplicationCycle(
  context: ReplicationContext,
  { signal, onRecordsPulled }: CycleOptions = {},
): Promise<void> {
  const { database, replicationService } = context;
  const { executor } = database;
  const link = await readSetting(executor, REPLICATION_SETTING);
  if (!link) return;

  const status = await replicationService.getShopStatus(link.shopId);
  const isOutdated = status.formatVersion > RECORD_FORMAT_VERSION;
  const latestSequences = await getLatestSequences(executor);
  const pushedSequences = await readSetting(executor, PUSHED_SEQUENCES_SETTING);
  const pulledSequences = await readSetting(executor, PULLED_SEQUENCES_SETTING);

  for (const recordType of RECORD_TYPES) {
    const serverSequence = status.sequences[recordType] ?? 0;
    const shouldPull = !isOutdated && serverSequence !== (pulledSequences[recordType] ?? 0);
    const mayPush = !isOutdated || !isMutableRecordType(recordType);
    const shouldPush = mayPush && latestSequences[recordType] !== (pushedSequences[recordType] ?? 0);
    if (!shouldPull && !shouldPush) continue;

    let hasMorePages = true;
    while (hasMorePages) {
      if (signal?.aborted) throw new Error('The replication cycle was aborted');
      hasMorePages = await replicateCollection({ ...context, ...link, recordType, shouldPull, onRecordsPulled });
    }
    await database.runTransaction(async (transaction) => {
      await moveCursor(transaction, PUSHED_SEQUENCES_SETTING, recordType, latestSequences[recordType]);
      if (shouldPull) await moveCursor(transaction, PULLED_SEQUENCES_SETTING, recordType, serverSequence);
    });
  }
  if (isOutdated) throw new DomainError({ code: 'updateRequired' });
}
