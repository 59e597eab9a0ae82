import { convertDocument, listDrafts, type DocumentDetail } from '@pos/database';
import { DOCUMENT_TYPE_RULES } from '@pos/domain';
import { router } from 'expo-router';
import QrCode from 'lucide-react-native/icons/qr-code';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { useCommand, useDatabaseQuery, useShop } from '../../../data';
import { useDisclosure } from '../../../lib/use-disclosure';
import { Button } from '../../../ui';
import { useLicenseGuard } from '../../license';
import { PaymentSheet, UpiCollection } from '../../payments';

function PaymentActions({ detail: { document, summary } }: { detail: DocumentDetail }) {
  const { t } = useTranslation('payments');
  const { upiId } = useShop();
  const paymentSheet = useDisclosure();
  const qrOverlay = useDisclosure();
  const { partyType } = DOCUMENT_TYPE_RULES[document.type];
  const target = { partyType, party: document.party, bill: document, duePaise: summary.outstandingPaise };
  const offersQr = upiId !== null && partyType === 'customer';
  return (
    <>
      {offersQr && <Button variant="tonal" icon={QrCode} label={t('showQr')} onPress={qrOverlay.open} />}
      <Button flex={1} label={t(`settle.${partyType}`, { amountPaise: target.duePaise })} onPress={paymentSheet.open} />
      {paymentSheet.isOpen && <PaymentSheet kind="payment" target={target} onClose={paymentSheet.close} />}
      {offersQr && qrOverlay.isOpen && <UpiCollection upiId={upiId} target={target} onClose={qrOverlay.close} />}
    </>
  );
}

/** The buttons of the action bar: the next step for the document's type and status. */
export function MainActions({ detail }: { detail: DocumentDetail }) {
  const { t } = useTranslation('documents');
  const guardLicense = useLicenseGuard();
  const { id, type, status, outstandingPaise } = detail.summary;
  const convertedDraft = useDatabaseQuery(['drafts', 'list'], listDrafts).data?.find(
    (draft) => draft.sourceDocumentId === id,
  );
  const openDraft = (draft: { id: string }) => router.push(`/draft/${draft.id}`);
  const conversion = useCommand(convertDocument, { onSuccess: openDraft });

  if (outstandingPaise > 0) return <PaymentActions detail={detail} />;
  if (convertedDraft)
    return <Button flex={1} label={t('detail.openDraft')} onPress={() => openDraft(convertedDraft)} />;
  if (status === 'final' && (type === 'quotation' || type === 'purchaseOrder')) {
    return (
      <Button
        flex={1}
        label={t(`detail.convert.${type}`)}
        isLoading={conversion.isPending}
        onPress={() => guardLicense(() => conversion.run(id))}
      />
    );
  }
  return (
    <Button flex={1} icon={ReceiptText} label={t('detail.receipt')} onPress={() => router.push(`/receipt/${id}`)} />
  );
}
