import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { QueryFallback } from '../feedback/query-content';
import { SkeletonForm } from '../feedback/skeleton';
import { AppBar } from './app-bar';
import { Screen, type ScreenProps } from './screen';

/** All props but `query` and `children` apply while the query is loading or has failed, and match the loaded screen. */
interface QueryScreenProps<Data> extends Pick<ScreenProps, 'headerColor' | 'background'> {
  title: string;
  navigation?: 'back' | 'close';
  /** Defaults to form fields. */
  skeleton?: ReactNode;
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders a whole screen once `query` has its data. */
export function QueryScreen<Data>({
  title,
  navigation,
  skeleton,
  query,
  children,
  ...screenProps
}: QueryScreenProps<Data>) {
  // A failed refetch keeps the data, so that it cannot unmount a form.
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen header={<AppBar title={title} navigation={navigation} />} {...screenProps}>
      <QueryFallback query={query} skeleton={skeleton ?? <SkeletonForm />} />
    </Screen>
  );
}
