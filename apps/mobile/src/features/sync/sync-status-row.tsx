import type { SyncStatus } from '@pos/database';
import { formatTime, getBusinessDate, getErrorDetails } from '@pos/domain';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../data';
import { useErrorMessage } from '../../i18n/use-error-message';
import { IconTile, ListRow } from '../../ui';
import { formatPendingCount } from './use-sync-counts';

function useLastSuccessText(timestamp: number | null): string | null {
  const { t } = useTranslation('sync');
  const today = useToday();
  if (timestamp === null) return null;
  const date = getBusinessDate(timestamp);
  return date === today ? t('syncedAt', { time: formatTime(timestamp) }) : t('syncedOn', { date });
}

export function SyncStatusRow({
  status: { phase, error, lastSuccessAt, nextRunAt },
  pendingCount,
}: {
  status: SyncStatus;
  pendingCount: number;
}) {
  const { t } = useTranslation('sync');
  const getErrorMessage = useErrorMessage();
  const countText = formatPendingCount(pendingCount);
  const lastSuccessText = useLastSuccessText(lastSuccessAt);

  if (getErrorDetails(error, 'serverUnreachable')) {
    return (
      <ListRow
        leading={<IconTile icon={CloudOff} tone="neutral" />}
        title={pendingCount > 0 ? t('offline', { countText }) : t('offlineWithoutChanges')}
        subtitle={lastSuccessText}
      />
    );
  }
  if (error && phase !== 'running') {
    const title = nextRunAt === null ? t('paused') : t('retryAt', { time: formatTime(nextRunAt) });
    return (
      <ListRow leading={<IconTile icon={CloudAlert} tone="error" />} title={title} subtitle={getErrorMessage(error)} />
    );
  }
  if (pendingCount > 0 || lastSuccessAt === null) {
    return (
      <ListRow
        leading={<IconTile icon={RefreshCw} />}
        title={phase === 'running' || pendingCount === 0 ? t('syncing') : t('waiting', { countText })}
        subtitle={lastSuccessText}
      />
    );
  }
  return (
    <ListRow leading={<IconTile icon={CloudCheck} tone="success" />} title={t('upToDate')} subtitle={lastSuccessText} />
  );
}
