import type { PrintableDocument } from '@pos/database';
import { isSaleType } from '@pos/domain';
import { useTranslation } from 'react-i18next';
import { ActionBar, AppBar, QueryScreen, Screen } from '../../ui';
import { PermissionGate } from '../lock';
import { ReceiptActions } from './receipt-actions';
import { ReceiptBody, ReceiptSkeleton } from './receipt-body';
import { usePrintableDocument } from './use-printable-document';

function ReceiptContent({ printable }: { printable: PrintableDocument }) {
  const { type, number } = printable.document;
  const footer = (
    <ActionBar isStacked>
      <ReceiptActions printable={printable} isNewSale={false} />
    </ActionBar>
  );
  const screen = (
    <Screen header={<AppBar title={number} />} background="outlineVariant" footer={footer}>
      <ReceiptBody printable={printable} />
    </Screen>
  );
  if (isSaleType(type)) return screen;
  return (
    <PermissionGate permission="managePurchases" screenTitle={number}>
      {screen}
    </PermissionGate>
  );
}

export function ReceiptScreen({ documentId }: { documentId: string }) {
  const { t } = useTranslation('receipt');
  const query = usePrintableDocument(documentId);
  return (
    <QueryScreen title={t('title')} background="outlineVariant" skeleton={<ReceiptSkeleton />} query={query}>
      {(printable) => <ReceiptContent key={documentId} printable={printable} />}
    </QueryScreen>
  );
}
