import {
  ACCOUNT_SETTING,
  refreshLicense,
  REPLICATION_SETTING,
  runReplicationCycle,
  runWebApiCycle,
  WEB_API_SETTING,
} from '@pos/database';
import { createContext, useMemo, type ReactNode } from 'react';
import { useDeviceContext, useSetting, useToday } from '../../data';
import { useRequiredContext } from '../../lib/use-required-context';
import { useSyncLoop, type SyncHandle } from './use-sync-loop';

// A sale is pushed a second after it is saved, so another phone has it within 15 seconds.
const REPLICATION_INTERVAL_MS = 10_000;
const WEB_API_INTERVAL_MS = 60_000;
const LICENSE_INTERVAL_MS = 15 * 60_000;

interface Sync {
  replication: SyncHandle;
  webApi: SyncHandle;
  runAllNow: () => Promise<unknown>;
}

const SyncContext = createContext<Sync | null>(null);

/** Runs the configured syncs in the background. Billing never waits for them. */
export function SyncProvider({ children }: { children: ReactNode }) {
  const context = useDeviceContext();
  const replication = useSyncLoop({
    configuration: useSetting(REPLICATION_SETTING),
    intervalMs: REPLICATION_INTERVAL_MS,
    runsAfterWrites: true,
    runCycle: (signal) => runReplicationCycle(context, { signal }),
  });
  const webApi = useSyncLoop({
    configuration: useSetting(WEB_API_SETTING),
    intervalMs: WEB_API_INTERVAL_MS,
    runsAfterWrites: true,
    runCycle: (signal) => runWebApiCycle(context, signal),
  });
  const account = useSetting(ACCOUNT_SETTING);
  const today = useToday();
  const license = useSyncLoop({
    // A new date restarts the loop, so that a corrected clock unblocks a paid shop at once.
    configuration: useMemo(() => account && { account, today }, [account, today]),
    intervalMs: LICENSE_INTERVAL_MS,
    runsAfterWrites: false,
    runCycle: () => refreshLicense(context),
  });
  const runAllNow = () => Promise.all([replication, webApi, license].map((sync) => sync.runNow()));

  return <SyncContext value={{ replication, webApi, runAllNow }}>{children}</SyncContext>;
}

export function useSync() {
  return useRequiredContext(SyncContext, 'SyncProvider');
}
