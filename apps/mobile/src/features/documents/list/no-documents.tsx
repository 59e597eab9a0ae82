import ReceiptText from 'lucide-react-native/icons/receipt-text';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '../../../ui';

interface NoDocumentsProps {
  searchText: string;
  hasFilter?: boolean;
  onClear: () => void;
}

export function NoDocuments({ searchText, hasFilter, onClear }: NoDocumentsProps) {
  const { t } = useTranslation('documents');
  if (!hasFilter && !searchText)
    return <EmptyState icon={ReceiptText} title={t('emptyTitle')} message={t('emptyMessage')} />;
  return (
    <EmptyState
      icon={SearchX}
      title={searchText ? t('noResultsTitle', { searchText }) : t('noMatchesTitle')}
      message={t('noResultsMessage')}
    >
      <Button variant="tonal" isCompact label={t('clearFilters')} onPress={onClear} />
    </EmptyState>
  );
}
