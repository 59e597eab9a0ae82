import type { CommandContext } from '@pos/database';
import { getExportPath } from '@pos/domain';
import { createCsvFile, createWorkbook } from '@pos/formats';
import FileDown from 'lucide-react-native/icons/file-down';
import { useTranslation } from 'react-i18next';
import { useCommand, useToday } from '../../data';
import { useServices } from '../../services';
import { Button } from '../../ui';
import type { ImportKind, ImportTypes } from './import-kind';

interface ExportButtonProps {
  kind: Pick<ImportKind<ImportTypes>, 'name' | 'exportRows'>;
  extension: 'xlsx' | 'csv';
}

export function ExportButton({ kind, extension }: ExportButtonProps) {
  const { t } = useTranslation('importing');
  const { fileStore, fileExchange } = useServices();
  const path = getExportPath(`${kind.name} ${useToday()}`, extension);
  const exportFile = useCommand(async (context: CommandContext) => {
    const rows = await kind.exportRows(context);
    if (extension === 'csv') await fileStore.writeText(path, await createCsvFile(rows));
    else await fileStore.writeBytes(path, await createWorkbook([{ name: kind.name, rows }]));
    await fileExchange.shareFile(path, extension);
  });
  return (
    <Button
      icon={FileDown}
      isCompact
      variant="tonal"
      label={t(`start.export.${extension}`)}
      isLoading={exportFile.isPending}
      onPress={() => exportFile.run()}
    />
  );
}
