import { convertToApiError } from '../api/ApiError';
import { getProfile, type Profile } from '../api/profileApi';
import { listReferencedFilePaths } from '../outbox/localFiles';
import { preferencesRestored } from '../preferences/preferencesSlice';
import { resourceApi } from '../state/resourceApi';
import { sessionEnded, sessionStarted } from '../state/sharedActions';
import type { AppThunk } from '../state/store';
import { openOnlyStore, openStore } from '../stores/openStore';
import { restorationFinished, signInFailed, signInStatusChanged } from './authSlice';
import { applyProfile, refreshProfile } from './profileThunks';

/** Opens the saved session without waiting for the network. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { persistence }) => {
    try {
      const { preferences, profile, activeStoreId } = await persistence.loadDeviceData();
      dispatch(preferencesRestored(preferences ?? {}));
      if (profile) {
        await dispatch(startSession(profile));
        if (activeStoreId) {
          await dispatch(openStore(activeStoreId));
        }
        await dispatch(openOnlyStore());
        dispatch(refreshProfile()).catch(() => undefined);
      }
    } catch (error) {
      // The outbox and the drafts stay in storage, and the next sign-in reads them again.
      dispatch(signInFailed(convertToApiError(error).code));
    } finally {
      dispatch(restorationFinished());
    }
  };
}

export function signIn(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api, services, tokens }) => {
    dispatch(signInStatusChanged('inProgress'));
    try {
      const grant = await services.identityProvider.requestAuthorization();
      if (grant === null) {
        dispatch(signInStatusChanged('cancelled'));
        return;
      }
      await tokens.startSession(grant);
      const profile = await getProfile(api);
      await dispatch(startSession(profile));
      await dispatch(applyProfile(profile));
      dispatch(signInStatusChanged('idle'));
    } catch (error) {
      dispatch(signInFailed(convertToApiError(error).code));
    }
  };
}

/** Erases everything of the agent from this phone, including unsent messages. */
export function signOut(): AppThunk<Promise<void>> {
  return endSession({ isExpired: false });
}

/** Keeps the outbox and the drafts in storage, for the same agent's next sign-in. */
export function expireSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (getState().auth.profile) {
      await dispatch(endSession({ isExpired: true }));
    }
  };
}

function startSession(profile: Profile): AppThunk<Promise<void>> {
  return async (dispatch, getState, { persistence, services }) => {
    const agentData = await persistence.loadAgentData(profile.agent.id);
    dispatch(sessionStarted({ profile, agentData }));
    void services.files.deleteFilesExcept(listReferencedFilePaths(getState()));
  };
}

function endSession({ isExpired }: { isExpired: boolean }): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api, persistence, services, tokens }) => {
    api.cancelPendingRequests();
    const erasures = [
      tokens.endSession(),
      persistence.eraseSession({ keepAgentData: isExpired }),
      services.files.clearCaches(),
      isExpired ? Promise.resolve() : services.files.deleteFilesExcept([]),
    ];
    dispatch(sessionEnded({ isExpired }));
    // A failure must not stop the other erasures. Another agent's sign-in repeats them.
    await Promise.allSettled(erasures);
    // By now the screens have unmounted, so their queries do not refetch.
    dispatch(resourceApi.util.resetApiState());
  };
}
