import { listParties, type NameCursor } from '@pos/database';
import type { Party, PartyType } from '@pos/domain';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../data';
import { EmptyState, PagedList } from '../../ui';
import { PartyRow } from './party-row';

interface PartyListProps {
  type: PartyType;
  searchText: string;
  onSelect?: (party: Party) => void;
}

export function PartyList({ type, searchText, onSelect }: PartyListProps) {
  const { t } = useTranslation('parties');
  const filter = { type, searchText };
  const query = usePagedQuery(['parties', 'list', filter], (executor, cursor: NameCursor | null) =>
    listParties(executor, filter, cursor),
  );
  const emptyState = searchText ? (
    <EmptyState icon={SearchX} title={t('noResultsTitle', { searchText })} message={t('noResultsMessage')} />
  ) : (
    <EmptyState icon={Users} title={t(`emptyTitle.${type}`)} message={t('emptyMessage')} />
  );
  return (
    <PagedList
      query={query}
      keyExtractor={(party) => party.id}
      renderItem={({ item }) => <PartyRow party={item} onPress={onSelect && (() => onSelect(item))} />}
      emptyState={emptyState}
    />
  );
}
