import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_INBOX_VIEW, type InboxView } from '../conversations/inboxView';
import type { SkinTone } from '../emoji/emojiCatalog';
import { sessionEnded } from '../state/sharedActions';
import type { ColorScheme } from '../theme';

export type Appearance = 'system' | ColorScheme;

export interface Preferences {
  appearance: Appearance;
  inboxView: InboxView;
  hasSeenNotificationPrompt: boolean;
  skinTone: SkinTone;
}

const initialState: Preferences = {
  appearance: 'system',
  inboxView: DEFAULT_INBOX_VIEW,
  hasSeenNotificationPrompt: false,
  skinTone: 'none',
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesRestored: (state, { payload }: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...payload,
    }),
    appearanceChanged(state, { payload }: PayloadAction<Appearance>) {
      state.appearance = payload;
    },
    inboxViewChanged(state, { payload }: PayloadAction<Partial<InboxView>>) {
      Object.assign(state.inboxView, payload);
    },
    skinToneChanged(state, { payload }: PayloadAction<SkinTone>) {
      state.skinTone = payload;
    },
    notificationPromptSeen(state) {
      state.hasSeenNotificationPrompt = true;
    },
  },
  extraReducers: builder => {
    builder.addCase(sessionEnded, (state, { payload }) =>
      payload.isExpired ? state : { ...initialState, appearance: state.appearance }
    );
  },
  selectors: {
    selectAppearance: state => state.appearance,
    selectSkinTone: state => state.skinTone,
    selectInboxView: state => state.inboxView,
    selectHasSeenNotificationPrompt: state => state.hasSeenNotificationPrompt,
  },
});

export const {
  appearanceChanged,
  inboxViewChanged,
  notificationPromptSeen,
  preferencesRestored,
  skinToneChanged,
} = preferencesSlice.actions;
export const {
  selectAppearance,
  selectHasSeenNotificationPrompt,
  selectInboxView,
  selectSkinTone,
} = preferencesSlice.selectors;
