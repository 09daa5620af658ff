import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { MAX_QUERY_LENGTH } from '../api/searchApi';
import { HEADER_BANNER_STYLE } from '../components/Banner';
import { EmptyState } from '../components/EmptyState';
import { OfflineBanner } from '../components/OfflineBanner';
import { Screen } from '../components/Screen';
import { SearchField } from '../components/SearchField';
import { StackHeader } from '../components/StackHeader';
import { cleanText } from '../messages/messageRules';
import { selectIsOffline } from '../realtime/connectionSlice';
import { CachedResults } from '../search/components/CachedResults';
import { SearchResultList } from '../search/components/SearchResultList';
import { ServerResults } from '../search/components/ServerResults';
import { useAppSelector } from '../state/hooks';
import { spacing } from '../theme';

export function SearchScreen() {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const [text, setText] = useState('');
  const query = cleanText(text);
  const Results = isOffline ? CachedResults : ServerResults;
  const prompt = (
    <EmptyState
      description={t('search.prompt.description')}
      icon={Search}
      title={t('search.prompt.title')}
    />
  );
  return (
    <Screen>
      <StackHeader>
        <SearchField
          autoFocus
          maxLength={MAX_QUERY_LENGTH}
          onChangeText={setText}
          placeholder={t('search.field')}
          style={styles.field}
          value={text}
        />
      </StackHeader>
      {isOffline && <OfflineBanner style={HEADER_BANNER_STYLE} text={t('search.offline')} />}
      <KeyboardAvoidingView automaticOffset behavior="padding" style={styles.results}>
        {query === '' ? (
          <SearchResultList emptyState={prompt} results={[]} />
        ) : (
          <Results query={query} />
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, marginRight: spacing.xs },
  results: { flex: 1 },
});
