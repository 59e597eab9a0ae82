import type { LedgerEntry } from '@pos/database';
import { formatRupees } from '@pos/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, MoneyText, Row, SectionTitle, SPACING, Text, Touchable } from '../../../ui';
import { useFormatListDate } from '../../date-range';
import { useEntryTitle } from '../../payments';

export function LedgerHeader() {
  const { t } = useTranslation('parties');
  return (
    <Row background="background" style={styles.header}>
      <Column flex={1} style={styles.description}>
        <SectionTitle title={t('ledger.entry')} />
      </Column>
      <Column align="flex-end" style={styles.gaveColumn}>
        <SectionTitle title={t('ledger.youGave')} />
      </Column>
      <Column align="flex-end" style={styles.gotColumn}>
        <SectionTitle title={t('ledger.youGot')} />
      </Column>
    </Row>
  );
}

export function LedgerRow({ entry, onPress }: { entry: LedgerEntry; onPress: () => void }) {
  const { t } = useTranslation('parties');
  const formatListDate = useFormatListDate();
  const title = useEntryTitle(entry);
  const isGiven = entry.amountPaise >= 0 === (entry.partyType === 'customer');
  const amountText = formatRupees(Math.abs(entry.amountPaise));
  const balanceText = t(entry.balancePaise < 0 ? 'ledger.advance' : 'ledger.balance', {
    amountPaise: Math.abs(entry.balancePaise),
  });
  const subtitle = entry.kind === 'opening' ? balanceText : `${formatListDate(entry.date)} · ${balanceText}`;
  return (
    <Touchable
      aria-label={`${title}, ${t(isGiven ? 'ledger.youGave' : 'ledger.youGot')} ${amountText}, ${subtitle}`}
      feedback="fade"
      onPress={onPress}
    >
      <Row align="stretch">
        <Column flex={1} gap="xxs" paddingY="md" style={styles.description}>
          <Row align="flex-start">
            <Text variant="label" numberOfLines={2} style={{ flex: 1 }}>
              {entry.note ? `${title} · ${entry.note}` : title}
            </Text>
            {isGiven && (
              <MoneyText
                amountPaise={Math.abs(entry.amountPaise)}
                variant="bodyStrong"
                align="right"
                style={styles.gaveColumn}
              />
            )}
          </Row>
          <Text variant="caption" weight="400" color="onSurfaceVariant">
            {subtitle}
          </Text>
        </Column>
        <Column paddingY="md" background="successContainer" style={styles.gotColumn}>
          {!isGiven && (
            <MoneyText amountPaise={Math.abs(entry.amountPaise)} variant="bodyStrong" align="right" color="success" />
          )}
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 36 },
  description: { paddingLeft: SPACING.lg },
  gaveColumn: { minWidth: '26%', paddingLeft: SPACING.xs, paddingRight: SPACING.md },
  gotColumn: { minWidth: '27%', paddingLeft: SPACING.xs, paddingRight: SPACING.md },
});
