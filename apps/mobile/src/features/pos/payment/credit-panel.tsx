import { countDaysBetween, formatRupees } from '@pos/domain';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../data';
import { Avatar, Button, Card, Column, DateField, EmptyState, ListRow, Text, ValueRow } from '../../../ui';
import { CreditLimitWarning } from '../../payments';
import type { CheckoutForm } from './use-checkout-form';

export function CreditPanel({ form, onChangeCustomer }: { form: CheckoutForm; onChangeCustomer: () => void }) {
  const { t } = useTranslation(['pos', 'payments', 'common']);
  const today = useToday();
  const { customer, totalPaise, limitExcessPaise } = form;
  if (!customer)
    return <EmptyState icon={NotebookText} title={t('payment.creditTitle')} message={t('payment.creditMessage')} />;

  const upfrontPaise = Math.min(limitExcessPaise, totalPaise);
  function takeExcessInCash() {
    form.splitKeypad.setValue('cash', upfrontPaise);
    form.setMethod('split');
  }

  return (
    <>
      <Card>
        <ListRow
          leading={<Avatar name={customer.name} />}
          title={customer.name}
          subtitle={
            customer.creditLimitPaise !== null && t('payment.creditLimit', { amountPaise: customer.creditLimitPaise })
          }
          trailing={
            <Text variant="label" color="primary">
              {t('common:change')}
            </Text>
          }
          onPress={onChangeCustomer}
        />
        <Column background="background" gap="xs" paddingX="lg" paddingY="md">
          <ValueRow
            label={t(customer.balancePaise < 0 ? 'payments:advance' : 'payment.owesNow')}
            valueText={formatRupees(customer.balancePaise)}
          />
          <ValueRow label={t('payment.thisBill')} valueText={`+${formatRupees(totalPaise)}`} />
          <ValueRow
            label={t('payment.newBalance')}
            valueText={formatRupees(customer.balancePaise + totalPaise)}
            isEmphasized
          />
        </Column>
      </Card>
      <DateField
        label={t('payment.dueDate')}
        value={form.dueDate}
        valueSuffix={t('payment.dueIn', { count: countDaysBetween(today, form.dueDate) })}
        minDate={today}
        onChange={form.setDueDate}
      />
      {limitExcessPaise > 0 && (
        <>
          <CreditLimitWarning excessPaise={limitExcessPaise} />
          <Button
            variant="text"
            label={t('payment.takeExcessNow', { amountPaise: upfrontPaise })}
            onPress={takeExcessInCash}
          />
        </>
      )}
    </>
  );
}
