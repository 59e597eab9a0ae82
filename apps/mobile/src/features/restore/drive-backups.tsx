import { signInToDrive } from '@pos/database';
import { getErrorDetails, type DriveBackup } from '@pos/domain';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../data';
import { useServices } from '../../services';
import {
  Button,
  Card,
  Column,
  ErrorBanner,
  IconTile,
  ListRow,
  Row,
  RowCard,
  SectionTitle,
  SkeletonList,
  Text,
} from '../../ui';
import { useDriveEmail, useBackupText } from '../backup-files';

const QUERY_KEY = ['driveBackups'];

interface DriveBackupsProps {
  onSelect: (backup: DriveBackup) => void;
}

function DriveBackupList({ onSelect, onSignIn }: DriveBackupsProps & { onSignIn: () => void }) {
  const { t } = useTranslation(['restore', 'common', 'backupFiles']);
  const { formatBackupTime, formatSize } = useBackupText();
  const { driveService } = useServices();
  const {
    data: backups,
    error,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: ({ signal }) => driveService.listBackups(signal),
  });

  if (error && !isFetching) {
    return (
      <Card padding="lg" gap="md">
        <ErrorBanner error={error} />
        {getErrorDetails(error, 'driveSignInRequired') ? (
          <Button variant="tonal" isCompact label={t('backupFiles:signInAgain')} onPress={onSignIn} />
        ) : (
          <Button
            variant="tonal"
            isCompact
            icon={RotateCw}
            label={t('common:tryAgain')}
            onPress={() => void refetch()}
          />
        )}
      </Card>
    );
  }
  return (
    <RowCard>
      {!backups && <SkeletonList rowCount={2} />}
      {backups?.length === 0 && <ListRow title={t('driveEmpty')} subtitle={t('driveEmptyHint')} />}
      {backups?.map((backup) => (
        <ListRow
          key={backup.id}
          leading={<IconTile icon={CloudDownload} tone="success" />}
          title={formatBackupTime(backup.createdAt)}
          subtitle={`${backup.shopName} · ${formatSize(backup.byteCount)}`}
          hasChevron
          onPress={() => onSelect(backup)}
        />
      ))}
    </RowCard>
  );
}

export function DriveBackups({ onSelect }: DriveBackupsProps) {
  const { t } = useTranslation(['restore', 'common', 'backupFiles']);
  const services = useServices();
  const queryClient = useQueryClient();
  const { data: email, isPending, refetch } = useDriveEmail();

  function reloadAccount() {
    void refetch();
    void queryClient.resetQueries({ queryKey: QUERY_KEY });
  }
  const signIn = useAction(() => signInToDrive(services), {
    isErrorInline: true,
    onSuccess: reloadAccount,
    onError: reloadAccount,
  });

  if (isPending) return null;
  if (!email) {
    return (
      <Card padding="lg" gap="md">
        <Row gap="md">
          <IconTile icon={CloudDownload} size={48} />
          <Column flex={1} gap="xxs">
            <Text role="heading" variant="bodyLarge">
              {t('backupFiles:googleDrive')}
            </Text>
            <Text variant="bodySmall" color="onSurfaceVariant">
              {t('connectHint')}
            </Text>
          </Column>
        </Row>
        <ErrorBanner error={signIn.error} />
        <Button
          variant="tonal"
          isCompact
          label={t('backupFiles:connectDrive')}
          isLoading={signIn.isPending}
          onPress={() => signIn.run()}
        />
      </Card>
    );
  }
  return (
    <Column gap="xs">
      <Row>
        <Column flex={1}>
          <SectionTitle title={t('backupFiles:googleDrive')} />
          <Text variant="bodySmall" color="onSurfaceVariant" numberOfLines={1}>
            {email}
          </Text>
        </Column>
        <Button
          variant="text"
          isCompact
          label={t('common:change')}
          isLoading={signIn.isPending}
          onPress={() => signIn.run()}
        />
      </Row>
      <DriveBackupList onSelect={onSelect} onSignIn={() => signIn.run()} />
    </Column>
  );
}
