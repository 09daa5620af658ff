import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CUSTOMER_RESULTS, MAX_MESSAGE_RESULTS, type SearchResult } from '../../api/searchApi';
import { CardList } from '../../components/CardList';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { spacing } from '../../theme';
import { SearchResultCard } from './SearchResultCard';

/** A section's label or a result. */
type Row = string | SearchResult;

interface SearchResultListProps {
  results: SearchResult[];
  emptyState: ReactElement;
}

export function SearchResultList({ results, emptyState }: SearchResultListProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const customers = results.filter(({ message }) => !message);
  const messages = results.filter(({ message }) => message);
  const isTruncated =
    customers.length >= MAX_CUSTOMER_RESULTS || messages.length >= MAX_MESSAGE_RESULTS;
  useAnnouncement(results.length > 0 ? t('search.resultCount', { count: results.length }) : '');

  const rows: Row[] = [
    ...(customers.length > 0 ? [t('search.sections.customers'), ...customers] : []),
    ...(messages.length > 0 ? [t('search.sections.messages'), ...messages] : []),
  ];
  return (
    <CardList
      data={rows}
      getItemType={row => typeof row}
      // Different results start at the top.
      key={results[0] && getKey(results[0])}
      keyExtractor={getKey}
      ListEmptyComponent={emptyState}
      ListFooterComponent={
        <View style={{ paddingBottom: insets.bottom }}>
          {isTruncated && (
            <Text color="textMuted" style={styles.notice} variant="caption">
              {t('search.truncated')}
            </Text>
          )}
        </View>
      }
      renderItem={renderRow}
    />
  );
}

function getKey(row: Row): string {
  return typeof row === 'string' ? row : (row.message?.id ?? row.conversation.id);
}

function renderRow({ item }: { item: Row }) {
  return typeof item === 'string' ? (
    <SectionLabel label={item} />
  ) : (
    <SearchResultCard result={item} />
  );
}

const styles = StyleSheet.create({
  notice: { paddingTop: spacing.lg, textAlign: 'center' },
});
