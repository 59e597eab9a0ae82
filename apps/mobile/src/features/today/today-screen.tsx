import { getTodayFigures } from '@pos/database';
import { formatDayAndMonth, formatWeekday } from '@pos/domain';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useDatabaseQuery, useSession, useShop, useToday } from '../../data';
import { useLanguage } from '../../i18n/use-language';
import { AppBar, Column, CONTENT_STYLE, QueryContent, RowCard, Screen } from '../../ui';
import { DayCloseRow } from '../day-close';
import { ExceededLimitsCard } from '../sync';
import { NoticeCard } from './notice-card';
import { QuickActions } from './quick-actions';
import { SalesPanel } from './sales-panel';
import { SummaryCards } from './summary-cards';
import { TodaySkeleton } from './today-skeleton';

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
      <QueryContent query={query} skeleton={<TodaySkeleton />}>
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
