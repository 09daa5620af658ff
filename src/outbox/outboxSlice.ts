import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LocalFile } from '../native/mediaServices';
import {
  conversationsErased,
  messagesReceived,
  profileReceived,
  sessionEnded,
  sessionStarted,
} from '../state/sharedActions';

export interface OutboxItem {
  clientId: string;
  /** Orders the items after a restart. The phone's clock could move backwards. */
  index: number;
  storeId: string;
  conversationId: string;
  body: string;
  isNote: boolean;
  files: LocalFile[];
  /** The ids of finished uploads, so that a retry does not repeat them. */
  mediaIdByPath: Record<string, string>;
  createdAt: string;
  /** `failed` can be retried and holds the items behind it. `rejected` is final and holds none. */
  status: 'pending' | 'failed' | 'rejected';
  errorCode: string | null;
}

export type NewOutboxItem = Omit<OutboxItem, 'index' | 'mediaIdByPath' | 'status' | 'errorCode'>;

interface OutboxState {
  /** For all of the agent's stores, in sending order. */
  items: OutboxItem[];
  /** From 0 to 1, for the files that are being uploaded. It is not stored. */
  progressByPath: Record<string, number>;
}

const initialState: OutboxState = { items: [], progressByPath: {} };

type ItemAction<Payload = unknown> = PayloadAction<{ clientId: string } & Payload>;

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    messageQueued(state, { payload }: PayloadAction<NewOutboxItem>) {
      const index = (state.items.at(-1)?.index ?? 0) + 1;
      state.items.push({
        ...payload,
        index,
        mediaIdByPath: {},
        status: 'pending',
        errorCode: null,
      });
    },
    uploadProgressed(state, { payload }: PayloadAction<{ path: string; progress: number | null }>) {
      if (payload.progress === null) {
        delete state.progressByPath[payload.path];
      } else {
        state.progressByPath[payload.path] = payload.progress;
      }
    },
    uploadFinished(state, { payload }: ItemAction<{ path: string; mediaId: string }>) {
      const item = findItem(state, payload.clientId);
      if (item) {
        item.mediaIdByPath[payload.path] = payload.mediaId;
      }
    },
    uploadsExpired(state, { payload }: ItemAction) {
      updateItem(state, payload.clientId, { mediaIdByPath: {} });
    },
    sendFailed(state, { payload }: ItemAction<{ errorCode: string; isPermanent: boolean }>) {
      const status = payload.isPermanent ? 'rejected' : 'failed';
      updateItem(state, payload.clientId, { status, errorCode: payload.errorCode });
    },
    retryRequested(state, { payload }: ItemAction) {
      updateItem(state, payload.clientId, { status: 'pending', errorCode: null });
    },
    messageDiscarded(state, { payload }: ItemAction) {
      removeItems(state, ({ clientId }) => clientId === payload.clientId);
    },
  },
  extraReducers: builder => {
    builder
      // The event or the response confirms an item, whichever arrives first.
      .addCase(messagesReceived, (state, { payload: { messages } }) => {
        removeItems(state, item =>
          messages.some(
            ({ client_id, sender_type }) => client_id === item.clientId && sender_type === 'agent'
          )
        );
      })
      .addCase(conversationsErased, (state, { payload: ids }) => {
        removeItems(state, ({ conversationId }) => ids.includes(conversationId));
      })
      .addCase(profileReceived, (state, { payload: { memberships } }) => {
        removeItems(state, item => !memberships.some(({ store_id }) => store_id === item.storeId));
      })
      .addCase(sessionStarted, (_state, { payload }) => ({
        ...initialState,
        items: payload.agentData.outbox,
      }))
      .addCase(sessionEnded, () => initialState);
  },
  selectors: {
    selectUnsentCount: state => state.items.length,
    selectOutboxItems: createSelector(
      [(state: OutboxState) => state.items, (_state, conversationId: string) => conversationId],
      (items, conversationId) => items.filter(item => item.conversationId === conversationId)
    ),
    selectHasUndeliveredMessages: (state, conversationId: string) =>
      state.items.some(
        item => item.conversationId === conversationId && !item.isNote && item.status !== 'rejected'
      ),
    selectUploadProgress: (state, path: string): number | undefined => state.progressByPath[path],
  },
});

function findItem(state: OutboxState, clientId: string): OutboxItem | undefined {
  return state.items.find(item => item.clientId === clientId);
}

function updateItem(state: OutboxState, clientId: string, change: Partial<OutboxItem>): void {
  Object.assign(findItem(state, clientId) ?? {}, change);
}

/** Keeps the array's identity when nothing matches, since each new array is written to storage. */
function removeItems(state: OutboxState, isRemoved: (item: OutboxItem) => boolean): void {
  if (state.items.some(isRemoved)) {
    state.items = state.items.filter(item => !isRemoved(item));
  }
}

export const {
  messageDiscarded,
  messageQueued,
  retryRequested,
  sendFailed,
  uploadFinished,
  uploadProgressed,
  uploadsExpired,
} = outboxSlice.actions;

export const {
  selectHasUndeliveredMessages,
  selectOutboxItems,
  selectUnsentCount,
  selectUploadProgress,
} = outboxSlice.selectors;
