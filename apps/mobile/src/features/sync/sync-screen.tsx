import { WEB_API_SETTING } from '@pos/database';
import { router } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Server from 'lucide-react-native/icons/server';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useAction, useSetting } from '../../data';
import {
  ActionBar,
  AppBar,
  Button,
  ListRow,
  RowCard,
  Screen,
  ScrollContent,
  SectionTitle,
  StatusBadge,
} from '../../ui';
import { PermissionGate } from '../lock';
import { ReplicationCard } from './replication-card';
import { useSync } from './sync-provider';
import { SyncStatusRow } from './sync-status-row';
import { formatPendingCount, useIsSyncConfigured, useSyncCounts } from './use-sync-counts';

function WebApiCard() {
  const { t } = useTranslation('sync');
  const { webApi } = useSync();
  const { webApiPendingCount, rejectedCount } = useSyncCounts();
  const endpoint = useSetting(WEB_API_SETTING);
  // The status row would say "Up to date".
  const hasOnlyRejections = rejectedCount > 0 && webApiPendingCount === 0 && !webApi.status.error;
  return (
    <RowCard>
      <ListRow
        icon={Server}
        title={t('webApi.title')}
        subtitle={endpoint?.url ?? t('webApi.description')}
        hasChevron
        onPress={() => router.navigate('/settings/sync/web-api')}
      />
      {endpoint && !hasOnlyRejections && <SyncStatusRow status={webApi.status} pendingCount={webApiPendingCount} />}
      {rejectedCount > 0 && (
        <ListRow
          icon={TriangleAlert}
          title={t('rejected.title')}
          trailing={<StatusBadge tone="error" label={formatPendingCount(rejectedCount)} />}
          hasChevron
          onPress={() => router.navigate('/settings/sync/rejected')}
        />
      )}
    </RowCard>
  );
}

export function SyncScreen() {
  const { t } = useTranslation('sync');
  const syncNow = useAction(useSync().runAllNow);
  const footer = useIsSyncConfigured() && (
    <ActionBar>
      <Button flex={1} icon={RefreshCw} label={t('syncNow')} isLoading={syncNow.isPending} onPress={syncNow.run} />
    </ActionBar>
  );
  return (
    <PermissionGate permission="administerShop" screenTitle={t('title')}>
      <Screen header={<AppBar title={t('title')} />} background="background" footer={footer}>
        <ScrollContent>
          <SectionTitle title={t('backup.section')} />
          <ReplicationCard />
          <SectionTitle title={t('webApi.section')} />
          <WebApiCard />
        </ScrollContent>
      </Screen>
    </PermissionGate>
  );
}
