import { cancelExpense, type ExpenseSummary } from '@pos/database';
import { formatDate, formatRupees } from '@pos/domain';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/use-language';
import { DetailText, EntrySheet } from '../payments';
import { useFormatExpenseCategory } from './categories';

export function ExpenseSheet({ expense, onClose }: { expense: ExpenseSummary; onClose: () => void }) {
  const { t } = useTranslation(['expenses', 'payments', 'labels']);
  const formatCategory = useFormatExpenseCategory();
  const { category, date, mode, gstPaise, note } = expense;
  return (
    <EntrySheet
      entry={expense}
      title={formatCategory(category)}
      subtitle={`${formatDate(date, useLanguage())} · ${t(`labels:paymentModes.${mode}`)}`}
      cancelMessage={t('cancelMessage')}
      cancelEntry={cancelExpense}
      onClose={onClose}
    >
      <DetailText label={t('gstPaid')} text={gstPaise > 0 ? formatRupees(gstPaise) : null} />
      <DetailText label={t('payments:note')} text={note} />
    </EntrySheet>
  );
}
