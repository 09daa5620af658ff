import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { cleanText } from '../messages/messageRules';
import type { LocalFile } from '../native/mediaServices';
import { messageQueued, type NewOutboxItem } from '../outbox/outboxSlice';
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
type DraftsState = Record<string, Draft>;

const initialState: DraftsState = {};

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
      .addCase(messageQueued, (state, { payload }) => clearDraft(state, payload))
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
      .addCase(sessionStarted, (_state, { payload: { agentData } }) => {
        const drafts = { ...agentData.drafts };
        // A kill between two writes leaves a message in the outbox and in its draft.
        for (const item of agentData.outbox) {
          if (hasSameContent(drafts[item.conversationId], item)) {
            clearDraft(drafts, item);
          }
        }
        return drafts;
      })
      .addCase(sessionEnded, () => initialState);
  },
  selectors: {
    selectDraft: (state, conversationId: string): DraftContent =>
      state[conversationId] ?? EMPTY_DRAFT,
  },
});

function clearDraft(drafts: DraftsState, { conversationId, storeId, isNote }: NewOutboxItem): void {
  // Note mode stays on, so that a follow-up note is not sent to the customer by accident.
  if (isNote) {
    drafts[conversationId] = { ...EMPTY_DRAFT, storeId, isNote };
  } else {
    delete drafts[conversationId];
  }
}

function hasSameContent(draft: Draft | undefined, item: NewOutboxItem): boolean {
  return (
    draft?.isNote === item.isNote &&
    cleanText(draft.text) === item.body &&
    draft.files.every(({ path }) => item.files.some(file => file.path === path))
  );
}

export const { draftChanged } = draftsSlice.actions;
export const { selectDraft } = draftsSlice.selectors;
