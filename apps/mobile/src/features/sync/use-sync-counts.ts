import { getSyncCounts, MAX_PENDING_COUNT, REPLICATION_SETTING, WEB_API_SETTING } from '@pos/database';
import { formatCount } from '@pos/domain';
import { useDatabaseQuery, useSetting } from '../../data';

export function useSyncCounts() {
  return (
    useDatabaseQuery(['sync', 'counts'], getSyncCounts).data ?? {
      replicationPendingCount: 0,
      webApiPendingCount: 0,
      rejectedCount: 0,
    }
  );
}

export function useIsSyncConfigured(): boolean {
  const replication = useSetting(REPLICATION_SETTING);
  return useSetting(WEB_API_SETTING) !== null || replication !== null;
}

export function formatPendingCount(pendingCount: number): string {
  return pendingCount < MAX_PENDING_COUNT ? formatCount(pendingCount) : `${formatCount(MAX_PENDING_COUNT)}+`;
}
