import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { navigateBack } from '../../lib/navigate-back';
import { ActionBar, AppBar, Button, Column, EmptyState, Screen } from '../../ui';
import { PermissionGate } from '../lock';
import { ImportCounts } from './import-counts';
import type { ImportKind, ImportTypes, KindPlan } from './import-kind';
import { ReviewStep } from './review-step';
import { StartStep, type ImportFile } from './start-step';

interface ImportResult<Types extends ImportTypes> {
  plan: KindPlan<Types>;
  rowCount: number;
}

function ResultStep<Types extends ImportTypes>({
  kind,
  plan,
  rowCount,
}: ImportResult<Types> & { kind: ImportKind<Types> }) {
  const { t } = useTranslation(['importing', 'common']);
  const footer = (
    <ActionBar>
      <Button flex={1} label={t('common:done')} onPress={navigateBack} />
    </ActionBar>
  );
  return (
    <Screen header={<AppBar title={t(`${kind.name}.title`)} navigation="close" />} footer={footer}>
      <EmptyState
        icon={CircleCheck}
        tone="success"
        title={t(`${kind.name}.imported`, { count: plan.changes.length })}
        message={t('result.message')}
      >
        <Column gap="sm" style={{ alignSelf: 'stretch' }}>
          <ImportCounts plan={plan} rowCount={rowCount} />
          {kind.NextSteps && <kind.NextSteps changes={plan.changes} />}
        </Column>
      </EmptyState>
    </Screen>
  );
}

function ImportSteps<Types extends ImportTypes>({ kind }: { kind: ImportKind<Types> }) {
  const [file, setFile] = useState<ImportFile<Types['field']> | null>(null);
  const [result, setResult] = useState<ImportResult<Types> | null>(null);
  if (result) return <ResultStep kind={kind} {...result} />;
  if (file) return <ReviewStep kind={kind} file={file} onImported={setResult} onBack={() => setFile(null)} />;
  return <StartStep kind={kind} onFileRead={setFile} />;
}

export function ImportScreen<Types extends ImportTypes>({ kind }: { kind: ImportKind<Types> }) {
  const { t } = useTranslation('importing');
  return (
    <PermissionGate permission={kind.permission} screenTitle={t(`${kind.name}.title`)}>
      <ImportSteps kind={kind} />
    </PermissionGate>
  );
}
