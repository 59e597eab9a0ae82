import { getDocumentSyncState, listUnsyncedDocumentIds } from '@pos/database';
import { getErrorDetails } from '@pos/domain';
import { router } from 'expo-router';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { useDatabaseQuery } from '../../data';
import { Button, Icon, ListRow, Row, StatusBadge, Text } from '../../ui';
import { GatedRow } from '../lock';
import { useSync } from './sync-provider';
import { formatPendingCount, useIsSyncConfigured, useSyncCounts } from './use-sync-counts';

const STATE_ICONS = { pending: CloudOff, synced: CloudCheck, error: CloudAlert };
const openSyncSettings = () => router.navigate('/settings/sync');

function useUnsyncedDocumentIds(): string[] {
  return useDatabaseQuery(['sync', 'unsyncedDocuments', useIsSyncConfigured()], listUnsyncedDocumentIds).data ?? [];
}

export function DocumentSyncRow({ documentId }: { documentId: string }) {
  const { t } = useTranslation('sync');
  const isConfigured = useIsSyncConfigured();
  const { data: state } = useDatabaseQuery(['sync', 'document', documentId, isConfigured], (executor) =>
    getDocumentSyncState(executor, documentId),
  );
  if (!state) return null;
  return (
    <ListRow
      icon={STATE_ICONS[state]}
      title={t(`states.${state}`)}
      subtitle={state !== 'synced' && t('savedOnPhone')}
      trailing={!isConfigured && <Button variant="text" label={t('setUp')} onPress={openSyncSettings} />}
      hasChevron={state === 'error'}
      onPress={state === 'error' ? () => router.navigate('/settings/sync/rejected') : undefined}
    />
  );
}

/** Marks a list row whose document has not been sent yet. */
export function UnsyncedDocumentIcon({ documentId }: { documentId: string }) {
  return useUnsyncedDocumentIds().includes(documentId) && <Icon icon={CloudOff} size={14} color="onSurfaceVariant" />;
}

/** Renders nothing unless documents are waiting for a connection. */
export function OfflineNote() {
  const { t } = useTranslation('sync');
  const { replication, webApi } = useSync();
  const pendingCount = useUnsyncedDocumentIds().length;
  const isOffline = [replication, webApi].some(({ status }) => getErrorDetails(status.error, 'serverUnreachable'));
  if (!isOffline || pendingCount === 0) return null;
  return (
    <Row background="surfaceVariant" gap="sm" paddingX="lg" paddingY="sm">
      <Icon icon={CloudOff} size={16} color="onSurfaceVariant" />
      <Text variant="bodySmall" color="onSurfaceVariant">
        {t('offline', { countText: formatPendingCount(pendingCount) })}
      </Text>
    </Row>
  );
}

function SyncSummary() {
  const { t } = useTranslation('sync');
  const { replication, webApi } = useSync();
  const isConfigured = useIsSyncConfigured();
  const { replicationPendingCount, webApiPendingCount, rejectedCount } = useSyncCounts();
  const pendingCount = Math.max(replicationPendingCount, webApiPendingCount);
  const hasFailure = [replication, webApi].some(
    ({ status }) => status.error && !getErrorDetails(status.error, 'serverUnreachable'),
  );

  if (hasFailure || rejectedCount > 0) return <StatusBadge tone="error" label={t('needsAttention')} />;
  if (isConfigured && pendingCount > 0)
    return <StatusBadge tone="warning" label={t('waiting', { countText: formatPendingCount(pendingCount) })} />;
  return (
    <Text variant="bodySmall" color="onSurfaceVariant">
      {t(isConfigured ? 'upToDate' : 'off')}
    </Text>
  );
}

export function SyncSettingsRow() {
  const { t } = useTranslation('sync');
  return (
    <GatedRow
      permission="administerShop"
      icon={RefreshCw}
      title={t('title')}
      trailing={<SyncSummary />}
      onPress={openSyncSettings}
    />
  );
}
