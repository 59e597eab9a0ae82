import { formatRupees, sumCashFlow, type DayClose } from '@pos/domain';
import { describeCashCount, getDayCloseCashRows } from '@pos/formats';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/use-language';
import { Card, Divider, ValueRow } from '../../ui';

const RESULT_DISPLAY = {
  matched: { tone: 'success', icon: CircleCheck },
  short: { tone: 'error', icon: TrendingDown },
  over: { tone: 'warning', icon: TrendingUp },
} as const;

/** Returns the text, tone and icon that compare the counted cash with the expected. */
export function useCashResult(cash: Pick<DayClose, 'expectedCashPaise' | 'countedCashPaise'>) {
  const { result, text } = describeCashCount(cash, useLanguage());
  return { text, ...RESULT_DISPLAY[result] };
}

/** Adds up the expected cash. `children` follow that sum. */
export function CashCard({
  children,
  ...cash
}: Pick<DayClose, 'openingCashPaise' | 'totals'> & { children?: ReactNode }) {
  const { t } = useTranslation('dayClose');
  const language = useLanguage();
  return (
    <Card padding="lg" gap="sm">
      {getDayCloseCashRows(cash, language).map(({ label, amountPaise }) => (
        <ValueRow key={label} label={label} valueText={formatRupees(amountPaise)} />
      ))}
      <Divider />
      <ValueRow
        isEmphasized
        label={t('expectedCash')}
        valueText={formatRupees(cash.openingCashPaise + sumCashFlow(cash.totals))}
      />
      {children}
    </Card>
  );
}
