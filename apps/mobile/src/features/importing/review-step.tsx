import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAndroidBack } from '../../lib/use-android-back';
import {
  ActionBar,
  AppBar,
  Button,
  Column,
  EmptyState,
  RowList,
  Screen,
  SectionHeader,
  SegmentedControl,
} from '../../ui';
import { ColumnFields } from './column-fields';
import { ImportCounts } from './import-counts';
import type { ImportKind, ImportTypes, KindPlan } from './import-kind';
import { ProblemList } from './problem-list';
import { ProgressStep } from './progress-step';
import type { ImportFile } from './start-step';
import { useImportCommand } from './use-import-command';
import { useImportPreview } from './use-import-preview';

const TABS = ['preview', 'problems', 'columns'] as const;

interface ReviewStepProps<Types extends ImportTypes> {
  kind: ImportKind<Types>;
  file: ImportFile<Types['field']>;
  onImported: (result: { plan: KindPlan<Types>; rowCount: number }) => void;
  onBack: () => void;
}

export function ReviewStep<Types extends ImportTypes>({ kind, file, onImported, onBack }: ReviewStepProps<Types>) {
  const { t } = useTranslation('importing');
  const [table, setTable] = useState(file.tables[0]);
  const [options, setOptions] = useState(kind.defaultOptions);
  const [tab, setTab] = useState<(typeof TABS)[number]>(table.columns.name === undefined ? 'columns' : 'preview');
  const { preview, isCurrent, ...reading } = useImportPreview(kind, table, options);
  const rowCount = table.rows.length;
  const saving = useImportCommand(kind, (plan) => onImported({ plan, rowCount }));
  const goBack = saving.isPending ? saving.cancel : onBack;
  useAndroidBack(goBack);
  const title = t(`${kind.name}.title`);

  if (!preview || saving.isPending) {
    return (
      <ProgressStep
        title={title}
        fileName={file.name}
        phase={preview ? 'saving' : 'reading'}
        fraction={(preview ? saving : reading).fraction}
        error={reading.error}
        onCancel={goBack}
      />
    );
  }

  const { rows, plan, problems } = preview;
  const footer = (
    <ActionBar error={reading.error ?? saving.error}>
      <Button
        flex={1}
        label={t(`${kind.name}.action`, { count: plan.changes.length })}
        isDisabled={plan.changes.length === 0}
        isLoading={!isCurrent}
        onPress={() => saving.run({ rows, options })}
      />
    </ActionBar>
  );
  return (
    <Screen header={<AppBar title={title} subtitle={file.name} onNavigate={goBack} />} footer={footer}>
      <Column gap="sm" paddingX="lg" paddingY="sm">
        <ImportCounts plan={plan} rowCount={rowCount} />
        <SegmentedControl
          label={t('review.label')}
          options={TABS.map((value) => ({
            value,
            label: t(`review.tabs.${value}`, { problemCount: problems.length }),
          }))}
          value={tab}
          onChange={setTab}
        />
      </Column>
      {tab === 'preview' && (
        <RowList
          data={plan.changes}
          renderItem={({ item }) => <kind.ChangeRow change={item} />}
          ListHeaderComponent={
            <Column gap="sm">
              <kind.Options rows={rows} plan={plan} options={options} onChange={setOptions} />
              {plan.changes.length > 0 && <SectionHeader title={t('review.changes')} />}
            </Column>
          }
          ListEmptyComponent={
            <EmptyState icon={CircleCheck} title={t('review.noChangesTitle')} message={t('review.noChangesMessage')} />
          }
        />
      )}
      {tab === 'problems' && <ProblemList problems={problems} table={table} />}
      {tab === 'columns' && <ColumnFields kind={kind} tables={file.tables} table={table} onChange={setTable} />}
    </Screen>
  );
}
