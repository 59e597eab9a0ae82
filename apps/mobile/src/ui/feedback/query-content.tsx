import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../i18n/use-error-message';
import { Button } from '../input/button';
import { Banner } from './banner';
import { EmptyState } from './empty-state';
import { SkeletonList } from './skeleton';

interface QueryFallbackProps {
  query: { error: Error | null };
  /** Defaults to list rows. */
  skeleton?: ReactNode;
}

/** A screen has one retry button, which therefore also covers the queries of its header and filters. */
function useRefetchFailedQueries(): () => void {
  const queryClient = useQueryClient();
  return () =>
    void queryClient.refetchQueries({ type: 'active', predicate: (query) => query.state.status === 'error' });
}

/** Stands in for a query that has no data: a skeleton, or its error with a retry. */
export function QueryFallback({ query, skeleton }: QueryFallbackProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const refetchFailedQueries = useRefetchFailedQueries();
  if (!query.error) return skeleton ?? <SkeletonList />;
  return (
    <EmptyState icon={TriangleAlert} tone="error" title={t('loadFailed')} message={getErrorMessage(query.error)}>
      <Button variant="tonal" icon={RotateCw} label={t('tryAgain')} onPress={refetchFailedQueries} />
    </EmptyState>
  );
}

/** Reports the failure of a query that only a part of the screen needs. Renders nothing otherwise. */
export function QueryErrorBanner({ query, message }: Pick<QueryFallbackProps, 'query'> & { message?: string }) {
  const { t } = useTranslation();
  const refetchFailedQueries = useRefetchFailedQueries();
  if (!query.error) return null;
  return (
    <Banner
      tone="error"
      icon={CircleAlert}
      message={message ?? t('loadFailed')}
      trailing={<Button variant="text" label={t('tryAgain')} onPress={refetchFailedQueries} />}
    />
  );
}

interface QueryContentProps<Data> extends QueryFallbackProps {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

export function QueryContent<Data>({ query, skeleton, children }: QueryContentProps<Data>) {
  return query.isSuccess ? children(query.data) : <QueryFallback query={query} skeleton={skeleton} />;
}
