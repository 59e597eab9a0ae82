import type { cancelPayment } from '@pos/database';
import { formatRupees } from '@pos/domain';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data';
import { useDisclosure } from '../../lib/use-disclosure';
import { BottomSheet, Button, FittedText, useSnackbar } from '../../ui';
import { CancelSheet } from './cancel-sheet';

interface EntrySheetProps {
  entry: { id: string; amountPaise: number };
  title: string;
  subtitle: string;
  cancelMessage: string;
  cancelEntry: typeof cancelPayment;
  onClose: () => void;
  children: ReactNode;
}

/** Shows the amount of a payment or an expense above `children`, and can cancel it. */
export function EntrySheet({ entry, title, subtitle, cancelMessage, cancelEntry, onClose, children }: EntrySheetProps) {
  const { t } = useTranslation('payments');
  const { showSuccess } = useSnackbar();
  const cancelSheet = useDisclosure();
  const amountPaise = Math.abs(entry.amountPaise);
  const cancellation = useCommand(cancelEntry, {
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
        message={cancelMessage}
        confirmLabel={t('cancel.action')}
        command={cancellation}
        onConfirm={(reason) => cancellation.run({ id: entry.id, reason })}
        onClose={cancelSheet.close}
      />
    );
  }
  return (
    <BottomSheet
      title={title}
      subtitle={subtitle}
      footer={<Button variant="destructiveTonal" icon={Ban} label={t('cancel.action')} onPress={cancelSheet.open} />}
      onClose={onClose}
    >
      <FittedText variant="display">{formatRupees(amountPaise)}</FittedText>
      {children}
    </BottomSheet>
  );
}
