import type { Database } from '../../database.ts';
import { addSummaryBatch } from './update-summaries.ts';

const IDLE_DELAY_MS = 30_000;
// Small batches with pauses between them, so that a screen that opens meanwhile hardly waits for the connection.
const BATCH_SIZE = 50;
const BATCH_INTERVAL_MS = 250;

/**
 * Adds new documents to the summaries once none has been saved for a while, so that a report seldom has many to add.
 * Returns a function that stops it. After a failure, the next document or report tries again.
 */
export function startIdleSummaryUpdates(database: Database, onError: (error: unknown) => void): () => void {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  async function addBatch() {
    const pendingCount = await database.runTransaction(({ executor }) => addSummaryBatch(executor, BATCH_SIZE));
    if (pendingCount > 0 && !isStopped) scheduleBatch(BATCH_INTERVAL_MS);
  }

  function scheduleBatch(delayMs: number) {
    clearTimeout(timeout);
    timeout = setTimeout(() => void addBatch().catch(onError), delayMs);
  }

  scheduleBatch(IDLE_DELAY_MS);
  const unsubscribe = database.subscribeToChanges((topics) => {
    if (topics.includes('documents')) scheduleBatch(IDLE_DELAY_MS);
  });

  return () => {
    isStopped = true;
    clearTimeout(timeout);
    unsubscribe();
  };
}
