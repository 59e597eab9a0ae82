import { ACCOUNT_SETTING, REPLICATION_SETTING, startReplication, stopReplication, unlinkAccount } from '@pos/database';
import { getErrorDetails } from '@pos/domain';
import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { useCommand, useSetting } from '../../data';
import { useDisclosure } from '../../lib/use-disclosure';
import { Button, Column, ConfirmationSheet, ListRow, RowCard, SwitchRow } from '../../ui';
import { SignInSheet } from '../account';
import { useSync } from './sync-provider';
import { SyncStatusRow } from './sync-status-row';
import { useSyncCounts } from './use-sync-counts';

function AccountRow({ email }: { email: string }) {
  const { t } = useTranslation('sync');
  const confirmation = useDisclosure();
  const signOut = useCommand(unlinkAccount);
  return (
    <>
      <ListRow
        icon={Mail}
        title={t('backup.signedIn')}
        subtitle={email}
        trailing={<Button variant="text" label={t('backup.signOut')} onPress={confirmation.open} />}
      />
      {confirmation.isOpen && (
        <ConfirmationSheet
          icon={LogOut}
          title={t('backup.signOutTitle')}
          message={t('backup.signOutMessage')}
          confirmLabel={t('backup.signOut')}
          cancelLabel={t('backup.staySignedIn')}
          isLoading={signOut.isPending}
          onConfirm={signOut.run}
          onClose={confirmation.close}
        />
      )}
    </>
  );
}

export function ReplicationCard() {
  const { t } = useTranslation('sync');
  const { replication, runAllNow } = useSync();
  const { replicationPendingCount } = useSyncCounts();
  const account = useSetting(ACCOUNT_SETTING);
  const isReplicating = useSetting(REPLICATION_SETTING) !== null;
  const signInSheet = useDisclosure();
  const start = useCommand(startReplication, {
    onSuccess: runAllNow,
    onError: (error) => getErrorDetails(error, 'unauthorized') && signInSheet.open(),
  });
  const stop = useCommand(stopReplication);

  function toggleReplication() {
    if (isReplicating) stop.run();
    else if (account) start.run();
    else signInSheet.open();
  }

  return (
    <>
      <RowCard>
        <Column paddingY="sm">
          <SwitchRow
            paddingX="lg"
            label={t('backup.toggle')}
            description={t('backup.description')}
            value={isReplicating}
            isDisabled={start.isPending}
            onChange={toggleReplication}
          />
        </Column>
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
      {signInSheet.isOpen && <SignInSheet onSignedIn={start.run} onClose={signInSheet.close} />}
    </>
  );
}
