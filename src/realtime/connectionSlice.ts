import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { storeSubscribed } from '../state/sharedActions';

/** Smaller differences between the two clocks are network latency. */
const CLOCK_OFFSET_STEP_MS = 5000;

const initialState = {
  isNetworkOnline: true,
  /** False from a request that got no response until the server is heard from again. */
  isServerReachable: true,
  isSubscribed: false,
  isForeground: true,
  /** The server's clock minus the phone's. */
  clockOffsetMs: 0,
  /** True while the outbox and the drafts cannot be written to storage. */
  hasStorageFailed: false,
};

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    networkChanged(state, { payload: isOnline }: PayloadAction<boolean>) {
      state.isNetworkOnline = isOnline;
      state.isServerReachable = true;
    },
    reachabilityChanged(state, { payload: isReachable }: PayloadAction<boolean>) {
      state.isServerReachable = isReachable || state.isSubscribed;
    },
    foregroundChanged(state, { payload: isForeground }: PayloadAction<boolean>) {
      state.isForeground = isForeground;
    },
    socketDisconnected(state) {
      state.isSubscribed = false;
    },
    storageResultReported(state, { payload: hasFailed }: PayloadAction<boolean>) {
      state.hasStorageFailed = hasFailed;
    },
  },
  extraReducers: builder => {
    builder.addCase(storeSubscribed, (state, { payload }) => {
      const offsetMs = Date.parse(payload.serverTime) - payload.receivedAtMs;
      state.isSubscribed = true;
      state.isServerReachable = true;
      state.clockOffsetMs = Math.round(offsetMs / CLOCK_OFFSET_STEP_MS) * CLOCK_OFFSET_STEP_MS || 0;
    });
  },
  selectors: {
    selectIsOffline: state => !state.isNetworkOnline || !state.isServerReachable,
    selectIsSubscribed: state => state.isSubscribed,
    selectIsForeground: state => state.isForeground,
    selectClockOffsetMs: state => state.clockOffsetMs,
    selectHasStorageFailed: state => state.hasStorageFailed,
  },
});

export const {
  foregroundChanged,
  networkChanged,
  reachabilityChanged,
  socketDisconnected,
  storageResultReported,
} = connectionSlice.actions;

export const {
  selectClockOffsetMs,
  selectHasStorageFailed,
  selectIsForeground,
  selectIsOffline,
  selectIsSubscribed,
} = connectionSlice.selectors;
