import { refreshProfile } from '../auth/profileThunks';
import type { Unsubscribe } from '../native/deviceServices';
import type { AppDependencies, AppStore } from '../state/store';
import { watchState } from '../state/watchState';
import { foregroundChanged, networkChanged } from './connectionSlice';
import { resyncStore } from './resyncStore';

export const POLL_INTERVAL_MS = 10_000;

/** Connects the socket to the active store whenever the network allows it. */
export function maintainConnection(
  store: AppStore,
  { services, socket }: AppDependencies
): Unsubscribe {
  function reconnect(): void {
    const { auth, connection } = store.getState();
    socket.connectToStore(connection.isNetworkOnline ? auth.activeStoreId : null);
    // Without a store there is no socket, so a new invite is found by asking.
    if (auth.profile && auth.activeStoreId === null) {
      store.dispatch(refreshProfile()).catch(() => undefined);
    }
  }

  /** Repeats a failed sync, and replaces events on a network that blocks WebSockets. */
  function resyncIfStale(): void {
    const { auth, connection, conversations } = store.getState();
    const isStale = conversations.needsResync || !connection.isSubscribed;
    if (isStale && auth.activeStoreId && connection.isForeground && connection.isNetworkOnline) {
      void store.dispatch(resyncStore());
    }
  }

  const pollTimer = setInterval(resyncIfStale, POLL_INTERVAL_MS);
  const subscriptions = [
    services.network.subscribe(isOnline => store.dispatch(networkChanged(isOnline))),
    services.lifecycle.subscribe(isForeground => store.dispatch(foregroundChanged(isForeground))),
    watchState(store, state => state.auth.activeStoreId, reconnect),
    watchState(store, state => state.connection.isNetworkOnline, reconnect),
    // The system may have suspended the socket in the background without closing it.
    watchState(
      store,
      state => state.connection.isForeground,
      isForeground => {
        if (isForeground) {
          reconnect();
        }
      }
    ),
  ];
  return () => {
    clearInterval(pollTimer);
    subscriptions.forEach(unsubscribe => unsubscribe());
    socket.connectToStore(null);
  };
}
