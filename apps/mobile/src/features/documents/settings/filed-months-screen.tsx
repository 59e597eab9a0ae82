import { setMonthFiled } from '@pos/database';
import { addToDate, formatMonthName, getMonth } from '@pos/domain';
import { useTranslation } from 'react-i18next';
import { useCommand, useShop, useToday } from '../../../data';
import { useLanguage } from '../../../i18n/use-language';
import { AppBar, RowCard, Screen, ScrollContent, SwitchRow, Text } from '../../../ui';
import { PermissionGate } from '../../lock';

const RECENT_MONTH_COUNT = 24;

function MonthRow({ month, isFiled }: { month: string; isFiled: boolean }) {
  const { t } = useTranslation('documents');
  const save = useCommand(setMonthFiled);
  return (
    <SwitchRow
      label={`${formatMonthName(`${month}-01`, useLanguage())} ${month.slice(0, 4)}`}
      description={t(isFiled ? 'filedMonths.filed' : 'filedMonths.open')}
      paddingX="lg"
      value={isFiled}
      onChange={(value) => save.run({ month, isFiled: value })}
    />
  );
}

export function FiledMonthsScreen() {
  const { t } = useTranslation('documents');
  const today = useToday();
  const { filedMonths } = useShop();
  const recentMonths = Array.from({ length: RECENT_MONTH_COUNT }, (_, index) =>
    getMonth(addToDate(today, { months: -1 - index })),
  );
  const months = [...new Set([...recentMonths, ...filedMonths])].sort().reverse();
  return (
    <PermissionGate permission="administerShop" screenTitle={t('filedMonths.title')}>
      <Screen header={<AppBar title={t('filedMonths.title')} />} background="background">
        <ScrollContent>
          <Text color="onSurfaceVariant">{t('filedMonths.hint')}</Text>
          <RowCard>
            {months.map((month) => (
              <MonthRow key={month} month={month} isFiled={filedMonths.includes(month)} />
            ))}
          </RowCard>
        </ScrollContent>
      </Screen>
    </PermissionGate>
  );
}
