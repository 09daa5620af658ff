import { selectAuth } from '../auth/authSlice';
import { NotLinkedScreen } from '../screens/NotLinkedScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { StoreChoiceScreen } from '../screens/StoreChoiceScreen';
import { useAppSelector } from '../state/hooks';
import { ActiveStoreContext, selectActiveStore } from '../stores/activeStore';
import { StoreNavigator } from './StoreNavigator';

/** Chooses the screen that the session's state allows. */
export function RootNavigator() {
  const { profile, revokedStoreName, signInStatus } = useAppSelector(selectAuth);
  const activeStore = useAppSelector(selectActiveStore);

  if (activeStore) {
    return (
      <ActiveStoreContext value={activeStore}>
        <StoreNavigator />
      </ActiveStoreContext>
    );
  }
  if (!profile || signInStatus === 'inProgress') {
    return <SignInScreen />;
  }
  if (profile.memberships.length === 0) {
    return <NotLinkedScreen agent={profile.agent} isRevoked={revokedStoreName !== null} />;
  }
  return <StoreChoiceScreen revokedStoreName={revokedStoreName} />;
}
