import { createSelector } from '@reduxjs/toolkit';

import type { Message } from '../api/messageApi';
import type { RootState } from '../state/store';
import { applyPendingChange, type PendingChange } from './messageChange';
import { getDisplayedRange, listMessagesInRange, type Thread } from './thread';

const selectPendingChanges = (state: RootState) => state.threads.pendingChanges;

export const selectOpenConversationId = (state: RootState) => state.threads.openConversationId;

export const selectThread = (state: RootState, conversationId: string): Thread | undefined =>
  state.threads.byConversationId[conversationId];

export const selectDisplayedMessages = createSelector(
  [selectThread, selectPendingChanges],
  (thread, changes) =>
    thread ? applyChanges(listMessagesInRange(thread, getDisplayedRange(thread)), changes) : []
);

/** Most recently pinned first. */
export const selectPinnedMessages = createSelector(
  [selectThread, selectPendingChanges],
  (thread, changes) =>
    applyChanges(Object.values(thread?.messagesBySequence ?? {}), changes)
      .filter(({ pinned }) => pinned)
      .sort(
        (first, second) => Date.parse(second.pinned_at ?? '') - Date.parse(first.pinned_at ?? '')
      )
);

function applyChanges(messages: Message[], changes: PendingChange[]): Message[] {
  return messages.map(message =>
    changes.filter(({ messageId }) => messageId === message.id).reduce(applyPendingChange, message)
  );
}
