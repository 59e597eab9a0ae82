import type { PartyType } from '@pos/domain';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../ui';

export function NoParties({ type, searchText }: { type: PartyType; searchText?: string }) {
  const { t } = useTranslation('parties');
  if (searchText)
    return <EmptyState icon={SearchX} title={t('noResultsTitle', { searchText })} message={t('noResultsMessage')} />;
  return <EmptyState icon={Users} title={t(`emptyTitle.${type}`)} message={t('emptyMessage')} />;
}
