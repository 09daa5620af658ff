import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { ApiClient } from '../api/ApiClient';
import type { SessionTokens } from '../api/SessionTokens';
import { authSlice } from '../auth/authSlice';
import { conversationsSlice } from '../conversations/conversationsSlice';
import { draftsSlice } from '../drafts/draftsSlice';
import { threadsSlice } from '../messages/threadsSlice';
import type { Services } from '../native/services';
import { outboxSlice } from '../outbox/outboxSlice';
import { preferencesSlice } from '../preferences/preferencesSlice';
import { typingSlice } from '../presence/typingSlice';
import type { AgentSocket } from '../realtime/AgentSocket';
import { connectionSlice } from '../realtime/connectionSlice';
import type { Persistence } from './Persistence';
import { resourceApi } from './resourceApi';

/** The third argument of every thunk. */
export interface AppDependencies {
  api: ApiClient;
  persistence: Persistence;
  services: Services;
  socket: AgentSocket;
  tokens: SessionTokens;
}

const rootReducer = combineSlices(
  authSlice,
  connectionSlice,
  conversationsSlice,
  draftsSlice,
  outboxSlice,
  preferencesSlice,
  resourceApi,
  threadsSlice,
  typingSlice
);

export function createAppStore(dependencies: AppDependencies) {
  return configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // These development checks walk the whole cache on every keystroke.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createListenerMiddleware().middleware)
        .concat(resourceApi.middleware),
  });
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = ReturnType<typeof createAppStore>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  AppDependencies,
  UnknownAction
>;
