import { listOverdueDebits } from '@pos/database';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { useDatabaseQuery, useToday } from '../../../data';
import { BottomSheet, IconTile, ListRow, MoneyText, QueryContent, SkeletonList } from '../../../ui';

export function OverdueSheet({ partyId, onClose }: { partyId: string; onClose: () => void }) {
  const { t } = useTranslation(['parties', 'payments']);
  const today = useToday();
  const query = useDatabaseQuery(['parties', 'overdue', partyId, today], (executor) =>
    listOverdueDebits(executor, partyId, today),
  );

  function openDocument(documentId: string) {
    onClose();
    router.push(`/document/${documentId}`);
  }

  return (
    <BottomSheet layout="rows" title={t('ledger.overdueBills')} onClose={onClose}>
      <QueryContent query={query} skeleton={<SkeletonList rowCount={1} />}>
        {(debits) =>
          debits.map(({ settlementId, documentId, documentNumber, dueDate, outstandingPaise }) => (
            <ListRow
              key={settlementId}
              leading={<IconTile icon={Clock} tone="error" />}
              title={documentNumber ?? t('payments:entries.charge')}
              subtitle={t('ledger.wasDue', { dueDate })}
              trailing={<MoneyText amountPaise={outstandingPaise} />}
              hasChevron={documentId !== null}
              onPress={documentId === null ? undefined : () => openDocument(documentId)}
            />
          ))
        }
      </QueryContent>
    </BottomSheet>
  );
}
