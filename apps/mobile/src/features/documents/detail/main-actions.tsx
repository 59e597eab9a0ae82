import { convertDocument, listDrafts, type DocumentDetail } from '@pos/database';
import { router } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { useCommand, useDatabaseQuery } from '../../../data';
import { Button } from '../../../ui';
import { useLicenseGuard } from '../../license';
import { PaymentButtons } from './payment-buttons';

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

  if (outstandingPaise > 0) return <PaymentButtons detail={detail} />;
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
