import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { QueryFallback } from '../feedback/query-content';
import { AppBar } from './app-bar';
import { Screen } from './screen';

interface QueryScreenProps<Data> {
  /** Shown while `query` is loading or has failed. */
  title: string;
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders a whole screen once `query` has its data. */
export function QueryScreen<Data>({ title, query, children }: QueryScreenProps<Data>) {
  // A failed refetch keeps the data, so that it cannot unmount a form.
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen header={<AppBar title={title} />}>
      <QueryFallback query={query} />
    </Screen>
  );
}
