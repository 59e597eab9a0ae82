import { listLedgerEntries, type LedgerCursor, type LedgerEntry } from '@pos/database';
import { router } from 'expo-router';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../../data';
import { Divider, EmptyState, PagedList } from '../../../ui';
import { PaymentDetailSheet } from '../../payments';
import { LedgerHeader, LedgerRow } from './ledger-row';

export function LedgerList({ partyId }: { partyId: string }) {
  const { t } = useTranslation('parties');
  const [selectedPayment, setSelectedPayment] = useState<LedgerEntry | null>(null);
  const query = usePagedQuery(['parties', 'ledger', partyId], (executor, cursor: LedgerCursor | null) =>
    listLedgerEntries(executor, partyId, cursor),
  );

  function openEntry(entry: LedgerEntry) {
    if (entry.kind === 'opening') router.push(`/party/edit/${partyId}`);
    else if (entry.id === entry.documentId) router.push(`/document/${entry.id}`);
    else setSelectedPayment(entry);
  }

  return (
    <>
      {query.data?.length !== 0 && <LedgerHeader />}
      <PagedList
        query={query}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item }) => <LedgerRow entry={item} onPress={() => openEntry(item)} />}
        ItemSeparatorComponent={Divider}
        emptyState={
          <EmptyState icon={NotebookText} title={t('ledger.emptyTitle')} message={t('ledger.emptyMessage')} />
        }
      />
      {selectedPayment && <PaymentDetailSheet entry={selectedPayment} onClose={() => setSelectedPayment(null)} />}
    </>
  );
}
