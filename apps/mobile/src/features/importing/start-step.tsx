import { assertSpreadsheetSize, readImportTables, type ImportTable } from '@pos/formats';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../data';
import { useServices } from '../../services';
import { ActionBar, AppBar, Button, Card, IconTile, Screen, ScrollContent, Text } from '../../ui';
import { ExportButton } from './export-button';
import type { ImportKind, ImportTypes } from './import-kind';
import { ProgressStep } from './progress-step';
import { useProgress } from './use-progress';

const IMPORT_PATH = 'cache/import';

export interface ImportFile<Field extends string> {
  name: string;
  tables: [ImportTable<Field>, ...ImportTable<Field>[]];
}

export function StartStep<Types extends ImportTypes>({
  kind,
  onFileRead,
}: {
  kind: ImportKind<Types>;
  onFileRead: (file: ImportFile<Types['field']>) => void;
}) {
  const { t } = useTranslation('importing');
  const { fileStore, fileExchange } = useServices();
  const { fraction, startTask, cancel } = useProgress();
  const [fileName, setFileName] = useState<string | null>(null);
  const chooseFile = useAction(
    async () => {
      const file = await fileExchange.pickFile();
      if (!file) return;
      assertSpreadsheetSize(file.byteCount);
      const progress = startTask();
      setFileName(file.name);
      await file.saveTo(IMPORT_PATH);
      const bytes = await fileStore.readBytes(IMPORT_PATH);
      await fileStore.deletePath(IMPORT_PATH);
      onFileRead({ name: file.name, tables: await readImportTables(bytes, kind.format, progress) });
    },
    { isErrorInline: true, onError: () => setFileName(null) },
  );
  const title = t(`${kind.name}.title`);
  if (fileName !== null) {
    return <ProgressStep title={title} fileName={fileName} phase="opening" fraction={fraction} onCancel={cancel} />;
  }

  const footer = (
    <ActionBar error={chooseFile.error}>
      <Button
        flex={1}
        icon={FileUp}
        label={t('start.chooseFile')}
        isLoading={chooseFile.isPending}
        onPress={() => chooseFile.run()}
      />
    </ActionBar>
  );
  return (
    <Screen header={<AppBar title={title} />} background="background" footer={footer}>
      <ScrollContent>
        <Card padding="lg" gap="sm">
          <IconTile icon={FileSpreadsheet} size={56} />
          <Text role="heading" variant="title">
            {t(`${kind.name}.heading`)}
          </Text>
          <Text color="onSurfaceVariant">{t('start.sources')}</Text>
          <Text color="onSurfaceVariant">{t('start.previewNote')}</Text>
        </Card>
        <Card padding="lg" gap="sm">
          <Text role="heading" variant="bodyLarge">
            {t('start.exportHeading')}
          </Text>
          <Text color="onSurfaceVariant">{t('start.exportHint')}</Text>
          <ExportButton kind={kind} extension="xlsx" />
          <ExportButton kind={kind} extension="csv" />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
