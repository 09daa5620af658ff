import { addListener } from '@reduxjs/toolkit';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useEffect, useEffectEvent, useState } from 'react';

import type { Message } from '../api/messageApi';
import { searchStore, type SearchResult } from '../api/searchApi';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { resourceApi } from '../state/resourceApi';
import { messagesReceived } from '../state/sharedActions';
import { useActiveStore } from '../stores/activeStore';

const DEBOUNCE_DELAY_MS = 250;

interface SearchRequest {
  storeId: string;
  query: string;
  /** Repeats the search after a resync, since deletion events may have been missed. */
  generation: number;
}

const searchQueries = resourceApi.injectEndpoints({
  endpoints: build => ({
    searchStore: build.query<SearchResult[], SearchRequest>({
      query: request => api => searchStore(api, request.storeId, request.query),
      // A cached result could contain text that has been deleted since.
      keepUnusedDataFor: 0,
    }),
  }),
});

interface ServerSearch {
  /** The latest results, which are those of an earlier query while `isSearching` is true. */
  results: SearchResult[] | undefined;
  isSearching: boolean;
  error: unknown;
  retrySearch: () => void;
}

export function useServerSearch(query: string): ServerSearch {
  const { storeId } = useActiveStore();
  const debouncedQuery = useDebouncedQuery(query);
  const generation = useAppSelector(state => state.conversations.generation);
  const erasedIds = useAppSelector(state => state.conversations.erasedIds);
  const [deletedMessageIds, setDeletedMessageIds] = useState<string[]>([]);
  const { data, error, isFetching, refetch } = searchQueries.useSearchStoreQuery(
    debouncedQuery === null ? skipToken : { storeId, query: debouncedQuery, generation }
  );

  useReceivedMessages(messages => {
    const deletedIds = messages.filter(({ deleted }) => deleted).map(({ id }) => id);
    if (deletedIds.length > 0) {
      setDeletedMessageIds(ids => [...ids, ...deletedIds]);
    }
    const editedMessages = messages.filter(({ edited_at }) => edited_at !== null);
    if (editedMessages.some(({ id }) => data?.some(({ message }) => message?.id === id))) {
      void refetch();
    }
  });

  const isSearching = isFetching || debouncedQuery !== query;
  return {
    results: data
      ?.filter(({ conversation }) => !erasedIds.includes(conversation.id))
      .filter(({ message }) => !message || !deletedMessageIds.includes(message.id)),
    isSearching,
    error: isSearching ? undefined : error,
    retrySearch: () => void refetch(),
  };
}

/** Returns null until `query` has been unchanged for `DEBOUNCE_DELAY_MS` for the first time. */
function useDebouncedQuery(query: string): string | null {
  const [debouncedQuery, setDebouncedQuery] = useState<string | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedQuery(query), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [query]);
  return debouncedQuery;
}

function useReceivedMessages(listener: (messages: Message[]) => void): void {
  const dispatch = useAppDispatch();
  const handleMessages = useEffectEvent(listener);
  useEffect(
    () =>
      dispatch(
        addListener({
          actionCreator: messagesReceived,
          effect: ({ payload }) => handleMessages(payload.messages),
        })
      ),
    [dispatch]
  );
}
