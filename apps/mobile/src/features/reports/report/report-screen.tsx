import {
  ALL_DATES,
  getReportDefinition,
  isDuesReport,
  REPORT_NAMES,
  type DateRange,
  type ReportName,
} from '@pos/domain';
import { REPORT_LABELS } from '@pos/formats';
import { Redirect, useLocalSearchParams } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermission, useShop, useToday } from '../../../data';
import { useLanguage } from '../../../i18n/use-language';
import { AppBar, Chip, ChipRow, Column, Screen, SegmentedControl, SPACING } from '../../../ui';
import { DateRangeChip, formatDateRange, getPresetRange, parseDateRange } from '../../date-range';
import { useFormatExpenseCategory } from '../../expenses';
import { ReportGate } from '../report-gate';
import { useReportRequest } from '../report-queries';
import { ReportBody } from './report-body';

/** The reports of a pair are two views of one screen. */
const VIEW_PAIRS = [
  ['sales', 'salesByBill'],
  ['profit', 'profitByProduct'],
  ['expenses', 'expenseEntries'],
  ['receivables', 'payables'],
] as const;
const QUICK_PRESETS = ['thisMonth', 'lastMonth', 'today', 'thisFinancialYear'] as const;

function ViewControl({ name, onChange }: { name: ReportName; onChange: (name: ReportName) => void }) {
  const { t } = useTranslation('reports');
  const canViewCosts = usePermission('viewCosts');
  const pair = VIEW_PAIRS.find((names) => names.some((viewName) => viewName === name));
  if (!pair || (isDuesReport(name) && !canViewCosts)) return null;
  const options = pair.map((value) => ({ value, label: t(`views.${value}`) }));
  return (
    <Column paddingX="lg" style={{ paddingTop: SPACING.xs }}>
      <SegmentedControl<ReportName> label={t('view')} options={options} value={name} onChange={onChange} />
    </Column>
  );
}

/** Offers the most used presets, except the current one, in one tap. */
function PresetChips({ range, onChange }: { range: DateRange; onChange: (range: DateRange) => void }) {
  const { t } = useTranslation('dateRange');
  const today = useToday();
  return QUICK_PRESETS.map((preset) => {
    const presetRange = getPresetRange(preset, today);
    if (presetRange.startDate === range.startDate && presetRange.endDate === range.endDate) return null;
    return <Chip key={preset} label={t(`presets.${preset}`)} onPress={() => onChange(presetRange)} />;
  });
}

function ReportView({ initialName }: { initialName: ReportName }) {
  const { t } = useTranslation('dateRange');
  const parameters = useLocalSearchParams<{ category?: string }>();
  const formatCategory = useFormatExpenseCategory();
  const thisMonth = getPresetRange('thisMonth', useToday());
  const isDues = isDuesReport(initialName);
  const [name, setName] = useState(initialName);
  const [range, setRange] = useState(parseDateRange(parameters) ?? (isDues ? null : thisMonth));
  const [category, setCategory] = useState(parameters.category);
  const request = useReportRequest({ name, range: range ?? ALL_DATES, category });
  const subtitle = range ? formatDateRange(range, request.language) : t('allDates');

  return (
    <Screen header={<AppBar title={REPORT_LABELS[request.language].titles[name]} subtitle={subtitle} />}>
      <ViewControl name={name} onChange={setName} />
      {/* The key scrolls the row back to its first chip, which names the range. */}
      <ChipRow key={subtitle}>
        <DateRangeChip value={range} onChange={setRange} onClear={isDues ? () => setRange(null) : undefined} />
        {category !== undefined && (
          <Chip isSelected label={formatCategory(category)} trailingIcon={X} onPress={() => setCategory(undefined)} />
        )}
        <PresetChips range={request.range} onChange={setRange} />
      </ChipRow>
      <ReportBody key={JSON.stringify(request)} request={request} />
    </Screen>
  );
}

export function ReportScreen() {
  const parameters = useLocalSearchParams();
  const { titles } = REPORT_LABELS[useLanguage()];
  const { registration } = useShop();
  const name = REPORT_NAMES.find((reportName) => reportName === parameters.name);
  if (!name) return <Redirect href="/reports" />;
  return (
    <ReportGate title={titles[name]} permission={getReportDefinition(name, registration).permission}>
      <ReportView key={name} initialName={name} />
    </ReportGate>
  );
}
