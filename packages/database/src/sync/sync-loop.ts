import { DomainError, type Clock, type DomainErrorCode } from '@pos/domain';

const MIN_BACKOFF_MS = 60_000;
const MAX_BACKOFF_MS = 30 * 60_000;
/** Lets the screen that follows a sale render before a cycle starts. */
const CHANGE_DELAY_MS = 1000;
/** These need the user, so retrying is useless. */
const PAUSING_ERROR_CODES: DomainErrorCode[] = ['apiKeyRefused', 'unauthorized', 'shopNotFound'];
/** These put no load on a server, so the normal interval applies. */
const NO_BACKOFF_ERROR_CODES: DomainErrorCode[] = ['serverUnreachable', 'updateRequired'];

export interface SyncStatus {
  phase: 'running' | 'waiting' | 'backingOff' | 'paused';
  /** The failure of the last cycle. */
  error: Error | null;
  lastSuccessAt: number | null;
  nextRunAt: number | null;
}

export const INITIAL_SYNC_STATUS: SyncStatus = { phase: 'waiting', error: null, lastSuccessAt: null, nextRunAt: null };

export interface SyncLoopOptions {
  clock: Clock;
  intervalMs: number;
  runCycle: (signal: AbortSignal) => Promise<unknown>;
  onStatusChange: (status: SyncStatus) => void;
}

function hasErrorCode(error: unknown, codes: DomainErrorCode[]): boolean {
  return error instanceof DomainError && codes.includes(error.code);
}

/** Runs one cycle now and then one per interval. Failures back off from 1 to 30 minutes; cycles never overlap. */
export function startSyncLoop({ clock, intervalMs, runCycle, onStatusChange }: SyncLoopOptions) {
  const abortController = new AbortController();
  let status = INITIAL_SYNC_STATUS;
  let timeout: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let hasUnsentChange = false;

  function updateStatus(changes: Partial<SyncStatus>) {
    status = { ...status, ...changes };
    if (!abortController.signal.aborted) onStatusChange(status);
  }

  function scheduleCycle(delayMs: number, changes: Partial<SyncStatus>) {
    clearTimeout(timeout);
    if (abortController.signal.aborted) return;
    timeout = setTimeout(() => void runNow(), delayMs);
    updateStatus({ ...changes, nextRunAt: clock.getTimestamp() + delayMs });
  }

  function handleFailure(error: Error) {
    // A write during the failed cycle must not make `runSoon` ignore the reconnect.
    hasUnsentChange = false;
    if (hasErrorCode(error, PAUSING_ERROR_CODES)) updateStatus({ phase: 'paused', error });
    else if (hasErrorCode(error, NO_BACKOFF_ERROR_CODES)) scheduleCycle(intervalMs, { phase: 'waiting', error });
    else scheduleCycle(Math.min(MAX_BACKOFF_MS, MIN_BACKOFF_MS * 2 ** failureCount++), { phase: 'backingOff', error });
  }

  /** Also ends a pause or a backoff. */
  async function runNow() {
    hasUnsentChange = status.phase === 'running';
    if (hasUnsentChange || abortController.signal.aborted) return;
    clearTimeout(timeout);
    updateStatus({ phase: 'running', nextRunAt: null });
    try {
      await runCycle(abortController.signal);
      failureCount = 0;
      scheduleCycle(hasUnsentChange ? CHANGE_DELAY_MS : intervalMs, {
        phase: 'waiting',
        error: null,
        lastSuccessAt: clock.getTimestamp(),
      });
    } catch (error) {
      handleFailure(error instanceof Error ? error : new Error(String(error)));
    }
  }

  /** Call after a write or a reconnect. It does not end a pause or a backoff. */
  function runSoon() {
    if (status.phase === 'waiting' && !hasUnsentChange) scheduleCycle(CHANGE_DELAY_MS, {});
    hasUnsentChange = true;
  }

  function stop() {
    abortController.abort();
    clearTimeout(timeout);
  }

  void runNow();
  return { runNow, runSoon, stop };
}

export type SyncLoop = ReturnType<typeof startSyncLoop>;
