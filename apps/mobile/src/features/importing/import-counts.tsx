import { formatCount } from '@pos/domain';
import { useTranslation } from 'react-i18next';
import { Column, RADII, Row, Text } from '../../ui';
import type { ImportTypes, KindPlan } from './import-kind';

/** `rowCount` is the number of rows in the file. */
export function ImportCounts({
  plan: { changes, unchangedCount },
  rowCount,
}: {
  plan: KindPlan<ImportTypes>;
  rowCount: number;
}) {
  const { t } = useTranslation('importing');
  const newCount = changes.filter((change) => change.previous === null).length;
  const counts = [
    { label: t('counts.new'), count: newCount },
    { label: t('counts.updated'), count: changes.length - newCount },
    { label: t('counts.unchanged'), count: unchangedCount },
    { label: t('counts.skipped'), count: Math.max(0, rowCount - changes.length - unchangedCount) },
  ];
  return (
    <Row
      background="background"
      justify="space-around"
      paddingY="sm"
      style={{ alignSelf: 'stretch', borderRadius: RADII.control }}
    >
      {counts.map(({ label, count }) => (
        <Column key={label} accessible aria-label={`${label} ${count}`} align="center">
          <Text variant="title" color={count === 0 ? 'onSurfaceVariant' : 'onSurface'} isNumeric>
            {formatCount(count)}
          </Text>
          <Text variant="caption" color="onSurfaceVariant">
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}
