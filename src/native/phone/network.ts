import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../deviceServices';

export function createNetworkMonitor(apiUrl: string): NetworkMonitor {
  // NetInfo probes a third party by default, and Android's own check says nothing about our server.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health/live`,
    reachabilityMethod: 'GET',
    reachabilityTest: response => Promise.resolve(response.ok),
    useNativeReachability: false,
  });

  return {
    subscribe(listener) {
      let wasOnline: boolean | undefined;
      return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
        // Both are null until they are measured, which must not show the offline banner.
        const isOnline = isConnected !== false && isInternetReachable !== false;
        if (isOnline !== wasOnline) {
          wasOnline = isOnline;
          listener(isOnline);
        }
      });
    },
  };
}
