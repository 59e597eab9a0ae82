import { listDocuments, type DocumentCursor, type DocumentSummary } from '@pos/database';
import { formatDayAndMonth, formatTime, type DocumentStatus } from '@pos/domain';
import { router } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../data';
import { useLanguage } from '../../i18n/use-language';
import { AppBar, EmptyState, IconTile, ListRow, MoneyText, PagedList, Screen, StatusBadge, type Tone } from '../../ui';

const STATUS_TONES: Record<DocumentStatus, Tone> = {
  paid: 'success',
  partPaid: 'warning',
  final: 'warning',
  cancelled: 'neutral',
  converted: 'primary',
};

function DocumentRow({ document }: { document: DocumentSummary }) {
  const { t } = useTranslation(['documents', 'common']);
  return (
    <ListRow
      leading={<IconTile icon={ReceiptText} />}
      title={document.partyName ?? t('common:walkInCustomer')}
      subtitle={`${document.number} · ${formatDayAndMonth(document.date, useLanguage())}, ${formatTime(document.createdAt)}`}
      trailing={
        <>
          <MoneyText amountPaise={document.totalPaise} />
          <StatusBadge label={t(`statuses.${document.status}`)} tone={STATUS_TONES[document.status]} />
        </>
      }
      onPress={() => router.navigate(`/receipt/${document.id}`)}
    />
  );
}

export function DocumentsScreen() {
  const { t } = useTranslation(['documents', 'common']);
  const query = usePagedQuery(['documents', 'list'], (executor, cursor: DocumentCursor | null) =>
    listDocuments(executor, cursor),
  );
  return (
    <Screen header={<AppBar title={t('common:tabs.documents')} navigation="none" />} headerColor="header">
      <PagedList
        query={query}
        keyExtractor={(document) => document.id}
        renderItem={({ item }) => <DocumentRow document={item} />}
        emptyState={<EmptyState icon={ReceiptText} title={t('emptyTitle')} message={t('emptyMessage')} />}
      />
    </Screen>
  );
}
