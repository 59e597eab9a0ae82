import { listRejectedRecords, retryRejectedRecords, type RejectedRecord } from '@pos/database';
import { formatDate } from '@pos/domain';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { useCommand, usePagedQuery } from '../../data';
import { useLanguage } from '../../i18n/use-language';
import { ActionBar, AppBar, Button, EmptyState, IconTile, ListRow, PagedList, Screen } from '../../ui';
import { PermissionGate } from '../lock';

function RejectedRecordRow({ record: { recordType, label, date, reason } }: { record: RejectedRecord }) {
  const { t } = useTranslation('sync');
  const language = useLanguage();
  const description = label ?? (date && formatDate(date, language));
  return (
    <ListRow
      leading={<IconTile icon={CloudAlert} tone="error" />}
      title={[t(`recordTypes.${recordType}`), description].filter(Boolean).join(' · ')}
      subtitle={reason}
      subtitleColor="error"
    />
  );
}

export function RejectedRecordsScreen() {
  const { t } = useTranslation('sync');
  const query = usePagedQuery(['sync', 'rejected'], (executor, cursor: number | null) =>
    listRejectedRecords(executor, cursor),
  );
  const retry = useCommand(retryRejectedRecords);
  const footer = Boolean(query.data?.length) && (
    <ActionBar>
      <Button flex={1} icon={RefreshCw} label={t('rejected.retry')} isLoading={retry.isPending} onPress={retry.run} />
    </ActionBar>
  );
  return (
    <PermissionGate permission="administerShop" screenTitle={t('title')}>
      <Screen header={<AppBar title={t('rejected.title')} />} footer={footer}>
        <PagedList
          query={query}
          keyExtractor={(record) => String(record.sequence)}
          renderItem={({ item }) => <RejectedRecordRow record={item} />}
          emptyState={
            <EmptyState
              icon={CloudCheck}
              tone="success"
              title={t('rejected.emptyTitle')}
              message={t('rejected.emptyMessage')}
            />
          }
        />
      </Screen>
    </PermissionGate>
  );
}
