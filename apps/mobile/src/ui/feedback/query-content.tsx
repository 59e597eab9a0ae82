import type { UseQueryResult } from '@tanstack/react-query';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../i18n/use-error-message';
import { Button } from '../input/button';
import { EmptyState } from './empty-state';
import { SkeletonList } from './skeleton';

interface PendingQuery {
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** Stands in for a query that has no data: a skeleton, or its error with a retry. */
export function QueryFallback({ query }: { query: PendingQuery }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (!query.error) return <SkeletonList />;
  return (
    <EmptyState icon={TriangleAlert} tone="error" title={t('loadFailed')} message={getErrorMessage(query.error)}>
      <Button variant="tonal" icon={RotateCw} label={t('tryAgain')} onPress={() => void query.refetch()} />
    </EmptyState>
  );
}

export function QueryContent<Data>({
  query,
  children,
}: {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}) {
  return query.isSuccess ? children(query.data) : <QueryFallback query={query} />;
}
