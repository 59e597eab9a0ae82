import type { TodayFigures } from '@pos/database';
import { formatCompactAmount, formatRupees, formatWeekday, PAYMENT_MODES } from '@pos/domain';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../data';
import { useLanguage } from '../../i18n/use-language';
import { BarChart, Column, Divider, FittedText, HeaderFigure, Icon, Row, SPACING, Text } from '../../ui';

function SalesTrend({ salesPaise, yesterdayPaise }: { salesPaise: number; yesterdayPaise: number }) {
  const { t } = useTranslation('today');
  const percent = Math.round((100 * (salesPaise - yesterdayPaise)) / yesterdayPaise);
  return (
    <Column accessible align="flex-end" paddingY="xs">
      <Row gap="xs">
        <Icon icon={percent >= 0 ? TrendingUp : TrendingDown} size={18} color="onHeader" />
        <Text variant="bodyLarge" color="onHeader">{`${Math.abs(percent)}%`}</Text>
      </Row>
      <Text variant="caption" color="onHeaderVariant">
        {t(percent >= 0 ? 'aboveYesterday' : 'belowYesterday')}
      </Text>
    </Column>
  );
}

function MoneyByMode({ receipts, creditPaise }: Pick<TodayFigures, 'receipts' | 'creditPaise'>) {
  const { t } = useTranslation(['today', 'labels']);
  const modeTotals = PAYMENT_MODES.map((mode) => ({
    mode,
    amountPaise: receipts.find((receipt) => receipt.mode === mode)?.amountPaise ?? 0,
  }));
  const figures = modeTotals
    .filter(({ mode, amountPaise }) => mode === 'cash' || mode === 'upi' || amountPaise !== 0)
    .map(({ mode, amountPaise }) => ({ label: t(`labels:paymentModes.${mode}`), amountPaise }));
  return (
    <Row align="flex-end" gap="md" style={{ flexWrap: 'wrap' }}>
      {[...figures, { label: t('credit'), amountPaise: creditPaise }].map(({ label, amountPaise }, index) => (
        <Row key={label} justify="space-between" gap="md" style={{ flexGrow: 1 }}>
          <HeaderFigure label={label} valueText={formatRupees(amountPaise)} />
          {index < figures.length && <Divider isVertical color="headerVariant" />}
        </Row>
      ))}
    </Row>
  );
}

export function SalesPanel({ figures }: { figures: TodayFigures }) {
  const { t } = useTranslation(['today', 'common']);
  const language = useLanguage();
  const today = useToday();
  const { salesPaise, invoiceCount, recentDays } = figures;
  const yesterdayPaise = recentDays.at(-2)?.salesPaise ?? 0;
  const bars = recentDays.map((day) => ({
    label: day.date === today ? t('common:today') : formatWeekday(day.date, language),
    value: day.salesPaise,
    valueText: formatCompactAmount(day.salesPaise),
    isHighlighted: day.date === today,
  }));

  return (
    <Column background="header" gap="md" paddingX="lg" style={{ paddingTop: SPACING.xs, paddingBottom: SPACING.md }}>
      <Row align="flex-end" gap="md">
        <Column flex={1}>
          <Text variant="bodySmall" color="onHeaderVariant">
            {t('sales', { count: invoiceCount })}
          </Text>
          <FittedText variant="display" color="onHeader">
            {formatRupees(salesPaise)}
          </FittedText>
        </Column>
        {salesPaise > 0 && yesterdayPaise > 0 && <SalesTrend salesPaise={salesPaise} yesterdayPaise={yesterdayPaise} />}
      </Row>
      <BarChart bars={bars} background="header" />
      <Divider color="headerVariant" />
      <MoneyByMode receipts={figures.receipts} creditPaise={figures.creditPaise} />
    </Column>
  );
}
