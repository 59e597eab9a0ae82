import { router } from 'expo-router';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import { useTranslation } from 'react-i18next';
import { useAction, useConnection, usePermission } from '../../data';
import { ActionBar, AppBar, Button, Card, ListRow, Screen, ScrollContent, TouchBlocker } from '../../ui';
import { PermissionGate } from '../lock';
import { useCurrentShop, useRestoreFlow } from '../restore';
import { BackupLog } from './backup-log';
import { ProgressCard } from './progress-card';
import { ScheduleCard } from './schedule-card';
import { StatusCard } from './status-card';
import { useBackupAction, useBackupProgress } from './use-backup-state';

const openRestoreScreen = () => router.navigate('/settings/backup/restore');

function BackupActionBar({ isRunning }: { isRunning: boolean }) {
  const { t } = useTranslation('backup');
  const backupAction = useBackupAction();
  const stopAction = useAction(useConnection().backupRunner.stopJobs);
  if (!isRunning) {
    return (
      <ActionBar key="idle">
        <Button
          flex={1}
          label={t('backUpNow')}
          isLoading={backupAction.isPending}
          onPress={() => backupAction.run(null)}
        />
      </ActionBar>
    );
  }
  return (
    <ActionBar key="running">
      <Button variant="tonal" label={t('stop')} isLoading={stopAction.isPending} onPress={() => stopAction.run()} />
      <Button flex={1} label={t('continueBilling')} onPress={() => router.dismissTo('/')} />
    </ActionBar>
  );
}

function BackupSettings() {
  const { t } = useTranslation(['backup', 'restore']);
  const progress = useBackupProgress();
  const isOwner = usePermission('administerShop');
  const restoreFlow = useRestoreFlow(useCurrentShop());
  return (
    <Screen
      header={<AppBar title={t('title')} />}
      background="background"
      footer={<BackupActionBar isRunning={progress !== null} />}
    >
      <ScrollContent>
        {progress ? <ProgressCard progress={progress} /> : <StatusCard />}
        <ScheduleCard />

        <Card>
          <ListRow
            icon={RotateCcwClock}
            title={t('restore:title')}
            subtitle={t('restore:rowHint')}
            hasChevron
            onPress={openRestoreScreen}
          />
        </Card>
        {/* The restore screen tells anyone else that only the owner can restore. */}
        <BackupLog onRestore={isOwner ? restoreFlow.openLocalBackup : openRestoreScreen} />
      </ScrollContent>
      {/* A backup can start or end by itself, which moves every control. */}
      <TouchBlocker key={String(progress === null)} />
      {restoreFlow.sheet}
    </Screen>
  );
}

export function BackupScreen() {
  const { t } = useTranslation('backup');
  return (
    <PermissionGate permission="changeSettings" screenTitle={t('title')}>
      <BackupSettings />
    </PermissionGate>
  );
}
