import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { Button, Column, EmptyShelfIllustration, EmptyState } from '../../ui';

export function EmptyCatalogue() {
  const { t } = useTranslation('products');
  return <EmptyState illustration={<EmptyShelfIllustration />} title={t('empty.title')} message={t('empty.message')} />;
}

interface NoProductResultsProps {
  searchText: string;
  /** Omit it when no filter is on. */
  onClearFilters?: () => void;
  onCreate: () => void;
}

export function NoProductResults({ searchText, onClearFilters, onCreate }: NoProductResultsProps) {
  const { t } = useTranslation('products');
  const hasSearch = searchText !== '';
  return (
    <EmptyState
      icon={SearchX}
      title={hasSearch ? t('noResults.title', { searchText }) : t('noResults.titleWithoutSearch')}
      message={t(hasSearch ? 'noResults.message' : 'noResults.messageWithoutSearch')}
    >
      <Column gap="sm">
        {onClearFilters && (
          <Button variant="tonal" isCompact label={t('noResults.clearFilters')} onPress={onClearFilters} />
        )}
        {hasSearch && <Button variant="tonal" isCompact icon={Plus} label={t('noResults.create')} onPress={onCreate} />}
      </Column>
    </EmptyState>
  );
}
