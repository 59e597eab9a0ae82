import { DomainError } from '../domain-error.ts';

const DEFAULT_CHUNK_SIZE = 1000;
/** For work that costs little for each item, since a yield can take a whole frame. */
const LARGE_CHUNK_SIZE = 5000;

export interface ProgressOptions {
  signal?: Pick<AbortSignal, 'aborted'>;
  /** Receives a fraction from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** Reports `fraction` and yields to the event loop, so that the screen can draw. Throws `importCancelled` once aborted. */
export async function yieldProgress({ signal, onProgress }: ProgressOptions, fraction: number): Promise<void> {
  onProgress?.(fraction);
  await new Promise((resolve) => setTimeout(resolve, 0));
  if (signal?.aborted) throw new DomainError({ code: 'importCancelled' });
}

/** Calls `yieldProgress` after each chunk. */
export async function processInChunks<Item>(
  items: readonly Item[],
  { chunkSize = DEFAULT_CHUNK_SIZE, ...progress }: ProgressOptions & { chunkSize?: number },
  processChunk: (chunk: Item[], startIndex: number) => void | Promise<void>,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += chunkSize) {
    await processChunk(items.slice(startIndex, startIndex + chunkSize), startIndex);
    await yieldProgress(progress, Math.min(1, (startIndex + chunkSize) / items.length));
  }
}

/** Like `items.forEach`, but yields after each large chunk. */
export function forEachInChunks<Item>(
  items: readonly Item[],
  processItem: (item: Item, index: number) => void,
): Promise<void> {
  return processInChunks(items, { chunkSize: LARGE_CHUNK_SIZE }, (chunk, startIndex) =>
    chunk.forEach((item, index) => processItem(item, startIndex + index)),
  );
}

/** Like `items.map`, but yields after each large chunk. */
export async function mapInChunks<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  await forEachInChunks(items, (item) => results.push(mapItem(item)));
  return results;
}
