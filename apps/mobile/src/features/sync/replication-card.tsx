import { ACCOUNT_SETTING, REPLICATION_SETTING, startReplication, stopReplication } from '@pos/database';
import { getErrorDetails } from '@pos/domain';
import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { useCommand, useSetting } from '../../data';
import { useDisclosure } from '../../lib/use-disclosure';
import { Button, ConfirmationSheet, ListRow, RowCard, SwitchRow } from '../../ui';
import { SignInSheet } from '../account';
import { AccountRow } from './account-row';
import { useSync } from './sync-provider';
import { SyncStatusRow } from './sync-status-row';
import { useSyncCounts } from './use-sync-counts';

export function ReplicationCard() {
  const { t } = useTranslation('sync');
  const { replication, runAllNow } = useSync();
  const { replicationPendingCount } = useSyncCounts();
  const account = useSetting(ACCOUNT_SETTING);
  const isReplicating = useSetting(REPLICATION_SETTING) !== null;
  const signInSheet = useDisclosure();
  const start = useCommand(startReplication, {
    onSuccess: () => void runAllNow(),
    onError: (error) => getErrorDetails(error, 'unauthorized') && signInSheet.open(),
  });
  const stopConfirmation = useDisclosure();
  const stop = useCommand(stopReplication, { onSuccess: stopConfirmation.close });

  function toggleReplication() {
    if (isReplicating) stopConfirmation.open();
    else if (account) start.run();
    else signInSheet.open();
  }

  return (
    <>
      <RowCard>
        <SwitchRow
          paddingX="lg"
          label={t('backup.toggle')}
          description={t('backup.description')}
          value={isReplicating}
          isDisabled={start.isPending}
          onChange={toggleReplication}
        />
        {isReplicating && <SyncStatusRow status={replication.status} pendingCount={replicationPendingCount} />}
        {getErrorDetails(replication.status.error, 'unauthorized') && (
          <Button variant="text" label={t('backup.signInAgain')} onPress={signInSheet.open} />
        )}
        {isReplicating && (
          <ListRow
            icon={Smartphone}
            title={t('phones.title')}
            hasChevron
            onPress={() => router.navigate('/settings/sync/phones')}
          />
        )}
        {account && <AccountRow email={account.email} />}
      </RowCard>
      {stopConfirmation.isOpen && (
        <ConfirmationSheet
          icon={CloudOff}
          title={t('backup.stopTitle')}
          message={t('backup.stopMessage')}
          confirmLabel={t('stop')}
          cancelLabel={t('keepOn')}
          isLoading={stop.isPending}
          onConfirm={stop.run}
          onClose={stopConfirmation.close}
        />
      )}
      {signInSheet.isOpen && <SignInSheet onSignedIn={start.run} onClose={signInSheet.close} />}
    </>
  );
}
