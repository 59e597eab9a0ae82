import {
  doPricesIncludeTax,
  formatRupees,
  formatRupeesWithPaise,
  getTaxRows,
  getTotalsRows,
  type DocumentTotals,
  type PricedLine,
} from '@pos/domain';
import { useTranslation } from 'react-i18next';
import { Column, Divider, MoneyText, Row, SPACING, Text, ValueRow } from '../../ui';

interface TotalsSummaryProps {
  lines: readonly PricedLine[];
  totals: DocumentTotals;
  shopStateCode: string;
}

export function TotalsSummary({ lines, totals, shopStateCode }: TotalsSummaryProps) {
  const { t } = useTranslation(['labels', 'lineItems']);
  const includedTaxRows = doPricesIncludeTax(lines) ? getTaxRows(totals, shopStateCode) : [];
  const taxesText = includedTaxRows
    .map((row) => `${t(`totals.${row.label}`)} ${formatRupeesWithPaise(row.amountPaise)}`)
    .join(' + ');
  return (
    <Column background="background" gap="sm" paddingX="lg" paddingY="md">
      <Column gap="xs">
        {getTotalsRows(lines, totals, shopStateCode).map(({ label, amountPaise }) => (
          <ValueRow
            key={label}
            label={t(`totals.${label}`)}
            valueText={(label === 'roundOff' && amountPaise > 0 ? '+' : '') + formatRupeesWithPaise(amountPaise)}
            valueColor={label === 'discount' ? 'success' : undefined}
          />
        ))}
      </Column>
      <Divider />
      <Row accessible aria-label={`${t('totals.total')} ${formatRupees(totals.totalPaise)}`} gap="md">
        <Column flex={1}>
          <Text variant="title">{t('totals.total')}</Text>
        </Column>
        <MoneyText amountPaise={totals.totalPaise} variant="headline" />
      </Row>
      {taxesText !== '' && (
        <Text variant="caption" color="onSurfaceVariant" style={{ marginTop: -SPACING.sm }}>
          {t('lineItems:includesTaxes', { taxesText })}
        </Text>
      )}
    </Column>
  );
}
