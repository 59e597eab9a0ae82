import { getTodayFigures, type TodayFigures } from '@pos/database';
import { formatDayAndMonth, formatWeekday } from '@pos/domain';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import FileText from 'lucide-react-native/icons/file-text';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Percent from 'lucide-react-native/icons/percent';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useDatabaseQuery, useSession, useShop, useToday } from '../../data';
import { useLanguage } from '../../i18n/use-language';
import { AppBar, Column, CONTENT_STYLE, IconTile, ListRow, QueryContent, RowCard, Screen } from '../../ui';
import { BackupNoticeRow } from '../backup';
import { DayCloseRow } from '../day-close';
import { LicenseRow } from '../license';
import { ExceededLimitsCard } from '../sync';
import { QuickActions } from './quick-actions';
import { SalesPanel } from './sales-panel';
import { SummaryCards } from './summary-cards';

function NoticeCard({ figures }: { figures: TodayFigures }) {
  const { t } = useTranslation('today');
  const shop = useShop();
  const chargesGst = shop.registration === 'regular';
  return (
    <RowCard>
      {figures.overduePaise > 0 && (
        <ListRow
          leading={<IconTile icon={Clock} tone="error" />}
          title={t('overdue', { overduePaise: figures.overduePaise })}
          subtitle={t('overdueHint')}
          hasChevron
          onPress={() => router.navigate('/reminders')}
        />
      )}
      {chargesGst && shop.gstin === null && (
        <ListRow
          leading={<IconTile icon={FileText} tone="warning" />}
          title={t('missingGstin')}
          subtitle={t('missingGstinHint')}
          hasChevron
          onPress={() => router.navigate('/settings/shop')}
        />
      )}
      {shop.gstin !== null && shop.address === '' && (
        <ListRow
          leading={<IconTile icon={FileText} tone="warning" />}
          title={t('missingAddress')}
          subtitle={t('missingAddressHint')}
          hasChevron
          onPress={() => router.navigate('/settings/shop')}
        />
      )}
      {chargesGst && figures.missingGstRateCount > 0 && (
        <ListRow
          leading={<IconTile icon={Percent} tone="warning" />}
          title={t('missingGstRates', { count: figures.missingGstRateCount })}
          subtitle={t('missingGstRatesHint')}
          hasChevron
          onPress={() => router.navigate('/product/gst-rates')}
        />
      )}
      <BackupNoticeRow />
      <LicenseRow />
    </RowCard>
  );
}

export function TodayScreen() {
  const { t } = useTranslation(['common', 'lock']);
  const language = useLanguage();
  const today = useToday();
  const lockApp = useSession((session) => session.lockApp);
  const query = useDatabaseQuery(['reports', 'today', today], (executor) => getTodayFigures(executor, today));
  const subtitle = `${formatWeekday(today, language)}, ${formatDayAndMonth(today, language)} · ${useShop().name}`;
  const header = (
    <AppBar
      title={t('today')}
      subtitle={subtitle}
      actions={[{ icon: LockKeyhole, label: t('lock:switchUser'), onPress: lockApp }]}
    />
  );

  return (
    <Screen header={header} headerColor="header" background="background">
      <QueryContent query={query}>
        {(figures) => (
          <ScrollView bounces={false}>
            <SalesPanel figures={figures} />
            <Column style={CONTENT_STYLE}>
              <SummaryCards figures={figures} />
              <ExceededLimitsCard />
              <NoticeCard figures={figures} />
              <QuickActions />
              <RowCard>
                <DayCloseRow />
              </RowCard>
            </Column>
          </ScrollView>
        )}
      </QueryContent>
    </Screen>
  );
}
