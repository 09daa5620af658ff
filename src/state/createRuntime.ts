import { ApiClient } from '../api/ApiClient';
import { SessionTokens } from '../api/SessionTokens';
import { CLOSE_CODES } from '../api/socketProtocol';
import { createTransport } from '../api/transport';
import { refreshProfile } from '../auth/profileThunks';
import { expireSession, restoreSession } from '../auth/sessionThunks';
import type { Unsubscribe } from '../native/deviceServices';
import type { Services } from '../native/services';
import { deleteReleasedFiles } from '../outbox/localFiles';
import { OutboxProcessor } from '../outbox/OutboxProcessor';
import { AgentSocket } from '../realtime/AgentSocket';
import { reachabilityChanged, socketDisconnected } from '../realtime/connectionSlice';
import { handleServerEvent } from '../realtime/handleServerEvent';
import { maintainConnection } from '../realtime/maintainConnection';
import { Persistence } from './Persistence';
import { createAppStore, type AppDependencies, type AppStore } from './store';

export interface Runtime {
  store: AppStore;
  /** Restores the session and starts sync, the outbox and persistence. */
  start: () => Unsubscribe;
}

/** Builds everything of the app that is not a view. */
export function createRuntime(services: Services): Runtime {
  // A failure needs no handling here: the next resync requests the profile again.
  const checkMemberships = () => void store.dispatch(refreshProfile()).catch(() => undefined);

  const transport = createTransport(services.apiUrl, services.httpAdapter);
  const tokens = new SessionTokens(transport, services.refreshTokenStorage, () => {
    void store.dispatch(expireSession());
  });
  const api = new ApiClient(transport, tokens, {
    onSuccess: () => store.dispatch(reachabilityChanged(true)),
    onError: ({ code }) => {
      if (code === 'network_unreachable' || code === 'timeout') {
        store.dispatch(reachabilityChanged(false));
        socket.probeConnection();
      } else if (code === 'membership_revoked' || code === 'admin_required') {
        checkMemberships();
      }
    },
  });
  const socket: AgentSocket = new AgentSocket(services, tokens, {
    onEvent: event => store.dispatch(handleServerEvent(event)),
    onDisconnect: closeCode => {
      store.dispatch(socketDisconnected());
      if (closeCode === CLOSE_CODES.forbidden || closeCode === CLOSE_CODES.membershipChanged) {
        checkMemberships();
      }
    },
  });
  const persistence = new Persistence(services.storage);
  const dependencies: AppDependencies = { api, persistence, services, socket, tokens };
  const store: AppStore = createAppStore(dependencies);

  function start(): Unsubscribe {
    const subscriptions = [
      persistence.start(store),
      maintainConnection(store, dependencies),
      new OutboxProcessor(store).start(),
      deleteReleasedFiles(store, services.files),
    ];
    void store.dispatch(restoreSession());
    return () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
      api.cancelPendingRequests();
    };
  }

  return { store, start };
}
