import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useRef, type ReactNode } from 'react';
import { QueryFallback } from './query-content';
import { RowList } from './row-list';

interface PagedListProps<Item> extends Omit<FlashListProps<Item>, 'data'> {
  /** The result of `usePagedQuery`. */
  query: UseInfiniteQueryResult<Item[]>;
  emptyState: ReactNode;
  skeleton?: ReactNode;
}

/** A list with its loading, error and empty states. A new filter scrolls to the top; an edit keeps the position. */
export function PagedList<Item>({ query, emptyState, skeleton, ...listProps }: PagedListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  const isFilterChanging = query.isPlaceholderData;
  useEffect(() => {
    if (isFilterChanging) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [isFilterChanging]);

  if (!query.isSuccess) return <QueryFallback query={query} skeleton={skeleton} />;
  if (query.data.length === 0) return emptyState;

  function handleEndReached() {
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <RowList ref={listRef} data={query.data} onEndReached={handleEndReached} onEndReachedThreshold={1} {...listProps} />
  );
}
