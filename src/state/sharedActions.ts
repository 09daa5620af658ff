/** Actions that several slices respond to. */

import { createAction, isAnyOf } from '@reduxjs/toolkit';

import type { Message } from '../api/messageApi';
import type { Profile } from '../api/profileApi';
import type { ServerEvent } from '../api/socketProtocol';
import type { AgentData, StoreCache } from './storageFormat';

export const sessionStarted = createAction<{ profile: Profile; agentData: AgentData }>(
  'app/sessionStarted'
);
export const sessionEnded = createAction<{ isExpired: boolean }>('app/sessionEnded');
export const profileReceived = createAction<Profile>('app/profileReceived');

export const storeOpened = createAction<{ storeId: string; cache: StoreCache }>('app/storeOpened');
export const activeStoreRevoked = createAction('app/activeStoreRevoked');
export const storeSubscribed = createAction<{ serverTime: string; receivedAtMs: number }>(
  'app/storeSubscribed'
);

/** Matches the actions after which nothing of the previous store may remain in the state. */
export const isStoreClosed = isAnyOf(sessionEnded, activeStoreRevoked);

/** Every message from the server passes through this action, whichever way it arrived. */
export const messagesReceived = createAction<{
  messages: Message[];
  /** For a page: the revision of the conversation at which all of `messages` were current. */
  pageRevision?: number;
}>('app/messagesReceived');
export const conversationsErased = createAction<string[]>('app/conversationsErased');

/** A socket event that changes no slice. Features receive it through `useServerEvents`. */
export const serverEventReceived = createAction<ServerEvent>('app/serverEventReceived');
