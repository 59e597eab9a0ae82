import { calculateGstr3b, formatRupees, getTaxPaise, type GstReturnData } from '@pos/domain';
import { listFigures, listGstSummaryRows, type GstForm, type GstSummaryRow } from '@pos/formats';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n/use-language';
import { Card, Column, FittedText, MoneyText, Row, RowCard, SectionTitle, Text, ValueRow } from '../../../ui';

interface FigureCardProps {
  label: string;
  amountPaise: number;
  hint: string;
  /** The `ValueRow`s that the figure is made of. */
  children: ReactNode;
}

export function FigureCard({ label, amountPaise, hint, children }: FigureCardProps) {
  const amountText = formatRupees(amountPaise);
  return (
    <Card padding="lg" gap="sm">
      <Column accessible aria-label={`${label} ${amountText}`}>
        <Text variant="bodySmall" color="onSurfaceVariant">
          {label}
        </Text>
        <FittedText variant="headline">{amountText}</FittedText>
      </Column>
      {children}
      <Text variant="bodySmall" color="onSurfaceVariant">
        {hint}
      </Text>
    </Card>
  );
}

export function PayableCard({ data }: { data: GstReturnData }) {
  const { t } = useTranslation('gstReturns');
  const { taxed, inputCredit, payablePaise } = calculateGstr3b(data);
  const { expenseGstPaise } = data;
  return (
    <FigureCard
      label={t(payablePaise < 0 ? 'creditLeft' : 'payable')}
      amountPaise={Math.abs(payablePaise)}
      hint={expenseGstPaise > 0 ? `${t('creditHint')} ${t('expenseHint', { expenseGstPaise })}` : t('creditHint')}
    >
      <ValueRow label={t('collected')} valueText={formatRupees(getTaxPaise(taxed))} />
      <ValueRow label={t('inputCredit')} valueText={formatRupees(getTaxPaise(inputCredit))} />
    </FigureCard>
  );
}

/** Leads with the taxable value, or with the tax in a row that has none. */
function SummaryRow({ label, totals }: GstSummaryRow) {
  const taxes = listFigures(totals, ['cgstPaise', 'sgstPaise', 'igstPaise'], useLanguage());
  const taxText = taxes.map((tax) => `${tax.label}\u00A0${tax.value}`).join(' · ');
  const amountPaise = totals.taxablePaise ?? totals.taxPaise ?? 0;
  return (
    <Column
      accessible
      aria-label={`${label} ${formatRupees(amountPaise)} ${taxText}`}
      gap="xxs"
      paddingX="lg"
      paddingY="md"
    >
      <Row justify="space-between" align="flex-start" gap="md">
        <Text variant="label">{label}</Text>
        <MoneyText variant="label" amountPaise={amountPaise} showsPaise />
      </Row>
      {taxText !== '' && (
        <Text variant="bodySmall" color="onSurfaceVariant">
          {taxText}
        </Text>
      )}
    </Column>
  );
}

export function FormCard({ form, data }: { form: GstForm; data: GstReturnData }) {
  const rows = listGstSummaryRows(form, data, useLanguage());
  return (
    <Column gap="sm">
      <SectionTitle title={form} />
      <RowCard>
        {rows.map((row) => (
          <SummaryRow key={row.label} {...row} />
        ))}
      </RowCard>
    </Column>
  );
}
