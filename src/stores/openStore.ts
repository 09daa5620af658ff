import { selectAgentId } from '../auth/authSlice';
import { loadInbox } from '../conversations/inboxThunks';
import { resourceApi } from '../state/resourceApi';
import { storeOpened } from '../state/sharedActions';
import type { AppThunk, RootState } from '../state/store';

/** Makes `storeId` the active store and shows its cache. */
export function openStore(storeId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, persistence }) => {
    const agentId = selectAgentId(getState());
    if (agentId === null || !canOpenStore(getState(), storeId)) {
      return;
    }
    const cache = await persistence.loadStoreCache(agentId, storeId);
    if (agentId !== selectAgentId(getState()) || !canOpenStore(getState(), storeId)) {
      return;
    }

    api.cancelPendingRequests();
    const cachedQueries = Object.entries(cache.resources)
      .filter(([endpointName]) => endpointName in resourceApi.endpoints)
      .map(([endpointName, value]) => ({ endpointName, arg: storeId, value }));
    // The endpoints are injected by other modules, so `resourceApi` does not know their types.
    dispatch(resourceApi.util.upsertQueryEntries(cachedQueries as never));
    dispatch(storeOpened({ storeId, cache }));
    // The inbox does not wait for the socket, which some networks block. It shows its own error.
    dispatch(loadInbox()).catch(() => undefined);
  };
}

/** Skips the store picker when it has one choice, unless it has a revocation to announce. */
export function openOnlyStore(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { activeStoreId, profile, revokedStoreName } = getState().auth;
    const membership = profile?.memberships.length === 1 ? profile.memberships[0] : undefined;
    if (membership && activeStoreId === null && revokedStoreName === null) {
      await dispatch(openStore(membership.store_id));
    }
  };
}

function canOpenStore({ auth }: RootState, storeId: string): boolean {
  const memberships = auth.profile?.memberships ?? [];
  return storeId !== auth.activeStoreId && memberships.some(({ store_id }) => store_id === storeId);
}
