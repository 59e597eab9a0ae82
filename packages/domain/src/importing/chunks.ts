import { DomainError } from '../domain-error.ts';

const CHUNK_SIZE = 1000;

export interface ProgressOptions {
  signal?: Pick<AbortSignal, 'aborted'>;
  /** Receives a fraction from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** Yields to the event loop after each chunk, so that the screen can draw. Throws `importCancelled` once aborted. */
export async function processInChunks<Item>(
  items: readonly Item[],
  { signal, onProgress }: ProgressOptions,
  processChunk: (chunk: Item[]) => void | Promise<void>,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += CHUNK_SIZE) {
    await processChunk(items.slice(startIndex, startIndex + CHUNK_SIZE));
    onProgress?.(Math.min(1, (startIndex + CHUNK_SIZE) / items.length));
    await new Promise((resolve) => setTimeout(resolve, 0));
    if (signal?.aborted) throw new DomainError({ code: 'importCancelled' });
  }
}
