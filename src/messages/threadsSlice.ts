import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import {
  conversationsErased,
  isStoreClosed,
  messagesReceived,
  storeOpened,
} from '../state/sharedActions';
import type { PendingChange } from './messageChange';
import { createThread, getDisplayedRange, type SequenceRange, type Thread } from './thread';

const MAX_THREAD_COUNT = 20;

interface ThreadsState {
  byConversationId: Record<string, Thread>;
  openConversationId: string | null;
  pendingChanges: PendingChange[];
}

const initialState: ThreadsState = {
  byConversationId: {},
  openConversationId: null,
  pendingChanges: [],
};

type ThreadAction<Payload = unknown> = PayloadAction<{ conversationId: string } & Payload>;

export const threadsSlice = createSlice({
  name: 'threads',
  initialState,
  reducers: {
    threadOpened(state, { payload }: ThreadAction<{ openedAtMs: number }>) {
      const threads = state.byConversationId;
      const thread = (threads[payload.conversationId] ??= createThread());
      thread.openedAtMs = payload.openedAtMs;
      state.openConversationId = payload.conversationId;
      Object.entries(threads)
        .filter(([id]) => id !== payload.conversationId)
        .sort(([, first], [, second]) => second.openedAtMs - first.openedAtMs)
        .slice(MAX_THREAD_COUNT - 1)
        .forEach(([id]) => delete threads[id]);
    },
    threadClosed(state, { payload }: ThreadAction) {
      if (state.openConversationId === payload.conversationId) {
        state.openConversationId = null;
      }
    },
    /** Starts again from a newest page. Its messages follow in `messagesReceived`. */
    threadReset(state, { payload }: ThreadAction<{ revision: number; firstSequence: number }>) {
      const thread = state.byConversationId[payload.conversationId];
      if (!thread || payload.revision <= (thread.cursor ?? 0)) {
        return;
      }
      for (const { sequence, revision } of Object.values(thread.messagesBySequence)) {
        if (sequence < payload.firstSequence && revision <= payload.revision) {
          delete thread.messagesBySequence[sequence];
        }
      }
      thread.cursor = thread.baseRevision = payload.revision;
      thread.firstSequence = payload.firstSequence;
      thread.detachedRange = null;
      thread.arePinsLoaded = false;
    },
    cursorAdvanced(state, { payload }: ThreadAction<{ after: number; revision: number }>) {
      const thread = state.byConversationId[payload.conversationId];
      if (thread?.cursor != null && thread.cursor >= payload.after) {
        thread.cursor = Math.max(thread.cursor, payload.revision);
      }
    },
    pinsLoaded(state, { payload }: ThreadAction) {
      const thread = state.byConversationId[payload.conversationId];
      if (thread) {
        thread.arePinsLoaded = true;
      }
    },
    /** Extends the displayed range by a page that touches it. With `isJump`, displays the page. */
    historyLoaded(state, { payload }: ThreadAction<{ range: SequenceRange; isJump: boolean }>) {
      const thread = state.byConversationId[payload.conversationId];
      if (!thread) {
        return;
      }
      let { first, last } = payload.range;
      const displayed = getDisplayedRange(thread);
      if (first <= displayed.last + 1 && last >= displayed.first - 1) {
        first = Math.min(first, displayed.first);
        last = Math.max(last, displayed.last);
      } else if (!payload.isJump) {
        return;
      }
      const reachesEnd = last >= thread.firstSequence - 1;
      thread.firstSequence = reachesEnd
        ? Math.min(first, thread.firstSequence)
        : thread.firstSequence;
      thread.detachedRange = reachesEnd ? null : { first, last };
    },
    returnedToEnd(state, { payload }: ThreadAction) {
      const thread = state.byConversationId[payload.conversationId];
      if (thread) {
        thread.detachedRange = null;
      }
    },
    changeRequested(state, { payload }: PayloadAction<PendingChange>) {
      state.pendingChanges.push(payload);
    },
    changeSettled(state, { payload: changeId }: PayloadAction<string>) {
      state.pendingChanges = state.pendingChanges.filter(({ id }) => id !== changeId);
    },
  },
  extraReducers: builder => {
    builder
      .addCase(messagesReceived, (state, { payload }) => {
        for (const message of payload.messages) {
          const thread = state.byConversationId[message.conversation_id];
          if (
            thread &&
            (payload.pageRevision ?? message.revision) >= thread.baseRevision &&
            message.revision > (thread.messagesBySequence[message.sequence]?.revision ?? 0)
          ) {
            thread.messagesBySequence[message.sequence] = message;
          }
        }
      })
      .addCase(conversationsErased, (state, { payload: ids }) => {
        ids.forEach(id => delete state.byConversationId[id]);
      })
      .addCase(storeOpened, (_state, { payload }) => ({
        ...initialState,
        byConversationId: payload.cache.threads,
      }))
      .addMatcher(isStoreClosed, () => initialState);
  },
});

export const {
  changeRequested,
  changeSettled,
  cursorAdvanced,
  historyLoaded,
  pinsLoaded,
  returnedToEnd,
  threadClosed,
  threadOpened,
  threadReset,
} = threadsSlice.actions;
