import { listDocuments, type DocumentCursor, type DocumentFilter } from '@pos/database';
import type { ReactElement, ReactNode } from 'react';
import { usePagedQuery } from '../../../data';
import { PagedList } from '../../../ui';
import { DayHeader } from '../../date-range';
import { DocumentRow } from '../document-row';

interface DocumentListProps {
  filter: DocumentFilter;
  header?: ReactElement;
  emptyState: ReactNode;
  onSelect: (documentId: string) => void;
}

/** Lists documents by day, from the newest. */
export function DocumentList({ filter, header, emptyState, onSelect }: DocumentListProps) {
  const query = usePagedQuery(['documents', 'list', filter], (executor, cursor: DocumentCursor | null) =>
    listDocuments(executor, filter, cursor),
  );
  return (
    <PagedList
      query={query}
      keyExtractor={(summary) => summary.id}
      ListHeaderComponent={header}
      renderItem={({ item, index }) => (
        <>
          <DayHeader date={item.date} previousDate={query.data?.[index - 1]?.date} />
          <DocumentRow summary={item} onPress={() => onSelect(item.id)} />
        </>
      )}
      emptyState={emptyState}
    />
  );
}
