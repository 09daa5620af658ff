import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LocalFile } from '../native/mediaServices';
import { messageQueued } from '../outbox/outboxSlice';
import {
  conversationsErased,
  profileReceived,
  sessionEnded,
  sessionStarted,
} from '../state/sharedActions';

export interface DraftContent {
  text: string;
  isNote: boolean;
  files: LocalFile[];
}

export interface Draft extends DraftContent {
  storeId: string;
}

const EMPTY_DRAFT: DraftContent = { text: '', isNote: false, files: [] };

/** By conversation id, for all of the agent's stores. */
const initialState: Record<string, Draft> = {};

interface DraftChange extends Partial<DraftContent> {
  storeId: string;
  conversationId: string;
}

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftChanged(state, { payload: { conversationId, ...change } }: PayloadAction<DraftChange>) {
      const draft = { ...EMPTY_DRAFT, ...state[conversationId], ...change };
      if (draft.text === '' && draft.files.length === 0 && !draft.isNote) {
        delete state[conversationId];
      } else {
        state[conversationId] = draft;
      }
    },
  },
  extraReducers: builder => {
    builder
      .addCase(messageQueued, (state, { payload: { conversationId, storeId, isNote } }) => {
        // Note mode stays on, so that a second thought is not sent to the customer by accident.
        if (isNote) {
          state[conversationId] = { ...EMPTY_DRAFT, storeId, isNote };
        } else {
          delete state[conversationId];
        }
      })
      .addCase(conversationsErased, (state, { payload: ids }) => {
        ids.forEach(id => delete state[id]);
      })
      .addCase(profileReceived, (state, { payload: { memberships } }) => {
        for (const [id, { storeId }] of Object.entries(state)) {
          if (!memberships.some(({ store_id }) => store_id === storeId)) {
            delete state[id];
          }
        }
      })
      .addCase(sessionStarted, (_state, { payload }) => payload.agentData.drafts)
      .addCase(sessionEnded, () => initialState);
  },
  selectors: {
    selectDraft: (state, conversationId: string): DraftContent =>
      state[conversationId] ?? EMPTY_DRAFT,
  },
});

export const { draftChanged } = draftsSlice.actions;
export const { selectDraft } = draftsSlice.selectors;
