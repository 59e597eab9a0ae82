import type { SyncStatus } from '@pos/database';
import { formatTime, getErrorDetails } from '@pos/domain';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../i18n/use-error-message';
import { IconTile, ListRow } from '../../ui';
import { formatPendingCount } from './use-sync-counts';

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
  const lastSuccessText = lastSuccessAt !== null && t('syncedAt', { time: formatTime(lastSuccessAt) });

  if (getErrorDetails(error, 'serverUnreachable')) {
    return (
      <ListRow
        leading={<IconTile icon={CloudOff} tone="neutral" />}
        title={t('offline', { countText })}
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
        title={phase === 'running' ? t('syncing') : t('waiting', { countText })}
        subtitle={lastSuccessText}
      />
    );
  }
  return (
    <ListRow leading={<IconTile icon={CloudCheck} tone="success" />} title={t('upToDate')} subtitle={lastSuccessText} />
  );
}
