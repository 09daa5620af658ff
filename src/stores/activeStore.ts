import { createSelector } from '@reduxjs/toolkit';
import { createContext, useContext } from 'react';

import { ApiError } from '../api/ApiError';
import type { Agent, Membership } from '../api/profileApi';
import type { RootState } from '../state/store';

export interface ActiveStore {
  storeId: string;
  agent: Agent;
  membership: Membership;
  isAdmin: boolean;
  hasOtherStores: boolean;
}

export const selectActiveStore = createSelector(
  [(state: RootState) => state.auth.profile, (state: RootState) => state.auth.activeStoreId],
  (profile, activeStoreId): ActiveStore | null => {
    const membership = profile?.memberships.find(({ store_id }) => store_id === activeStoreId);
    return profile && membership
      ? {
          storeId: membership.store_id,
          agent: profile.agent,
          membership,
          isAdmin: membership.role === 'admin',
          hasOtherStores: profile.memberships.length > 1,
        }
      : null;
  }
);

export const ActiveStoreContext = createContext<ActiveStore | null>(null);

/** For the screens of an open store. */
export function useActiveStore(): ActiveStore {
  const activeStore = useContext(ActiveStoreContext);
  if (activeStore === null) {
    throw new Error('useActiveStore was called outside ActiveStoreContext.Provider');
  }
  return activeStore;
}

/** For thunks, which can outlive the store that they were started in. */
export function requireActiveStoreId({ auth }: RootState): string {
  if (auth.activeStoreId === null) {
    throw new ApiError('cancelled');
  }
  return auth.activeStoreId;
}
