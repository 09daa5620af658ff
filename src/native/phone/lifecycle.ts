import { AppState, type AppStateStatus } from 'react-native';

import type { AppLifecycle } from '../deviceServices';

export const appLifecycle: AppLifecycle = {
  subscribe(listener) {
    let wasForeground: boolean | undefined;

    function reportStatus(status: AppStateStatus): void {
      // iOS reports "inactive" while a system prompt covers the app, which stays visible.
      const isForeground = status !== 'background';
      if (isForeground !== wasForeground) {
        wasForeground = isForeground;
        listener(isForeground);
      }
    }

    reportStatus(AppState.currentState);
    const subscription = AppState.addEventListener('change', reportStatus);
    return () => subscription.remove();
  },
};
