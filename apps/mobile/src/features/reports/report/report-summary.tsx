import {
  AGE_COLUMNS,
  formatCompactAmount,
  formatPercent,
  formatShortPeriod,
  isDuesReport,
  type ReportDefinition,
  type ReportOverview,
  type ReportRequest,
} from '@pos/domain';
import { formatFigure, listFigures } from '@pos/formats';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  BarChart,
  Column,
  FittedText,
  Row,
  SPACING,
  Text,
  useIsShortScreen,
  ValueRow,
  type Bar,
  type ColorName,
} from '../../../ui';

function LegendItem({ color, label }: { color: ColorName; label: string }) {
  return (
    <Row gap="xs">
      <Column background={color} style={{ width: 10, height: 10, borderRadius: 3 }} />
      <Text variant="caption" color="onSurfaceVariant">
        {label}
      </Text>
    </Row>
  );
}

function RateLegend({ gstRates }: { gstRates: number[] }) {
  const { t } = useTranslation('reports');
  const [mainRate, secondRate] = gstRates;
  if (mainRate === undefined || secondRate === undefined) return null;
  return (
    <Row gap="md">
      <LegendItem color="primary" label={formatPercent(mainRate)} />
      <LegendItem color="chartSecondary" label={gstRates.length > 2 ? t('otherRates') : formatPercent(secondRate)} />
    </Row>
  );
}

function createBar(label: string, amountPaise: number, secondaryValue?: number): Bar {
  return {
    label,
    value: amountPaise,
    secondaryValue,
    valueText: formatCompactAmount(amountPaise),
    isHighlighted: amountPaise !== 0,
  };
}

interface ReportSummaryProps {
  request: ReportRequest;
  definition: ReportDefinition;
  overview: ReportOverview;
}

export function ReportSummary({
  request: { name, language, today },
  definition,
  overview: { totals, chart },
}: ReportSummaryProps) {
  const { t } = useTranslation('reports');
  const isShortScreen = useIsShortScreen();
  const headline = t(`headlines.${name}`);
  const headlineText = formatFigure(totals, definition.headline, { language });
  const chartUnit = isDuesReport(name) ? 'age' : chart?.unit;
  const bars = isDuesReport(name)
    ? AGE_COLUMNS.map((column) => createBar(t(`ages.${column}`), totals[column] ?? 0))
    : (chart?.bars.map(({ range, amountPaise, otherRatesPaise }) => {
        const bar = createBar(formatShortPeriod(range, chart.unit, language), amountPaise, otherRatesPaise);
        const isUpcoming = range.startDate > today && amountPaise === 0;
        return isUpcoming ? { ...bar, valueText: '' } : bar;
      }) ?? []);
  const hasChart = chartUnit !== undefined && bars.length > 1 && bars.some((bar) => bar.value !== 0);
  const figures = listFigures(totals, definition.figures, language);
  const { uncostedPaise } = totals;

  return (
    <Column gap="md" paddingX="lg" style={{ paddingTop: SPACING.sm, paddingBottom: SPACING.md }}>
      <Column accessible aria-label={`${headline} ${headlineText}`}>
        <Row justify="space-between" gap="md">
          <Text variant="bodySmall" color="onSurfaceVariant">
            {hasChart ? t(`chartTitles.${chartUnit}`, { headline }) : headline}
          </Text>
          {hasChart && <RateLegend gstRates={chart?.gstRates ?? []} />}
        </Row>
        <FittedText variant="headline">{headlineText}</FittedText>
      </Column>
      {hasChart && <BarChart bars={bars} maxBarHeight={isShortScreen ? 48 : 88} />}
      {figures.length > 0 && (
        <Column gap="xs">
          {figures.map(({ label, value }) => (
            <ValueRow key={label} label={label} valueText={value} />
          ))}
        </Column>
      )}
      {Boolean(uncostedPaise) && (
        <Banner tone="warning" icon={TriangleAlert} message={t('uncosted', { uncostedPaise })} />
      )}
    </Column>
  );
}
