import { createSelector } from '@reduxjs/toolkit';

import type { Conversation } from '../api/conversationApi';
import { selectAgentId } from '../auth/authSlice';
import { selectInboxView } from '../preferences/preferencesSlice';
import type { RootState } from '../state/store';
import { compareSortKeys, getSortKey, matchesView } from './inboxView';

const selectConversationsById = (state: RootState) => state.conversations.byId;
const selectReadCountById = (state: RootState) => state.conversations.readCountById;
const selectGenerationById = (state: RootState) => state.conversations.generationById;

export const selectLoadedRange = (state: RootState) => state.conversations.range;
export const selectInboxRequest = (state: RootState) => state.conversations.request;

export const selectConversation = (state: RootState, id: string): Conversation | undefined =>
  state.conversations.byId[id];

export const selectIsErased = (state: RootState, id: string): boolean =>
  state.conversations.erasedIds.includes(id);

export const selectReadCount = (state: RootState, id: string): number =>
  state.conversations.readCountById[id] ?? 0;

export function selectUnreadCount(state: RootState, id: string): number {
  const conversation = selectConversation(state, id);
  return conversation ? countUnread(conversation, state.conversations.readCountById) : 0;
}

export const selectCachedConversations = createSelector([selectConversationsById], byId =>
  Object.values(byId)
);

/** The rows of the current view. Until its first page has loaded, all that match in the cache. */
export const selectInboxIds = createSelector(
  [
    selectCachedConversations,
    selectReadCountById,
    selectGenerationById,
    selectLoadedRange,
    selectInboxView,
    selectAgentId,
  ],
  (conversations, readCountById, generationById, range, view, agentId) =>
    conversations
      .filter(({ id }) => !range || (generationById[id] ?? -1) >= range.generation)
      .filter(conversation => {
        const unreadCount = countUnread(conversation, readCountById);
        return matchesView(view, conversation, { agentId, unreadCount });
      })
      .map(conversation => getSortKey(view.sort, conversation))
      .filter(key => !range?.lastKey || compareSortKeys(key, range.lastKey) <= 0)
      .sort(compareSortKeys)
      .map(({ id }) => id)
);

const selectUnreadConversations = createSelector(
  [
    selectCachedConversations,
    selectReadCountById,
    selectGenerationById,
    (state: RootState) => state.conversations.unreadGeneration,
  ],
  (conversations, readCountById, generationById, unreadGeneration) =>
    conversations.filter(
      conversation =>
        (generationById[conversation.id] ?? 0) >= unreadGeneration &&
        countUnread(conversation, readCountById) > 0
    )
);

export const selectUnreadConversationCount = (state: RootState): number =>
  selectUnreadConversations(state).length;

export const selectMyUnreadConversationCount = createSelector(
  [selectUnreadConversations, selectAgentId],
  (conversations, agentId) => conversations.filter(item => item.assignee_id === agentId).length
);

function countUnread(conversation: Conversation, readCountById: Record<string, number>): number {
  return Math.max(0, conversation.customer_message_count - (readCountById[conversation.id] ?? 0));
}
