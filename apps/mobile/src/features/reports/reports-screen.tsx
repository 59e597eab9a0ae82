import type { ReportName } from '@pos/domain';
import { formatFigure } from '@pos/formats';
import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Hash from 'lucide-react-native/icons/hash';
import Landmark from 'lucide-react-native/icons/landmark';
import Package from 'lucide-react-native/icons/package';
import Percent from 'lucide-react-native/icons/percent';
import Send from 'lucide-react-native/icons/send';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Trophy from 'lucide-react-native/icons/trophy';
import Truck from 'lucide-react-native/icons/truck';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { useShop, useToday } from '../../data';
import {
  ActionBar,
  AppBar,
  Button,
  Column,
  HeaderFigure,
  IconTile,
  ListRow,
  Row,
  RowCard,
  Screen,
  ScrollContent,
  SectionTitle,
  SPACING,
  type IconComponent,
} from '../../ui';
import { getPresetRange } from '../date-range';
import { ReportGate } from './report-gate';
import { useReportOverview, useReportRequest } from './report-queries';
import type { en } from './translations';
import { useIsReportAvailable } from './use-is-report-available';

type MenuEntry = { key: keyof typeof en.entries; icon: IconComponent } & (
  { reportName: ReportName } | { path: string }
);

const MENU: { group: keyof typeof en.groups; entries: MenuEntry[] }[] = [
  {
    group: 'sales',
    entries: [
      { key: 'sales', icon: ChartColumn, reportName: 'sales' },
      { key: 'profit', icon: TrendingUp, reportName: 'profit' },
      { key: 'bestSellers', icon: Trophy, reportName: 'bestSellers' },
      { key: 'dayClose', icon: CalendarCheck, path: '/day-close' },
    ],
  },
  {
    group: 'gst',
    entries: [
      { key: 'gstReturns', icon: Landmark, path: '/reports/gst' },
      { key: 'hsn', icon: Hash, reportName: 'hsn' },
      { key: 'taxCollected', icon: Percent, reportName: 'taxCollected' },
      { key: 'purchaseTax', icon: Truck, reportName: 'purchaseTax' },
    ],
  },
  {
    group: 'money',
    entries: [
      { key: 'dues', icon: HandCoins, reportName: 'receivables' },
      { key: 'expenses', icon: Wallet, reportName: 'expenses' },
      { key: 'stock', icon: Package, reportName: 'stock' },
    ],
  },
];

function MonthFigures() {
  const { t } = useTranslation('reports');
  const { registration } = useShop();
  const request = useReportRequest({ name: 'sales', range: getPresetRange('thisMonth', useToday()) });
  const totals = useReportOverview(request).data?.totals;
  return (
    <Row
      paddingX="lg"
      style={{ paddingBottom: SPACING.md, columnGap: SPACING.xxl, rowGap: SPACING.sm, flexWrap: 'wrap' }}
    >
      <HeaderFigure
        variant="titleLarge"
        label={t('salesThisMonth')}
        valueText={totals && formatFigure(totals, 'netSalesPaise', request)}
      />
      {registration === 'regular' && (
        <HeaderFigure
          variant="titleLarge"
          label={t('gstThisMonth')}
          valueText={totals && formatFigure(totals, 'taxPaise', request)}
        />
      )}
    </Row>
  );
}

function ReportMenu() {
  const { t } = useTranslation('reports');
  const isReportAvailable = useIsReportAvailable();
  const header = (
    <>
      <AppBar title={t('title')} />
      <MonthFigures />
    </>
  );
  const footer = (
    <ActionBar>
      <Button
        flex={1}
        icon={Send}
        label={t('sendToAccountant')}
        onPress={() => router.navigate('/reports/accountant')}
      />
    </ActionBar>
  );
  return (
    <Screen header={header} headerColor="header" background="background" footer={footer}>
      <ScrollContent>
        {MENU.map(({ group, entries }) => (
          <Column key={group} gap="sm">
            <SectionTitle title={t(`groups.${group}`)} />
            <RowCard>
              {entries
                .filter((entry) => 'path' in entry || isReportAvailable(entry.reportName))
                .map((entry) => (
                  <ListRow
                    key={entry.key}
                    leading={<IconTile icon={entry.icon} />}
                    title={t(`entries.${entry.key}.title`)}
                    subtitle={t(`entries.${entry.key}.hint`)}
                    hasChevron
                    onPress={() => router.navigate('path' in entry ? entry.path : `/reports/${entry.reportName}`)}
                  />
                ))}
            </RowCard>
          </Column>
        ))}
      </ScrollContent>
    </Screen>
  );
}

export function ReportsScreen() {
  const { t } = useTranslation('reports');
  return (
    <ReportGate title={t('title')} headerColor="header">
      <ReportMenu />
    </ReportGate>
  );
}
