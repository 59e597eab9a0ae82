import type { OverdueCustomer } from '@pos/database';
import { countDaysBetween } from '@pos/domain';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../data';
import { Avatar, ListRow, MoneyText, StatusBadge } from '../../ui';

export function OverdueCustomerRow({ customer, onPress }: { customer: OverdueCustomer; onPress: () => void }) {
  const { t } = useTranslation('reminders');
  const today = useToday();
  const trailing = (
    <>
      <MoneyText amountPaise={customer.overduePaise} />
      {!customer.phone && <StatusBadge tone="neutral" label={t('noPhone')} />}
      {customer.lastReminderDate === today && <StatusBadge tone="success" label={t('remindedToday')} />}
    </>
  );
  return (
    <ListRow
      leading={<Avatar name={customer.name} />}
      title={customer.name}
      subtitle={t('daysLate', { count: countDaysBetween(customer.earliestDueDate, today) })}
      subtitleColor="error"
      trailing={trailing}
      onPress={onPress}
    />
  );
}
