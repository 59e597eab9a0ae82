import { BACKUP_SCHEDULE_SETTING, setBackupSchedule } from '@pos/database';
import { BACKUP_SCHEDULES } from '@pos/domain';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import LogOut from 'lucide-react-native/icons/log-out';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { useCommand, useSetting } from '../../data';
import { useDisclosure } from '../../lib/use-disclosure';
import { Button, Card, Column, ErrorBanner, MenuSheet, Row, SegmentedControl, SPACING, Text } from '../../ui';
import { useDriveConnection } from './use-drive-connection';

export function ScheduleCard() {
  const { t } = useTranslation(['backup', 'common', 'backupFiles']);
  const schedule = useSetting(BACKUP_SCHEDULE_SETTING);
  const saveSchedule = useCommand(setBackupSchedule);
  const { email, connect, disconnect } = useDriveConnection();
  const accountMenu = useDisclosure();
  return (
    <Card>
      <Row paddingY="sm" style={{ minHeight: 64, paddingLeft: SPACING.lg, paddingRight: SPACING.md }}>
        <Column flex={1} gap="xxs">
          <Text role="heading" variant="bodyStrong">
            {t(email ? 'schedule.titleWithDrive' : 'schedule.title')}
          </Text>
          <Text variant="bodySmall" color="onSurfaceVariant" numberOfLines={1}>
            {email ?? t('schedule.phoneOnly')}
          </Text>
        </Column>
        {Boolean(email) && <Button variant="text" isCompact label={t('common:change')} onPress={accountMenu.open} />}
      </Row>
      <Column gap="md" paddingX="lg" style={{ paddingBottom: SPACING.lg }}>
        <SegmentedControl
          label={t('schedule.title')}
          options={BACKUP_SCHEDULES.map((value) => ({ value, label: t(`schedule.${value}`) }))}
          value={schedule}
          onChange={saveSchedule.run}
        />
        <ErrorBanner error={connect.error} />
        {!email && (
          <Button
            variant="tonal"
            isCompact
            icon={CloudUpload}
            label={t('backupFiles:connectDrive')}
            isLoading={connect.isPending}
            onPress={() => connect.run()}
          />
        )}
      </Column>
      {accountMenu.isOpen && (
        <MenuSheet
          title={t('backupFiles:googleDrive')}
          items={[
            { icon: UserRound, label: t('schedule.switchAccount'), onPress: connect.run },
            {
              icon: LogOut,
              label: t('schedule.disconnect'),
              description: t('schedule.disconnectHint'),
              onPress: disconnect.run,
            },
          ]}
          onClose={accountMenu.close}
        />
      )}
    </Card>
  );
}
