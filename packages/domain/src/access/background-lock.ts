export const LOCK_TIMEOUT_MINUTES = [0, 1, 5, 15, 30] as const;

const MINUTE_MS = 60_000;
/** Allows for the small corrections of network time. */
const CLOCK_TOLERANCE_MS = 2000;

/** The time spent in the background. The user can set the wall clock; the monotonic one stops while the phone sleeps. */
interface BackgroundDuration {
  wallClockMs: number;
  monotonicMs: number;
}

export function shouldLockOnResume({ wallClockMs, monotonicMs }: BackgroundDuration, timeoutMinutes: number): boolean {
  const wasClockSetBack = wallClockMs < monotonicMs - CLOCK_TOLERANCE_MS;
  return wasClockSetBack || Math.max(wallClockMs, monotonicMs) >= timeoutMinutes * MINUTE_MS;
}
