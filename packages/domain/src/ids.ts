import { v7 as createUuidV7 } from 'uuid';
import type { Clock } from './dates/index.ts';

const ID_BYTE_COUNT = 16;
// Each request for random bytes is a native call.
const POOL_BYTE_COUNT = 64 * ID_BYTE_COUNT;

/** Returns a generator of UUIDv7 ids. Ids of the same millisecond sort in the order of generation. */
export function createIdGenerator(clock: Clock, getRandomBytes: (byteCount: number) => Uint8Array): () => string {
  let sequence = 0;
  let pool: Uint8Array;
  return () => {
    const offset = (sequence * ID_BYTE_COUNT) % POOL_BYTE_COUNT;
    if (offset === 0) pool = getRandomBytes(POOL_BYTE_COUNT);
    return createUuidV7({
      msecs: clock.getTimestamp(),
      seq: sequence++,
      random: pool.subarray(offset, offset + ID_BYTE_COUNT),
    });
  };
}
