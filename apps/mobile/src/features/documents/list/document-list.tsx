import { listDocuments, type DocumentCursor, type DocumentFilter } from '@pos/database';
import type { ReactElement, ReactNode } from 'react';
import { usePagedQuery } from '../../../data';
import { PagedList } from '../../../ui';
import { DayHeader } from '../../date-range';
import { DocumentRow } from '../document-row';

export function useDocumentList(filter: DocumentFilter) {
  return usePagedQuery(['documents', 'list', filter], (executor, cursor: DocumentCursor | null) =>
    listDocuments(executor, filter, cursor),
  );
}

interface DocumentListProps {
  query: ReturnType<typeof useDocumentList>;
  header?: ReactElement;
  emptyState: ReactNode;
  onSelect: (documentId: string) => void;
}

/** Lists documents by day, from the newest. */
export function DocumentList({ query, header, emptyState, onSelect }: DocumentListProps) {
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
