import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, EmptyShelfIllustration, EmptyState } from '../../ui';

export function EmptyCatalogue() {
  const { t } = useTranslation('products');
  return <EmptyState illustration={<EmptyShelfIllustration />} title={t('empty.title')} message={t('empty.message')} />;
}

/** Quotes `searchText`, unless it is empty. */
export function NoMatchingProducts({
  searchText,
  message,
  children,
}: {
  searchText: string;
  message: string;
  children?: ReactNode;
}) {
  const { t } = useTranslation('products');
  const title = searchText === '' ? t('noResults.titleWithoutSearch') : t('noResults.title', { searchText });
  return (
    <EmptyState icon={SearchX} title={title} message={message}>
      {children}
    </EmptyState>
  );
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
    <NoMatchingProducts
      searchText={searchText}
      message={t(hasSearch ? 'noResults.message' : 'noResults.messageWithoutSearch')}
    >
      <Column gap="sm">
        {onClearFilters && (
          <Button variant="tonal" isCompact label={t('noResults.clearFilters')} onPress={onClearFilters} />
        )}
        {hasSearch && <Button variant="tonal" isCompact icon={Plus} label={t('noResults.create')} onPress={onCreate} />}
      </Column>
    </NoMatchingProducts>
  );
}
