import type { ComponentProps } from 'react';

import { CardListSkeleton } from '../components/CardListSkeleton';
import { ErrorState } from '../components/ErrorState';
import { OfflineState } from '../components/OfflineState';
import { describeError } from '../i18n/describeError';
import { selectIsOffline } from '../realtime/connectionSlice';
import { useAppSelector } from './hooks';

interface QueryPlaceholderProps {
  query: { isError: boolean; error?: unknown; refetch: () => unknown };
  errorTitle: string;
  /** Without it, being offline is reported like any other failure of the query. */
  offlineText?: ComponentProps<typeof OfflineState>;
  skeletonLeading?: ComponentProps<typeof CardListSkeleton>['leading'];
}

/** The offline, error or loading state of a query that has no data yet. */
export function QueryPlaceholder({
  query,
  errorTitle,
  offlineText,
  skeletonLeading,
}: QueryPlaceholderProps) {
  const isOffline = useAppSelector(selectIsOffline);
  if (isOffline && offlineText) {
    return <OfflineState {...offlineText} />;
  }
  if (query.isError) {
    return (
      <ErrorState
        description={describeError(query.error)}
        onRetry={query.refetch}
        title={errorTitle}
      />
    );
  }
  return <CardListSkeleton leading={skeletonLeading} />;
}
