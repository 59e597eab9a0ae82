import { exportBackup } from '@pos/database';
import type { FilePath } from '@pos/domain';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data';
import { useServices } from '../../services';
import { useSnackbar } from '../../ui';

export function useExportBackup() {
  const { t } = useTranslation('backup');
  const { showSuccess } = useSnackbar();
  const { fileExchange } = useServices();
  const command = useCommand(exportBackup, {
    onSuccess: (isExported) => isExported && showSuccess(t('log.copySaved')),
  });

  /** The share sheet does not tell whether the file was sent, so sharing never counts as a saved copy. */
  async function shareFile(path: FilePath) {
    await fileExchange.shareFile(path, 'zip');
    return false;
  }

  return {
    isPending: command.isPending,
    saveCopy: (fileName: string) => command.run({ fileName, exportFile: (path) => fileExchange.saveFile(path) }),
    shareBackup: (fileName: string) => command.run({ fileName, exportFile: shareFile }),
  };
}
