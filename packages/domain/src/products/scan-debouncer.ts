import { getBarcodeKey } from './barcode.ts';

// expo-camera repeats a code that stays in view every 500 ms, and can miss a frame.
const RESCAN_DELAY_MS = 1500;

/** Returns a function that records each code a camera sees, and tells whether it has just come into view. */
export function createScanDebouncer(): (code: string, timestamp: number) => boolean {
  const lastSeenTimestamps = new Map<string, number>();
  return (code, timestamp) => {
    const key = getBarcodeKey(code);
    const elapsedMs = Math.abs(timestamp - (lastSeenTimestamps.get(key) ?? -Infinity));
    lastSeenTimestamps.set(key, timestamp);
    return elapsedMs >= RESCAN_DELAY_MS;
  };
}
