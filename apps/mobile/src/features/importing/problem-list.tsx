import { IMPORT_PROBLEM_EFFECTS, type ImportProblem } from '@pos/domain';
import { getColumnName, type ImportTable } from '@pos/formats';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { Column, EmptyState, Row, RowList, StatusBadge, Text } from '../../ui';
import type { ImportField } from './import-kind';

const EFFECT_TONES = { rowSkipped: 'error', cellIgnored: 'warning', imported: 'neutral' } as const;

export function ProblemList({
  problems,
  table,
}: {
  problems: ImportProblem<ImportField>[];
  table: ImportTable<string>;
}) {
  const { t } = useTranslation('importing');
  const cellsByRowNumber = new Map(table.rows.map(({ rowNumber, cells }) => [rowNumber, cells]));

  function renderProblem({ item: { rowNumber, field, code } }: { item: ImportProblem<ImportField> }) {
    const columnIndex = table.columns[field];
    const columnName = columnIndex === undefined ? t(`fields.${field}`) : getColumnName(table.headings, columnIndex);
    const cellTexts = [...new Set([table.columns.name, columnIndex])].map(
      (index = -1) => cellsByRowNumber.get(rowNumber)?.[index],
    );
    const quotedText = cellTexts.filter(Boolean).join(': ');
    const effect = IMPORT_PROBLEM_EFFECTS[code];
    return (
      <Column accessible gap="xxs" paddingX="lg" paddingY="md">
        <Row gap="sm" justify="space-between">
          <Text variant="bodyStrong" numberOfLines={2}>
            {t('review.location', { rowNumber, columnName })}
          </Text>
          <StatusBadge label={t(`effects.${effect}`)} tone={EFFECT_TONES[effect]} />
        </Row>
        {quotedText !== '' && <Text numberOfLines={2}>{quotedText}</Text>}
        <Text variant="bodySmall" color="onSurfaceVariant">
          {t(`problems.${code}`)}
        </Text>
      </Column>
    );
  }

  if (problems.length === 0) {
    return (
      <EmptyState
        icon={CircleCheck}
        tone="success"
        title={t('review.noProblemsTitle')}
        message={t('review.noProblemsMessage')}
      />
    );
  }
  return <RowList data={problems} renderItem={renderProblem} />;
}
