import { isBillType, type BusinessDocument } from '@pos/domain';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useTranslation } from 'react-i18next';
import { Button, MessageSheet } from '../../../ui';
import { useStartDocument } from '../use-start-document';

/** Explains why `document` cannot change, and offers a note against it when it is a bill. */
export function FiledMonthSheet({
  document: { id, type, number },
  onClose,
}: {
  document: BusinessDocument;
  onClose: () => void;
}) {
  const { t } = useTranslation('documents');
  const startDocument = useStartDocument();

  function startNote() {
    onClose();
    startDocument({ type: type === 'invoice' ? 'creditNote' : 'purchaseReturn', billId: id });
  }

  return (
    <MessageSheet
      icon={LockKeyhole}
      tone="warning"
      title={t('cancel.filedTitle')}
      message={t('cancel.filedMessage', { number })}
      footer={isBillType(type) && <Button label={t(`cancel.makeNote.${type}`)} onPress={startNote} />}
      onClose={onClose}
    />
  );
}
