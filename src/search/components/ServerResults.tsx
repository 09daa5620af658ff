import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardListSkeleton } from '../../components/CardListSkeleton';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Spinner } from '../../components/Spinner';
import { describeError } from '../../i18n/describeError';
import { spacing } from '../../theme';
import { useServerSearch } from '../useServerSearch';
import { SearchResultList } from './SearchResultList';

interface ServerResultsProps {
  query: string;
}

export function ServerResults({ query }: ServerResultsProps) {
  const { t } = useTranslation();
  const { results, isSearching, error, retrySearch } = useServerSearch(query);

  function renderEmptyState() {
    if (error) {
      return (
        <ErrorState
          description={describeError(error)}
          onRetry={retrySearch}
          title={t('search.failed')}
        />
      );
    }
    if (!results) {
      return <CardListSkeleton leading="avatar" />;
    }
    return (
      <EmptyState
        description={t('search.noResults.description')}
        icon={SearchX}
        title={t('search.noResults.title')}
        tone="neutral"
      />
    );
  }

  return (
    <View style={styles.container}>
      <SearchResultList emptyState={renderEmptyState()} results={error ? [] : (results ?? [])} />
      {isSearching && results && (
        <Spinner label={t('search.searching')} padding={0} style={styles.spinner} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  spinner: { position: 'absolute', right: spacing.lg, top: spacing.xs },
});
