import type { ChangeTopic, Executor, Page } from '@pos/database';
import { keepPreviousData, useInfiniteQuery, useQuery, type InfiniteData } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { useDeviceContext } from './connection';

/** The topic whose changes refetch the query, its name, then every value that its result depends on. */
type DatabaseQueryKey = readonly [ChangeTopic, string, ...unknown[]];

/** While it is false, queries keep their results, and refetch the changed ones when it becomes true. */
export const AreQueriesEnabledContext = createContext(true);

/** `keepsPreviousData` shows the last result while the result of a new key loads. */
export function useDatabaseQuery<Data>(
  queryKey: DatabaseQueryKey,
  loadData: (executor: Executor) => Promise<Data>,
  { keepsPreviousData = false } = {},
) {
  const { executor } = useDeviceContext().database;
  return useQuery({
    queryKey,
    enabled: use(AreQueriesEnabledContext),
    queryFn: () => loadData(executor),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}

function flattenPages<Item, Cursor>(data: InfiniteData<Page<Item, Cursor>>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

/** Loads keyset pages for a `PagedList`. */
export function usePagedQuery<Item, Cursor>(
  queryKey: DatabaseQueryKey,
  loadPage: (executor: Executor, cursor: Cursor | null) => Promise<Page<Item, Cursor>>,
) {
  const { executor } = useDeviceContext().database;
  return useInfiniteQuery<Page<Item, Cursor>, Error, Item[], DatabaseQueryKey, Cursor | null>({
    queryKey,
    enabled: use(AreQueriesEnabledContext),
    queryFn: ({ pageParam }) => loadPage(executor, pageParam as Cursor | null),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    placeholderData: keepPreviousData,
  });
}
