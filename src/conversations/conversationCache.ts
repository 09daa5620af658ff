import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import type { RootState } from '../state/store';
import { selectInboxIds } from './conversationSelectors';
import type { ConversationsState } from './conversationsSlice';
import { compareSortKeys, getSortKey } from './inboxView';

const MAX_VIEW_ROWS = 100;
const MAX_NEWEST_ROWS = 100;

export type ConversationCache = Pick<
  ConversationsState,
  'byId' | 'readCountById' | 'pendingReadById' | 'erasureCheckedAt'
>;

/** The result keeps its identity on a keystroke, which therefore does not rewrite the cache. */
const selectActiveConversationIds = createSelector(
  [
    (state: RootState) => state.threads.byConversationId,
    (state: RootState) => state.outbox.items,
    (state: RootState) => state.drafts,
  ],
  (threads, outboxItems, drafts) => [
    ...new Set([
      ...Object.keys(threads),
      ...outboxItems.map(({ conversationId }) => conversationId),
      ...Object.keys(drafts),
    ]),
  ],
  { memoizeOptions: { resultEqualityCheck: shallowEqual } }
);

/** Keeps the top of the current view, the newest chats, and every chat that the agent works on. */
export const buildConversationCache = createSelector(
  [(state: RootState) => state.conversations, selectInboxIds, selectActiveConversationIds],
  (conversations, inboxIds, activeIds): ConversationCache => {
    const { byId, readCountById, pendingReadById, erasureCheckedAt } = conversations;
    const newestKeys = Object.values(byId)
      .map(conversation => getSortKey('newest', conversation))
      .sort(compareSortKeys);
    const keptIds = new Set([
      ...inboxIds.slice(0, MAX_VIEW_ROWS),
      ...newestKeys.slice(0, MAX_NEWEST_ROWS).map(({ id }) => id),
      ...activeIds,
    ]);
    const pickKept = <Value>(values: Record<string, Value>) =>
      Object.fromEntries(Object.entries(values).filter(([id]) => keptIds.has(id)));
    return {
      byId: pickKept(byId),
      readCountById: pickKept(readCountById),
      pendingReadById,
      erasureCheckedAt,
    };
  }
);
