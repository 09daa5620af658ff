import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Profile } from '../api/profileApi';
import {
  activeStoreRevoked,
  profileReceived,
  sessionEnded,
  sessionStarted,
  storeOpened,
} from '../state/sharedActions';

export type SignInStatus =
  'idle' | 'inProgress' | 'cancelled' | 'failed' | 'expired' | 'deletionRequested';

interface AuthState {
  /** False until the stored session has been read. */
  isRestored: boolean;
  signInStatus: SignInStatus;
  signInErrorCode: string | null;
  profile: Profile | null;
  activeStoreId: string | null;
  /** The store that the agent was working in when their membership was revoked. */
  revokedStoreName: string | null;
}

const initialState: AuthState = {
  isRestored: false,
  signInStatus: 'idle',
  signInErrorCode: null,
  profile: null,
  activeStoreId: null,
  revokedStoreName: null,
};

export const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    restorationFinished(state) {
      state.isRestored = true;
    },
    signInStatusChanged(state, { payload }: PayloadAction<SignInStatus>) {
      state.signInStatus = payload;
    },
    signInFailed(state, { payload: errorCode }: PayloadAction<string>) {
      state.signInStatus = 'failed';
      state.signInErrorCode = errorCode;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(sessionStarted, (state, { payload }) => {
        state.profile = payload.profile;
      })
      .addCase(profileReceived, (state, { payload }) => {
        // An equal profile keeps its identity, because every signed-in screen depends on it.
        if (JSON.stringify(state.profile) !== JSON.stringify(payload)) {
          state.profile = payload;
        }
      })
      .addCase(storeOpened, (state, { payload }) => {
        state.activeStoreId = payload.storeId;
        state.revokedStoreName = null;
      })
      .addCase(activeStoreRevoked, state => {
        const membership = state.profile?.memberships.find(
          ({ store_id }) => store_id === state.activeStoreId
        );
        state.revokedStoreName = membership?.store_name ?? null;
        state.activeStoreId = null;
      })
      .addCase(sessionEnded, (state, { payload }) => ({
        ...initialState,
        isRestored: state.isRestored,
        signInStatus: payload.isExpired ? 'expired' : 'idle',
      }));
  },
  selectors: {
    selectAuth: state => state,
    selectAgentId: state => state.profile?.agent.id ?? null,
  },
});

export const { restorationFinished, signInFailed, signInStatusChanged } = authSlice.actions;
export const { selectAgentId, selectAuth } = authSlice.selectors;
