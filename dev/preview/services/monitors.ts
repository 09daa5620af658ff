import type { AppLifecycle, NetworkMonitor, Unsubscribe } from '../../../src/native/deviceServices';

function subscribeToEvents(eventTypes: string[], reportState: () => void): Unsubscribe {
  const controller = new AbortController();
  for (const eventType of eventTypes) {
    window.addEventListener(eventType, reportState, { signal: controller.signal });
  }
  reportState();
  return () => controller.abort();
}

export const networkMonitor: NetworkMonitor = {
  subscribe: listener => subscribeToEvents(['online', 'offline'], () => listener(navigator.onLine)),
};

export const appLifecycle: AppLifecycle = {
  subscribe: listener =>
    subscribeToEvents(['visibilitychange'], () => listener(document.visibilityState === 'visible')),
};
