import { createSelector } from '@reduxjs/toolkit';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { selectCachedConversations } from '../../conversations/conversationSelectors';
import { useAppSelector } from '../../state/hooks';
import type { RootState } from '../../state/store';
import { searchCache, type CachedChat } from '../cacheSearch';
import { SearchResultList } from './SearchResultList';

const selectCachedChats = createSelector(
  [selectCachedConversations, (state: RootState) => state.threads.byConversationId],
  (conversations, threads): CachedChat[] =>
    conversations.map(conversation => ({
      conversation,
      messages: Object.values(threads[conversation.id]?.messagesBySequence ?? {}),
    }))
);

interface CachedResultsProps {
  query: string;
}

export function CachedResults({ query }: CachedResultsProps) {
  const { t } = useTranslation();
  const chats = useAppSelector(selectCachedChats);
  const deferredQuery = useDeferredValue(query);
  const results = useMemo(() => searchCache(chats, deferredQuery), [chats, deferredQuery]);
  return (
    <SearchResultList
      emptyState={
        <EmptyState
          description={t('search.noResults.offlineDescription')}
          icon={SearchX}
          title={t('search.noResults.title')}
          tone="neutral"
        />
      }
      results={results}
    />
  );
}
