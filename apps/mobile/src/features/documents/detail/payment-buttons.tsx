import type { DocumentDetail } from '@pos/database';
import { DOCUMENT_TYPE_RULES } from '@pos/domain';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';
import { useShop } from '../../../data';
import { useDisclosure } from '../../../lib/use-disclosure';
import { Button } from '../../../ui';
import { PaymentSheet, UpiCollection } from '../../payments';
import { RemindButton } from '../../reminders';

function getPaymentTarget({ document, summary }: DocumentDetail) {
  const { partyType } = DOCUMENT_TYPE_RULES[document.type];
  return { partyType, party: document.party, bill: document, duePaise: summary.outstandingPaise };
}

/** Renders nothing for a purchase, or in a shop without a UPI ID. */
export function UpiQrButton({ detail }: { detail: DocumentDetail }) {
  const { t } = useTranslation('payments');
  const { upiId } = useShop();
  const overlay = useDisclosure();
  if (upiId === null || detail.document.type !== 'invoice') return null;
  return (
    <>
      <Button variant="text" icon={QrCode} label={t('showQr')} onPress={overlay.open} />
      {overlay.isOpen && <UpiCollection upiId={upiId} target={getPaymentTarget(detail)} onClose={overlay.close} />}
    </>
  );
}

export function PaymentButtons({ detail }: { detail: DocumentDetail }) {
  const { t } = useTranslation('payments');
  const sheet = useDisclosure();
  const target = getPaymentTarget(detail);
  const { partyType, party, bill, duePaise } = target;
  return (
    <>
      {party && partyType === 'customer' && <RemindButton partyId={party.id} documentId={bill.id} />}
      <Button flex={1} label={t(`settle.${partyType}`, { amountPaise: duePaise })} onPress={sheet.open} />
      {sheet.isOpen && <PaymentSheet kind="payment" target={target} onClose={sheet.close} />}
    </>
  );
}
