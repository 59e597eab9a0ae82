import {
  calculateLineNetPaise,
  formatPercent,
  formatQuantity,
  formatQuantityWithUnit,
  formatRupees,
  isLineTaxInclusive,
  type DraftLine,
} from '@pos/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/use-language';
import { Column, MoneyText, Row, SectionHeader, Text } from '../../ui';
import { ItemName } from '../products';

export function LinesHeader({ lines }: { lines: readonly DraftLine[] }) {
  const { t } = useTranslation(['documents', 'common']);
  const taxedLines = lines.filter((line) => line.gstRateBasisPoints > 0);
  const isBeforeGst = taxedLines.length > 0 && !taxedLines.some(isLineTaxInclusive);
  return (
    <SectionHeader
      title={t('common:itemCount', { count: lines.length })}
      trailingText={isBeforeGst ? t('detail.beforeGst') : undefined}
    />
  );
}

/** The name and amount of a line, above "4 × ₹520 · 5% off · GST 5%". */
export function LineSummary({ line, trailing }: { line: DraftLine; trailing?: ReactNode }) {
  const { t } = useTranslation('lineItems');
  const language = useLanguage();
  const { quantityMilli, unit, discountBasisPoints, discountPaise, gstRateBasisPoints } = line;
  const quantityText =
    unit === 'piece' ? formatQuantity(quantityMilli) : formatQuantityWithUnit(quantityMilli, unit, language);
  const parts = [
    quantityMilli > 0 && `${quantityText} × ${formatRupees(line.unitPricePaise)}`,
    discountBasisPoints > 0 && t('percentOff', { percentText: formatPercent(discountBasisPoints) }),
    discountPaise > 0 && `${t('discount')} ${formatRupees(discountPaise)}`,
    gstRateBasisPoints > 0 && `GST ${formatPercent(gstRateBasisPoints)}`,
  ];
  return (
    <Column flex={1} gap="xxs">
      <Row gap="sm" align="flex-start" justify="space-between">
        <ItemName item={line} />
        <MoneyText amountPaise={calculateLineNetPaise(line)} showsPaise variant="bodyStrong" />
      </Row>
      <Row gap="sm" justify="space-between">
        <Text variant="bodySmall" color="onSurfaceVariant">
          {parts.filter(Boolean).join(' · ')}
        </Text>
        {trailing}
      </Row>
    </Column>
  );
}
