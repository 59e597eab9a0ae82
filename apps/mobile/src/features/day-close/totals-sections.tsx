import { formatRupees, type DayCloseTotal } from '@pos/domain';
import { groupDayCloseTotals, type DayCloseGroup } from '@pos/formats';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { useStaffList } from '../../data';
import { useLanguage } from '../../i18n/use-language';
import { Banner, Column, MoneyText, Row, RowCard, SectionTitle, Text, ValueRow } from '../../ui';

function GroupSection({ title, groups }: { title: string; groups: DayCloseGroup[] }) {
  return (
    <Column gap="sm">
      <SectionTitle title={title} />
      <RowCard>
        {groups.map(({ label, amountPaise, modeRows }, index) => (
          <Column key={index} gap="xs" paddingX="lg" paddingY="md">
            <Row accessible aria-label={`${label} ${formatRupees(amountPaise)}`} gap="md">
              <Text variant="bodyStrong" numberOfLines={2} style={{ flex: 1 }}>
                {label}
              </Text>
              <MoneyText amountPaise={amountPaise} />
            </Row>
            {modeRows.map((row) => (
              <ValueRow
                key={row.label}
                label={row.label}
                valueText={formatRupees(row.amountPaise)}
                valueColor="onSurfaceVariant"
              />
            ))}
          </Column>
        ))}
      </RowCard>
    </Column>
  );
}

export function TotalsSections({ totals }: { totals: DayCloseTotal[] }) {
  const { t } = useTranslation('dayClose');
  const { categoryGroups, staffGroups } = groupDayCloseTotals(totals, useStaffList(), useLanguage());
  if (totals.length === 0) return <Banner tone="neutral" icon={Info} message={t('noMoney')} />;
  return (
    <>
      <GroupSection title={t('byMode')} groups={categoryGroups} />
      <GroupSection title={t('byStaff')} groups={staffGroups} />
    </>
  );
}
