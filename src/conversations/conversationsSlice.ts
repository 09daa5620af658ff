import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Conversation, InboxConversation, ReadState } from '../api/conversationApi';
import { inboxViewChanged } from '../preferences/preferencesSlice';
import {
  conversationsErased,
  isStoreClosed,
  storeOpened,
  storeSubscribed,
} from '../state/sharedActions';
import type { SortKey } from './inboxView';

/** The part of the current view that has been fetched. */
export interface LoadedRange {
  generation: number;
  nextCursor: string | null;
  /** Rows after this key are hidden, since rows between them may be missing. Null at the end. */
  lastKey: SortKey | null;
}

export interface ConversationsState {
  byId: Record<string, Conversation>;
  /** Keeps a late response or event from restoring an erased conversation. */
  erasedIds: string[];
  readCountById: Record<string, number>;
  /** Sequences that were read on this phone and that the server has not confirmed. */
  pendingReadById: Record<string, number>;
  /**
   * Increases with each resync. A conversation that was received in the current generation is kept
   * up to date by events. One from an earlier generation may have missed a change.
   */
  generation: number;
  generationById: Record<string, number>;
  unreadGeneration: number;
  /** True from a failed background request until the next resync starts. */
  needsResync: boolean;
  /** Server times: the start of the subscription, and of the last check for erased chats. */
  subscribedAt: string | null;
  erasureCheckedAt: string | null;
  range: LoadedRange | null;
  request: { id: string; isNextPage: boolean; errorCode: string | null } | null;
}

const initialState: ConversationsState = {
  byId: {},
  erasedIds: [],
  readCountById: {},
  pendingReadById: {},
  generation: 0,
  generationById: {},
  unreadGeneration: 0,
  needsResync: false,
  subscribedAt: null,
  erasureCheckedAt: null,
  range: null,
  request: null,
};

interface ReceivedConversations {
  conversations: (Conversation | InboxConversation)[];
  /** The generation in which the request started. Omitted if the data may be incomplete. */
  generation?: number;
}

export const conversationsSlice = createSlice({
  name: 'conversations',
  initialState,
  reducers: {
    conversationsReceived(state, { payload }: PayloadAction<ReceivedConversations>) {
      for (const conversation of payload.conversations) {
        const { id } = conversation;
        const isNewer = conversation.revision > (state.byId[id]?.revision ?? 0);
        if (isNewer && !state.erasedIds.includes(id)) {
          state.byId[id] = conversation;
        }
        if ('read_message_count' in conversation) {
          raiseValue(state.readCountById, id, conversation.read_message_count);
        }
        if (payload.generation !== undefined) {
          raiseValue(state.generationById, id, payload.generation);
        }
      }
    },
    readStatesReceived(state, { payload }: PayloadAction<ReadState[]>) {
      for (const { conversation_id, read_message_count } of payload) {
        raiseValue(state.readCountById, conversation_id, read_message_count);
      }
    },
    readLocally(state, { payload }: PayloadAction<ReadState & { sequence: number }>) {
      raiseValue(state.readCountById, payload.conversation_id, payload.read_message_count);
      raiseValue(state.pendingReadById, payload.conversation_id, payload.sequence);
    },
    pendingReadSettled(state, { payload }: PayloadAction<{ id: string; sequence: number }>) {
      if (state.pendingReadById[payload.id] === payload.sequence) {
        delete state.pendingReadById[payload.id];
      }
    },
    syncRequested(state) {
      state.generation += 1;
      state.needsResync = false;
    },
    syncFailed(state) {
      state.needsResync = true;
    },
    unreadListsLoaded(state, { payload: generation }: PayloadAction<number>) {
      state.unreadGeneration = Math.max(state.unreadGeneration, generation);
    },
    erasureChecked(state, { payload: serverTime }: PayloadAction<string>) {
      state.erasureCheckedAt = serverTime;
    },
    inboxRequested(state, { payload }: PayloadAction<{ id: string; isNextPage: boolean }>) {
      state.request = { ...payload, errorCode: null };
    },
    inboxLoaded(state, { payload }: PayloadAction<{ id: string; range: LoadedRange }>) {
      if (state.request?.id === payload.id) {
        state.request = null;
        state.range = payload.range;
      }
    },
    inboxFailed(state, { payload }: PayloadAction<{ id: string; errorCode: string }>) {
      if (state.request?.id === payload.id) {
        state.request.errorCode = payload.errorCode;
      }
    },
  },
  extraReducers: builder => {
    builder
      .addCase(storeOpened, (_state, { payload }) => ({
        ...initialState,
        ...payload.cache.conversations,
      }))
      .addCase(storeSubscribed, (state, { payload }) => {
        state.subscribedAt = payload.serverTime;
      })
      .addCase(inboxViewChanged, state => {
        state.range = null;
        state.request = null;
      })
      .addCase(conversationsErased, (state, { payload: ids }) => {
        state.erasedIds = [...new Set([...state.erasedIds, ...ids])];
        for (const id of ids) {
          delete state.byId[id];
          delete state.pendingReadById[id];
        }
      })
      .addMatcher(isStoreClosed, () => initialState);
  },
});

function raiseValue(values: Record<string, number>, id: string, value: number): void {
  values[id] = Math.max(values[id] ?? value, value);
}

export const {
  conversationsReceived,
  erasureChecked,
  inboxFailed,
  inboxLoaded,
  inboxRequested,
  pendingReadSettled,
  readLocally,
  readStatesReceived,
  syncFailed,
  syncRequested,
  unreadListsLoaded,
} = conversationsSlice.actions;
