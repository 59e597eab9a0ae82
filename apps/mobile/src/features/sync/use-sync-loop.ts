import { INITIAL_SYNC_STATUS, startSyncLoop, type SyncLoop, type SyncStatus } from '@pos/database';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useDeviceContext } from '../../data';

export interface SyncHandle {
  status: SyncStatus;
  runNow: () => Promise<void>;
}

interface SyncLoopSettings {
  /** The loop restarts when this value changes, and is off while it is null. */
  configuration: object | null;
  intervalMs: number;
  runsAfterWrites: boolean;
  runCycle: (signal: AbortSignal) => Promise<unknown>;
}

export function useSyncLoop({ configuration, intervalMs, runsAfterWrites, runCycle }: SyncLoopSettings): SyncHandle {
  const { clock, database, networkMonitor } = useDeviceContext();
  const [status, setStatus] = useState(INITIAL_SYNC_STATUS);
  const loopRef = useRef<SyncLoop>(null);
  const runLatestCycle = useEffectEvent(runCycle);

  useEffect(() => {
    if (!configuration) return;
    const loop = startSyncLoop({
      clock,
      intervalMs,
      runCycle: (signal) => runLatestCycle(signal),
      onStatusChange: setStatus,
    });
    const unsubscribeFromNetwork = networkMonitor.subscribeToReconnect(loop.runSoon);
    const unsubscribeFromDatabase = database.subscribeToChanges((topics) => {
      if (runsAfterWrites && topics.includes('sync')) loop.runSoon();
    });
    loopRef.current = loop;
    return () => {
      unsubscribeFromNetwork();
      unsubscribeFromDatabase();
      loop.stop();
    };
  }, [configuration, intervalMs, runsAfterWrites, clock, database, networkMonitor]);

  return { status: configuration ? status : INITIAL_SYNC_STATUS, runNow: async () => loopRef.current?.runNow() };
}
