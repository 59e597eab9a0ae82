import { DomainError, RECORD_SCHEMAS, REPLICATION_BATCH_SIZE, type RecordType } from '@pos/domain';
import { replicateRxCollection } from 'rxdb/plugins/replication';
import { filter, firstValueFrom, ReplaySubject } from 'rxjs';
import type { Database } from '../database.ts';
import type { RecordEnvelope } from '../storage/record-collections.ts';
import { downloadImages, uploadImages, type ReplicationLink } from './replicate-images.ts';

// RxDB pulls pages faster than it writes them, so a run is limited to keep memory bounded.
const MAX_PAGES_PER_RUN = 5;

export interface CollectionReplication extends ReplicationLink {
  database: Database;
  recordType: RecordType;
  shouldPull: boolean;
  onRecordsPulled?: (recordCount: number) => void;
}

interface Checkpoint {
  sequence: number;
}

/** Validates records from the server and fetches their images. */
async function receiveRecords(replication: CollectionReplication, inputs: unknown[]) {
  const records = inputs.map((input) => {
    const result = RECORD_SCHEMAS[replication.recordType].safeParse(input);
    if (!result.success) throw new DomainError({ code: 'unexpectedReply' }, { cause: result.error });
    return { ...result.data, _deleted: false };
  });
  await downloadImages(replication, records);
  return records;
}

/**
 * Pushes all local changes and pulls up to `MAX_PAGES_PER_RUN` pages. Returns whether more pages remain.
 *
 * The first error cancels the run: RxDB would otherwise drop a page whose write failed and let the next page advance
 * the checkpoint. Pushes wait for the last page: RxDB skips a pulled record while the local one is unacknowledged,
 * which is safe only if a later push then meets it as a conflict.
 */
export async function replicateCollection(replication: CollectionReplication): Promise<boolean> {
  const { database, replicationService, shopId, recordType, shouldPull } = replication;
  const pullEnded = new ReplaySubject<void>();
  const errors: unknown[] = [];
  let pageCount = 0;

  async function pullPage(checkpoint: Checkpoint | undefined) {
    if (!shouldPull || ++pageCount > MAX_PAGES_PER_RUN) {
      pullEnded.next();
      return { documents: [], checkpoint };
    }
    const { records, lastSequence } = await replicationService.pullRecords(
      shopId,
      recordType,
      checkpoint?.sequence ?? 0,
    );
    const documents = await receiveRecords(replication, records);
    replication.onRecordsPulled?.(records.length);
    if (records.length < REPLICATION_BATCH_SIZE) pullEnded.next();
    return { documents, checkpoint: { sequence: lastSequence } };
  }

  async function pushRows(rows: { newDocumentState: RecordEnvelope & { _deleted: boolean } }[]) {
    await firstValueFrom(pullEnded);
    const records = rows.map(({ newDocumentState: { _deleted, ...record } }) => record);
    await uploadImages(replication, records);
    return receiveRecords(replication, await replicationService.pushRecords(shopId, recordType, records));
  }

  // RxDB reduces a handler's error to plain JSON, so the original is kept here.
  function recordError(error: unknown): never {
    errors.push(error);
    throw error;
  }

  const state = replicateRxCollection<RecordEnvelope, Checkpoint>({
    collection: database.collections[recordType],
    replicationIdentifier: shopId,
    live: false,
    waitForLeadership: false,
    toggleOnDocumentVisible: false,
    // RxDB waits this long after an error before it notices the cancellation.
    retryTime: 1,
    pull: { batchSize: REPLICATION_BATCH_SIZE, handler: (checkpoint) => pullPage(checkpoint).catch(recordError) },
    push: { batchSize: REPLICATION_BATCH_SIZE, handler: (rows) => pushRows(rows).catch(recordError) },
  });
  state.error$.subscribe((error) => {
    errors.push(error);
    void state.cancel();
  });
  await firstValueFrom(state.canceled$.pipe(filter(Boolean)));
  await state.cancel();

  if (errors.length > 0) throw errors[0];
  // Closing the database also cancels the run, which then must not count as complete.
  if (state.collection.database.closed)
    throw new Error(`The database was closed while ${recordType} records replicated`);
  return pageCount > MAX_PAGES_PER_RUN;
}
