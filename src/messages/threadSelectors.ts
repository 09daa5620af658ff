import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import type { Message } from '../api/messageApi';
import type { RootState } from '../state/store';
import { applyPendingChange, type PendingChange } from './messageChange';
import { createThread, getDisplayedRange, listMessagesInRange, type Thread } from './thread';

const selectPendingChanges = (state: RootState) => state.threads.pendingChanges;

export const selectOpenConversationId = (state: RootState) => state.threads.openConversationId;

export const selectThread = (state: RootState, conversationId: string): Thread | undefined =>
  state.threads.byConversationId[conversationId];

export function selectThreadStatus(state: RootState, conversationId: string) {
  const thread = selectThread(state, conversationId) ?? createThread();
  return {
    hasOlderMessages: getDisplayedRange(thread).first > 1,
    isDetached: thread.detachedRange !== null,
    isLoaded: thread.cursor !== null,
  };
}

/** Keeps a list's identity when a change to its thread leaves its messages as they are. */
const STABLE_LIST_OPTIONS = { memoizeOptions: { resultEqualityCheck: shallowEqual } };

export const selectDisplayedMessages = createSelector(
  [selectThread, selectPendingChanges],
  (thread, changes) =>
    thread ? applyChanges(listMessagesInRange(thread, getDisplayedRange(thread)), changes) : [],
  STABLE_LIST_OPTIONS
);

/** Most recently pinned first. */
export const selectPinnedMessages = createSelector(
  [selectThread, selectPendingChanges],
  (thread, changes) =>
    applyChanges(Object.values(thread?.messagesBySequence ?? {}), changes)
      .filter(({ pinned }) => pinned)
      .sort(
        (first, second) => Date.parse(second.pinned_at ?? '') - Date.parse(first.pinned_at ?? '')
      ),
  STABLE_LIST_OPTIONS
);

function applyChanges(messages: Message[], changes: PendingChange[]): Message[] {
  if (changes.length === 0) {
    return messages;
  }
  return messages.map(message =>
    changes.filter(({ messageId }) => messageId === message.id).reduce(applyPendingChange, message)
  );
}
