import { getProfile, type Profile } from '../api/profileApi';
import { resourceApi } from '../state/resourceApi';
import { activeStoreRevoked, profileReceived } from '../state/sharedActions';
import type { AppThunk } from '../state/store';
import { openOnlyStore } from '../stores/openStore';

export function refreshProfile(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api }) => {
    await dispatch(applyProfile(await getProfile(api)));
  };
}

/** Erases the data of stores that `profile` no longer lists, and opens an only store. */
export function applyProfile(profile: Profile): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, persistence, services }) => {
    const storeIds = profile.memberships.map(({ store_id }) => store_id);
    const { activeStoreId } = getState().auth;
    const isActiveStoreRevoked = activeStoreId !== null && !storeIds.includes(activeStoreId);
    if (isActiveStoreRevoked) {
      api.cancelPendingRequests();
      dispatch(activeStoreRevoked());
    }
    dispatch(profileReceived(profile));
    await persistence.eraseOtherCaches(profile.agent.id, storeIds);
    if (isActiveStoreRevoked) {
      dispatch(resourceApi.util.resetApiState());
      await services.files.clearCaches();
    }
    await dispatch(openOnlyStore());
  };
}
