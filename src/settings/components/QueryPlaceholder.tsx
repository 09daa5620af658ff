import { CardListSkeleton } from '../../components/CardListSkeleton';
import { ErrorState } from '../../components/ErrorState';
import { describeError } from '../../i18n/describeError';

interface QueryPlaceholderProps {
  query: { isError: boolean; error?: unknown; refetch: () => unknown };
  errorTitle: string;
}

/** Stands in for the content of a query that has no data yet. */
export function QueryPlaceholder({ query, errorTitle }: QueryPlaceholderProps) {
  return query.isError ? (
    <ErrorState
      description={describeError(query.error)}
      onRetry={query.refetch}
      title={errorTitle}
    />
  ) : (
    <CardListSkeleton />
  );
}
