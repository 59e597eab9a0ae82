import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { ActionBar, Button, QueryErrorBanner, Screen } from '../../ui';
import { ReceiptActions } from './receipt-actions';
import { ReceiptBody, ReceiptSkeleton } from './receipt-body';
import { ReceiptScreen } from './receipt-screen';
import { SaleSavedHeader } from './sale-saved-header';
import { usePrintableDocument } from './use-printable-document';

/** Confirms the sale and offers the next one, even when the receipt does not load. */
export function SaleSavedScreen({ invoiceId }: { invoiceId: string }) {
  const { t } = useTranslation('receipt');
  const query = usePrintableDocument(invoiceId);
  const printable = query.data;
  // A link can name any document, and `ReceiptScreen` checks the permission for a supplier's.
  if (printable && printable.document.type !== 'invoice') return <ReceiptScreen documentId={invoiceId} />;

  const footer = !query.isPending && (
    <ActionBar isStacked>
      <QueryErrorBanner query={query} message={t('loadFailed')} />
      {printable && <ReceiptActions key={invoiceId} printable={printable} isNewSale />}
      <Button icon={Plus} label={t('newSale')} onPress={() => router.dismissTo('/')} />
    </ActionBar>
  );
  return (
    <Screen
      header={<SaleSavedHeader invoice={printable?.document} />}
      headerColor="success"
      background="outlineVariant"
      footer={footer}
    >
      {query.isPending && <ReceiptSkeleton />}
      {printable && <ReceiptBody printable={printable} />}
    </Screen>
  );
}
