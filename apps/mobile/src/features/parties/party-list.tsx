import { listParties, type NameCursor } from '@pos/database';
import type { Party, PartyType } from '@pos/domain';
import { usePagedQuery } from '../../data';
import { PagedList } from '../../ui';
import { NoParties } from './no-parties';
import { PartyRow } from './party-row';

interface PartyListProps {
  type: PartyType;
  searchText: string;
  onSelect: (party: Party) => void;
}

export function PartyList({ onSelect, ...filter }: PartyListProps) {
  const query = usePagedQuery(['parties', 'list', filter], (executor, cursor: NameCursor | null) =>
    listParties(executor, filter, cursor),
  );
  return (
    <PagedList
      query={query}
      keyExtractor={(party) => party.id}
      renderItem={({ item }) => <PartyRow party={item} onPress={() => onSelect(item)} />}
      emptyState={<NoParties {...filter} />}
    />
  );
}
