import { loadInbox } from '../conversations/inboxThunks';
import { resourceApi } from '../state/resourceApi';
import { storeOpened } from '../state/sharedActions';
import type { AppThunk } from '../state/store';

/** Makes `storeId` the active store and shows its cache. */
export function openStore(storeId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, persistence }) => {
    const { profile, activeStoreId } = getState().auth;
    if (!profile || storeId === activeStoreId) {
      return;
    }
    const cache = await persistence.loadStoreCache(profile.agent.id, storeId);
    const { auth } = getState();
    const isMember = auth.profile?.memberships.some(({ store_id }) => store_id === storeId);
    if (!isMember || auth.activeStoreId === storeId) {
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
