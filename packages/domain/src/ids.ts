import { v7 as createUuidV7 } from 'uuid';
import type { Clock } from './dates/index.ts';

/** Returns a generator of UUIDv7 ids. Ids of the same millisecond sort in the order of generation. */
export function createIdGenerator(clock: Clock, getRandomBytes: (byteCount: number) => Uint8Array): () => string {
  let sequence = 0;
  return () => createUuidV7({ msecs: clock.getTimestamp(), seq: sequence++, random: getRandomBytes(16) });
}
