import { createDeletionRequest, updatePushEnabled } from '../api/profileApi';
import { selectAuth, signInStatusChanged } from '../auth/authSlice';
import { signOut } from '../auth/sessionThunks';
import { profileReceived } from '../state/sharedActions';
import type { AppThunk } from '../state/store';

export function setPushEnabled(storeId: string, isEnabled: boolean): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    const savedMembership = await updatePushEnabled(api, storeId, isEnabled);
    const { profile } = selectAuth(getState());
    if (profile) {
      const memberships = profile.memberships.map(membership =>
        membership.store_id === storeId ? savedMembership : membership
      );
      dispatch(profileReceived({ ...profile, memberships }));
    }
  };
}

/** Signs out before the server ends the session, which would look like an expiry and keep drafts. */
export function requestDataDeletion(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api }) => {
    await createDeletionRequest(api);
    await dispatch(signOut());
    dispatch(signInStatusChanged('deletionRequested'));
  };
}
