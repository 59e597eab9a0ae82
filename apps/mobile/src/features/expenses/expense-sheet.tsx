import { cancelExpense, type ExpenseSummary } from '@pos/database';
import { formatDate, formatRupees } from '@pos/domain';
import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data';
import { useLanguage } from '../../i18n/use-language';
import { useDisclosure } from '../../lib/use-disclosure';
import { BottomSheet, Button, FittedText, useSnackbar } from '../../ui';
import { CancelSheet, DetailText } from '../payments';
import { useFormatExpenseCategory } from './categories';

export function ExpenseSheet({ expense, onClose }: { expense: ExpenseSummary; onClose: () => void }) {
  const { t } = useTranslation(['payments', 'expenses', 'labels']);
  const language = useLanguage();
  const formatCategory = useFormatExpenseCategory();
  const { showSuccess } = useSnackbar();
  const cancelSheet = useDisclosure();
  const { id, amountPaise, gstPaise } = expense;
  const cancel = useCommand(cancelExpense, {
    isErrorInline: true,
    onSuccess() {
      showSuccess(t('cancel.done'));
      onClose();
    },
  });

  if (cancelSheet.isOpen) {
    return (
      <CancelSheet
        title={t('cancel.title', { amountPaise })}
        message={t('expenses:cancelMessage')}
        confirmLabel={t('cancel.action')}
        command={cancel}
        onConfirm={(reason) => cancel.run({ id, reason })}
        onClose={cancelSheet.close}
      />
    );
  }
  return (
    <BottomSheet
      title={formatCategory(expense.category)}
      subtitle={`${formatDate(expense.date, language)} · ${t(`labels:paymentModes.${expense.mode}`)}`}
      footer={<Button variant="destructiveTonal" icon={Ban} label={t('cancel.action')} onPress={cancelSheet.open} />}
      onClose={onClose}
    >
      <FittedText variant="display">{formatRupees(amountPaise)}</FittedText>
      <DetailText label={t('expenses:gstPaid')} text={gstPaise > 0 ? formatRupees(gstPaise) : null} />
      <DetailText label={t('note')} text={expense.note} />
    </BottomSheet>
  );
}
