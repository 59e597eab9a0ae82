import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useRef, type ReactNode } from 'react';
import { Divider } from '../primitives/layout';
import { ListCell } from './list-cell';
import { QueryFallback } from './query-content';

interface PagedListProps<Item> extends Omit<FlashListProps<Item>, 'data'> {
  /** The result of `usePagedQuery`. */
  query: UseInfiniteQueryResult<Item[]>;
  emptyState: ReactNode;
}

function RowDivider() {
  return <Divider inset="lg" />;
}

/** A list with its loading, error and empty states. A new filter scrolls to the top; an edit keeps the position. */
export function PagedList<Item>({ query, emptyState, ...listProps }: PagedListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  const isFilterChanging = query.isPlaceholderData;
  useEffect(() => {
    if (isFilterChanging) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [isFilterChanging]);

  if (!query.isSuccess) return <QueryFallback query={query} />;
  if (query.data.length === 0) return emptyState;

  function handleEndReached() {
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <FlashList
      ref={listRef}
      data={query.data}
      onEndReached={handleEndReached}
      onEndReachedThreshold={1}
      CellRendererComponent={ListCell}
      ItemSeparatorComponent={RowDivider}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // The default would keep a new first row above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      {...listProps}
    />
  );
}
