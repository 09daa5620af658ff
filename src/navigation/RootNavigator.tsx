import { useMemo } from 'react';

import { selectAuth } from '../auth/authSlice';
import { NotLinkedScreen } from '../screens/NotLinkedScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { StoreChoiceScreen } from '../screens/StoreChoiceScreen';
import { useAppSelector } from '../state/hooks';
import { ActiveStoreContext, type ActiveStore } from '../stores/activeStore';
import { StoreNavigator } from './StoreNavigator';

/** Chooses the screen that the session's state allows. */
export function RootNavigator() {
  const { profile, activeStoreId, revokedStoreName, signInStatus } = useAppSelector(selectAuth);
  const activeStore = useMemo((): ActiveStore | undefined => {
    const membership = profile?.memberships.find(({ store_id }) => store_id === activeStoreId);
    return profile && membership
      ? {
          storeId: membership.store_id,
          agent: profile.agent,
          membership,
          isAdmin: membership.role === 'admin',
          hasOtherStores: profile.memberships.length > 1,
        }
      : undefined;
  }, [profile, activeStoreId]);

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
