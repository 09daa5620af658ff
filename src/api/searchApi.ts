import type { ApiClient } from './ApiClient';
import type { Conversation } from './conversationApi';
import type { Schemas } from './schemas';

export const MAX_QUERY_LENGTH = 100;
export const MAX_CUSTOMER_RESULTS = 20;
export const MAX_MESSAGE_RESULTS = 30;

export type MatchSegment = Schemas['TextSegment'];
export type MatchedMessage = Schemas['MatchedMessage'];

/** Offline search builds results from cached conversations, which have no read state. */
export interface SearchResult extends Omit<Schemas['SearchResult'], 'conversation'> {
  conversation: Conversation;
}

export async function searchStore(
  api: ApiClient,
  storeId: string,
  query: string
): Promise<SearchResult[]> {
  return (await api.get<Schemas['SearchResultList']>(`/stores/${storeId}/search`, { query })).items;
}
