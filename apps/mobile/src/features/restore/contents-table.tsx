import type { RestoreComparison, StagedBackup } from '@pos/database';
import { formatCount } from '@pos/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Column, Row, Text } from '../../ui';
import { useBackupText } from '../backup-files';

const LISTED_RECORD_TYPES = ['document', 'product', 'party'] as const;

/** What the backup holds, beside what the phone holds when there is a `comparison`. */
export function ContentsTable({ backup, comparison }: { backup: StagedBackup; comparison: RestoreComparison | null }) {
  const { t } = useTranslation('restore');
  const { formatBackupTime } = useBackupText();
  return (
    <Card>
      <Column background="background" paddingX="lg" paddingY="sm">
        <Text variant="label" numberOfLines={2}>
          {backup.shopName}
        </Text>
        <Row align="flex-end">
          <Text variant="caption" color="onSurfaceVariant" style={styles.name}>
            {formatBackupTime(backup.createdAt)}
          </Text>
          {comparison &&
            [t('confirm.now'), t('confirm.after')].map((heading) => (
              <Text
                key={heading}
                variant="caption"
                weight="600"
                color="onSurfaceVariant"
                align="right"
                style={styles.figure}
              >
                {heading}
              </Text>
            ))}
        </Row>
      </Column>
      {LISTED_RECORD_TYPES.map((type) => {
        const name = t(`records.${type}`);
        const restoredCountText = formatCount(backup.counts[type]);
        const currentCountText = comparison && formatCount(comparison.currentCounts[type]);
        const label = comparison
          ? t('confirm.comparisonLabel', { name, currentCountText, restoredCountText })
          : `${name} ${restoredCountText}`;
        return (
          <Row key={type} accessible aria-label={label} paddingX="lg" paddingY="sm">
            <Text style={styles.name}>{name}</Text>
            {comparison && (
              <Text color="onSurfaceVariant" align="right" isNumeric style={styles.figure}>
                {currentCountText}
              </Text>
            )}
            <Text weight="700" align="right" isNumeric style={styles.figure}>
              {restoredCountText}
            </Text>
          </Row>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({ name: { flex: 1 }, figure: { minWidth: 72, flexShrink: 0 } });
