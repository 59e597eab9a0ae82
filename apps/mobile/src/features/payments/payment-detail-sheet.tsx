import { cancelPayment, type DescribedEntry } from '@pos/database';
import { formatDate, formatRupees } from '@pos/domain';
import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';
import { useCommand, useStaffList } from '../../data';
import { useLanguage } from '../../i18n/use-language';
import { useDisclosure } from '../../lib/use-disclosure';
import { BottomSheet, Button, FittedText, useSnackbar } from '../../ui';
import { CancelSheet } from './cancel-sheet';
import { DetailText } from './detail-text';
import { useEntryTitle } from './use-entry-title';

/** Shows a payment, refund, write-off or charge, and can cancel it. */
export function PaymentDetailSheet({ entry, onClose }: { entry: DescribedEntry; onClose: () => void }) {
  const { t } = useTranslation('payments');
  const language = useLanguage();
  const { showSuccess } = useSnackbar();
  const title = useEntryTitle(entry);
  const staffName = useStaffList().find((staff) => staff.id === entry.staffId)?.name;
  const cancelSheet = useDisclosure();
  const amountPaise = Math.abs(entry.amountPaise);
  const cancel = useCommand(cancelPayment, {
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
        message={t('cancel.message')}
        confirmLabel={t('cancel.action')}
        command={cancel}
        onConfirm={(reason) => cancel.run({ id: entry.id, reason })}
        onClose={cancelSheet.close}
      />
    );
  }
  return (
    <BottomSheet
      title={title}
      subtitle={[formatDate(entry.date, language), staffName].filter(Boolean).join(' · ')}
      footer={<Button variant="destructiveTonal" icon={Ban} label={t('cancel.action')} onPress={cancelSheet.open} />}
      onClose={onClose}
    >
      <FittedText variant="display">{formatRupees(amountPaise)}</FittedText>
      <DetailText label={t('against')} text={entry.documentNumber} />
      <DetailText label={t('dueDate')} text={entry.dueDate && formatDate(entry.dueDate, language)} />
      <DetailText label={t('reference')} text={entry.reference} />
      <DetailText label={t('note')} text={entry.note} />
    </BottomSheet>
  );
}
