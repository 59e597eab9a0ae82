import { getBackupKind } from '@pos/domain';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import {
  ActionBar,
  AppBar,
  Button,
  Column,
  ErrorBanner,
  IconTile,
  ListRow,
  RowCard,
  Screen,
  ScrollContent,
  SectionTitle,
  Text,
} from '../../ui';
import { PermissionGate } from '../lock';
import { useLocalBackups, useBackupText } from '../backup-files';
import { DriveBackups } from './drive-backups';
import { useCurrentShop, type CurrentShop } from './use-current-shop';
import { useRestoreFlow } from './use-restore-flow';

function LocalBackups({ onSelect }: { onSelect: (fileName: string) => void }) {
  const { t } = useTranslation(['restore', 'backupFiles']);
  const { formatBackupTime, formatSize } = useBackupText();
  const { data: backups = [], error } = useLocalBackups();
  if (backups.length === 0) return <ErrorBanner error={error} />;
  return (
    <Column gap="sm">
      <SectionTitle title={t('onThisPhone')} />
      <RowCard>
        {backups.map(({ fileName, createdAt, byteCount }) => {
          const isSafetyCopy = getBackupKind(fileName) === 'safety-copy';
          return (
            <ListRow
              key={fileName}
              leading={isSafetyCopy ? <IconTile icon={Undo2} /> : <IconTile icon={Smartphone} tone="neutral" />}
              title={formatBackupTime(createdAt)}
              subtitle={`${t(isSafetyCopy ? 'backupFiles:safetyCopy' : 'backup')} · ${formatSize(byteCount)}`}
              hasChevron
              onPress={() => onSelect(fileName)}
            />
          );
        })}
      </RowCard>
    </Column>
  );
}

interface RestoreScreenProps {
  /** Omit it on the first screen and when the database does not open. */
  currentShop?: CurrentShop;
  onBack?: () => void;
}

export function RestoreScreen({ currentShop, onBack }: RestoreScreenProps) {
  const { t } = useTranslation('restore');
  const { openLocalBackup, openDriveBackup, pickFile, sheet } = useRestoreFlow(currentShop ?? null);
  const footer = (
    <ActionBar>
      <Button
        flex={1}
        icon={FolderOpen}
        label={t('chooseFile')}
        isLoading={pickFile.isPending}
        onPress={() => pickFile.run()}
      />
    </ActionBar>
  );
  return (
    <Screen header={<AppBar title={t('title')} onNavigate={onBack} />} background="background" footer={footer}>
      <ScrollContent>
        <Text color="onSurfaceVariant">{t('introduction')}</Text>
        <DriveBackups onSelect={openDriveBackup} />
        <LocalBackups onSelect={openLocalBackup} />
      </ScrollContent>
      {sheet}
    </Screen>
  );
}

/** Restores over the open shop, which only its owner may do. */
export function ShopRestoreScreen() {
  const { t } = useTranslation('restore');
  const currentShop = useCurrentShop();
  return (
    <PermissionGate permission="administerShop" screenTitle={t('shortTitle')}>
      <RestoreScreen currentShop={currentShop} />
    </PermissionGate>
  );
}
